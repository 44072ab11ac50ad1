import printFonts from '@/assets/print-fonts.json';
import type { Weight } from '@/graphics';
import { hasRightToLeft } from './bidi';

/** A stretch of one line, all in Inter or all left to the device's fonts. */
export interface Run {
  text: string;
  fromDevice: boolean;
}

/** A letter with its accents, a flag, or an emoji with all that is joined to it. */
const CLUSTER =
  /(?:[\u{1F1E6}-\u{1F1FF}]{2}|.)(?:\p{M}|\u200c|\u200d.|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}])*/gu;
/** Maximum characters per run, which bounds the size of its mask bitmap. */
const LONGEST_RUN = 300;

const widthTables: Partial<Record<Weight, Uint16Array>> = {};

const readWidths = (weight: Weight) => {
  const { letters, widths } = printFonts[weight];
  const table = new Uint16Array(0x10000);
  widths.forEach((width, index) => (table[letters.charCodeAt(index)] = width));
  return table;
};

/** The text's width in ems, or null when Inter lacks one of its letters. */
export const emsInInter = (text: string, weight: Weight = 'regular'): number | null => {
  const widths = (widthTables[weight] ??= readWidths(weight));
  let total = 0;
  for (let i = 0; i < text.length; i++) {
    const width = widths[text.charCodeAt(i)];
    if (!width) return null;
    total += width;
  }
  return total / 1000;
};

export const clustersOf = (text: string): string[] => text.match(CLUSTER) ?? [];

export const runsOf = (line: string): Run[] => {
  if (emsInInter(line) !== null) return [{ text: line, fromDevice: false }];
  // The device can order bidirectional text only when it is given the whole line.
  if (hasRightToLeft(line) && line.length <= LONGEST_RUN) return [{ text: line, fromDevice: true }];
  const runs: Run[] = [];
  for (const cluster of clustersOf(line)) {
    const fromDevice = emsInInter(cluster) === null;
    const last = runs[runs.length - 1];
    if (last?.fromDevice === fromDevice && last.text.length < LONGEST_RUN) last.text += cluster;
    else runs.push({ text: cluster, fromDevice });
  }
  return runs;
};

/** True if `text` has only visible Inter characters and spaces, and so no line break. */
export const isPlainLine = (text: string): boolean =>
  emsInInter(text) !== null && !text.includes('\u00ad');

/** Whole accented letters, one kind of line break, and nothing that has no look of its own. */
export const cleanText = (text: string): string =>
  isPlainLine(text)
    ? text
    : text
        .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
        .replace(/[\t\u2000-\u200a\u205f]/g, ' ')
        .replace(/\u202f/g, '\u00a0')
        .replace(
          /(?!\n)\p{Cc}|[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffc]/gu,
          ''
        )
        .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, found =>
          found.length === 2 ? found : '\ufffd'
        )
        .normalize('NFC');

/** The ems that the PDF's font gives a letter. One that Inter lacks is a blank an em wide. */
export const advanceOf = (letter: string, weight?: Weight): number =>
  emsInInter(letter, weight) ?? 1;

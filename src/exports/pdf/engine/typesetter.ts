import type { Size } from '@/interfaces';
import { getDirectionMark, inheritDirection } from './bidi';
import type { MaskOf } from './device-text';
import type { TextStyle } from './pdf.interface';
import { cleanText, clustersOf, emsInInter, isPlainLine, runsOf } from './typeface';

const ELLIPSIS = '…';
/** Text fits the width that it was measured at, whatever the rounding. */
const SLACK = 0.01;
/** Up to this length, a paragraph is first tried whole. */
const LIKELY_ONE_LINE = 80;

/** Chinese and Japanese letters are an em wide, and a line may break after any of them. */
const SQUARE = '\\u3000-\\u9fff\\uff01-\\uff60';
const ALL_SQUARE = new RegExp(`^[${SQUARE}]+$`);
const WORD = new RegExp(`( *)([${SQUARE}][、。，！？）」]*|[^ ${SQUARE}]+)`, 'g');

export const lineHeightOf = (style: TextStyle): number => style.size * (style.lineHeight ?? 1.4);

/** Measures text and breaks it into lines. */
export const createTypesetter = (maskOf: MaskOf) => {
  const widthOf = (line: string, style: TextStyle): number => {
    const ems = emsInInter(line, style.weight);
    if (ems !== null) return ems * style.size + line.length * (style.letterSpacing ?? 0);
    return runsOf(line).reduce(
      (sum, { text, fromDevice }) =>
        sum + (fromDevice ? maskOf(text, style).width : widthOf(text, style)),
      0
    );
  };

  /** Spares the device a drawing for every letter of a Chinese paragraph. */
  const widthOfPiece = (piece: string, style: TextStyle) =>
    ALL_SQUARE.test(piece) ? piece.length * style.size : widthOf(piece, style);

  /** Line number `most` takes all that remains, however wide. */
  const breakParagraph = (paragraph: string, style: TextStyle, room: number, most: number) => {
    const fits =
      room === Infinity ||
      (paragraph.length <= LIKELY_ONE_LINE && widthOf(paragraph, style) <= room);
    if (fits) return { lines: [paragraph], overflows: false };
    const lines: string[] = [];
    const spaceWidth = widthOf(' ', style);
    let line = '';
    let used = 0;
    const add = (gap: string, piece: string, width: number) => {
      const needed = gap.length * spaceWidth + width;
      if (used + needed <= room || lines.length + 1 >= most) {
        line += gap + piece;
        used += needed;
      } else {
        if (line) lines.push(line);
        line = piece;
        used = width;
      }
    };
    for (const [, gap = '', word = ''] of paragraph.matchAll(WORD)) {
      const width = widthOfPiece(word, style);
      if (width <= room) add(gap, word, width);
      else
        clustersOf(word).forEach((part, i) => add(i ? '' : gap, part, widthOfPiece(part, style)));
    }
    return { lines: [...lines, line], overflows: used > room };
  };

  const withEllipsis = (line: string, style: TextStyle, room: number) => {
    let left = room - widthOf(ELLIPSIS, style);
    const kept = clustersOf(line).filter(part => (left -= widthOfPiece(part, style)) >= 0);
    return kept.join('').trimEnd() + ELLIPSIS;
  };

  const wrap = (text: string, style: TextStyle): string[] => {
    const { width = Infinity, maxLines = Infinity } = style;
    const room = width + SLACK;
    const paragraphs = (getDirectionMark(text) + cleanText(text)).split('\n');
    const lines: string[] = [];
    for (const [index, paragraph] of paragraphs.entries()) {
      const broken = breakParagraph(paragraph, style, room, maxLines - lines.length);
      lines.push(...broken.lines.map(line => inheritDirection(line, paragraph)));
      if (lines.length < maxLines) continue;
      const isCut = broken.overflows || index < paragraphs.length - 1;
      if (isCut) lines.push(withEllipsis(lines.pop() ?? '', style, room));
      break;
    }
    return lines;
  };

  const measureLines = (text: string, style: TextStyle) => {
    // Fast path: most text is a single line that needs neither cleaning nor wrapping.
    if (isPlainLine(text)) {
      const width = widthOf(text, style);
      if (width <= (style.width ?? Infinity)) return [{ line: text, width }];
    }
    return wrap(text, style).map(line => ({ line, width: widthOf(line, style) }));
  };

  const set = (text: string, style: TextStyle) => {
    const lines = measureLines(text, style);
    const widest = Math.max(...lines.map(({ width }) => width));
    const size: Size = {
      width: Math.min(widest, style.width ?? widest),
      height: lines.length * lineHeightOf(style),
    };
    return { lines, size };
  };

  return { maskOf, widthOf, wrap, set };
};

export type Typesetter = ReturnType<typeof createTypesetter>;

import { z } from 'zod';

/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  '’': "'",
  '‘': "'",
};

/** Zero-width spaces, and the control characters that are not whitespace. */
// eslint-disable-next-line no-control-regex
const INVISIBLE_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u200b\ufeff]/g;

/** Excludes whitespace, format characters, combining marks, Hangul fillers and the Braille blank. */
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{M}\u115f\u1160\u3164\uffa0\u2800]/u;

/** Text with no visible character becomes ''. Other text keeps its joiners and direction marks. */
const tidyLines = (text: string): string => {
  const lines = text.normalize('NFC').replace(INVISIBLE_CHARACTERS, '').replace(/\r\n?/g, '\n');
  return VISIBLE_CHARACTER.test(lines) ? lines.trim() : '';
};

/** One line, without stray spaces. */
export const tidy = (text: string): string => tidyLines(text).replace(/\s+/g, ' ');

/** The form in which texts are compared: no case, accents or stray spaces. */
export const fold = (text: string): string =>
  tidy(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøđðłı’‘]/g, letter => PLAIN_LETTERS[letter] ?? letter);

/** What a search compares: folded, and without the punctuation that people leave out. */
export const searchable = (text: string): string =>
  fold(text).replace(/['.]/g, '').replace(/[,#-]/g, ' ');

/** A test of a `searchable` text: does it hold every word of the query, in any order? */
export const matcherFor = (query: string) => {
  const words = searchable(query).split(' ');
  return (text: string): boolean => words.every(word => text.includes(word));
};

export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** `1 photo`, `2 photos` */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** Joins the parts that are there with a middle dot. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** The rule for a typed text, shared by its form and its action. */
export const typedText = (limit: number, { multiline = false } = {}) =>
  z
    .string()
    .overwrite(multiline ? tidyLines : tidy)
    .max(limit, `Use ${limit} characters or fewer.`);

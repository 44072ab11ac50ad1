// Right-to-left text. The device reorders a line; this module only gives it the base direction.
const RTL = '\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc';
const RTL_CHARACTER = new RegExp(`[${RTL}]`);
/** Right-to-left words, with the spaces, digits and punctuation between them. */
const RTL_PHRASE = new RegExp(`[${RTL}](?:[ -@${RTL}]*[${RTL}])?`, 'g');
/** A left-to-right phrase, a number, or any other single character. */
const RTL_LINE_UNIT = new RegExp(`[^ -@${RTL}](?:[^${RTL}]*[^ -/:-@${RTL}])?|\\d+|.`, 'gu');

const LTR_MARK = '\u200e';
const RTL_MARK = '\u200f';
const LEADING_MARK = /^[\u200e\u200f]/;
const RTL_ISOLATE = '\u2067';
const POP_ISOLATE = '\u2069';

export const hasRightToLeft = (text: string): boolean => RTL_CHARACTER.test(text);

/** The base direction is that of a leading mark, or else of the first letter. */
const isBaseRightToLeft = (text: string): boolean =>
  LEADING_MARK.test(text)
    ? text.startsWith(RTL_MARK)
    : hasRightToLeft(/\p{L}/u.exec(text)?.[0] ?? '');

/** The mark that `inheritDirection` gave `line`, or an empty string. */
export const getDirectionMark = (line: string): string =>
  (hasRightToLeft(line) && !line.includes('\n') && LEADING_MARK.exec(line)?.[0]) || '';

export const removeDirectionMark = (line: string): string => line.replace(LEADING_MARK, '');

/** Prefixes a mark to a wrapped `line` that would otherwise lose the direction of its `paragraph`. */
export const inheritDirection = (line: string, paragraph: string): string => {
  if (!hasRightToLeft(line)) return line;
  const isRightToLeft = isBaseRightToLeft(paragraph);
  if (isBaseRightToLeft(line) === isRightToLeft) return line;
  return (isRightToLeft ? RTL_MARK : LTR_MARK) + line;
};

/** The text to give the device, whose paragraphs are left-to-right. */
export const applyBaseDirection = (line: string): string => {
  const text = removeDirectionMark(line);
  return isBaseRightToLeft(line) ? RTL_ISOLATE + text + POP_ISOLATE : text;
};

const reverseUnits = (text: string) => (text.match(RTL_LINE_UNIT) ?? []).reverse().join('');

/** Approximates the visual order, which PDF readers expect of the invisible, searchable text. */
export const toVisualOrder = (line: string): string => {
  const text = removeDirectionMark(line);
  return isBaseRightToLeft(line) ? reverseUnits(text) : text.replace(RTL_PHRASE, reverseUnits);
};

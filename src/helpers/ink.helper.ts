import type { Ink } from '@/interfaces';

/** The pen's width in the pad's points. */
export const PEN_WIDTH = 2.5;

/**
 * The strokes as one SVG path, smoothed by curving through the midpoints between samples. The pad,
 * the PNG and the PDF all draw this path, with round caps so that a single point is a dot.
 */
export const inkPath = (strokes: Ink['strokes']): string => {
  'worklet';
  let path = '';
  for (const stroke of strokes) {
    const at = (index: number) => stroke[index] ?? 0;
    const between = (index: number) => Math.round((at(index) + at(index + 2)) * 50) / 100;
    path += `M${at(0)} ${at(1)}`;
    for (let i = 2; i < stroke.length - 2; i += 2) {
      path += `Q${at(i)} ${at(i + 1)} ${between(i)} ${between(i + 1)}`;
    }
    path += `L${at(stroke.length - 2)} ${at(stroke.length - 1)}`;
  }
  return path;
};

/** The box around the strokes, with room for the pen. */
export const inkBounds = (strokes: Ink['strokes']) => {
  'worklet';
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const stroke of strokes) {
    for (let i = 0; i < stroke.length; i += 2) {
      const [x, y] = [stroke[i] ?? 0, stroke[i + 1] ?? 0];
      left = Math.min(left, x - PEN_WIDTH);
      right = Math.max(right, x + PEN_WIDTH);
      top = Math.min(top, y - PEN_WIDTH);
      bottom = Math.max(bottom, y + PEN_WIDTH);
    }
  }
  if (left > right) return { x: 0, y: 0, width: 0, height: 0 };
  return { x: left, y: top, width: right - left, height: bottom - top };
};

const SMALLEST_MARK = 12 + 2 * PEN_WIDTH;

/** An "X" is a mark. Dots, such as drops of water leave on a screen, are not. */
export const isMark = (ink: Ink): boolean =>
  ink.strokes.some(stroke => {
    const { width, height } = inkBounds([stroke]);
    return Math.max(width, height) >= SMALLEST_MARK;
  });

/** The text whose SHA-256 stands for this ink in a sealed record. */
export const inkText = ({ width, height, strokes }: Ink): string =>
  JSON.stringify({ width, height, strokes });

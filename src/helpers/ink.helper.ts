import type { Ink, Size } from '@/interfaces';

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

const getStrokeLength = (stroke: number[]): number => {
  let length = 0;
  for (let index = 0; index + 4 <= stroke.length; index += 2) {
    const [fromX = 0, fromY = 0, toX = 0, toY = 0] = stroke.slice(index, index + 4);
    length += Math.hypot(toX - fromX, toY - fromY);
  }
  return length;
};

const MIN_SWIPE_OVERSHOOT = 24;
const MIN_SWIPE_VERTICAL_RATIO = 0.8;

/**
 * Whether `stroke` (unclamped, in pad points) was an attempt to scroll the page: a nearly straight
 * vertical drag that ends well above or below a pad of `padHeight`.
 */
export const isScrollSwipe = (stroke: number[], padHeight: number): boolean => {
  const startY = stroke[1] ?? 0;
  const endY = stroke.at(-1) ?? 0;
  const overshoot = Math.max(-endY, endY - padHeight);
  const isVertical = Math.abs(endY - startY) >= getStrokeLength(stroke) * MIN_SWIPE_VERTICAL_RATIO;
  return overshoot >= MIN_SWIPE_OVERSHOOT && isVertical;
};

/** Moves each point of `stroke` that lies outside the pad onto the pad's edge. */
export const clampStroke = (stroke: number[], { width, height }: Size): number[] =>
  stroke.map((value, index) => Math.max(0, Math.min(value, index % 2 === 0 ? width : height)));

/** The text whose SHA-256 stands for this ink in a sealed record. */
export const inkText = ({ width, height, strokes }: Ink): string =>
  JSON.stringify({ width, height, strokes });

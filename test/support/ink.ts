/** A row of loops, as a quick hand draws them. */
const loops = (count: number, left: number, step: number, middle: number, rise: number) =>
  Array.from({ length: count * 8 + 1 }, (_, i) => {
    const turn = (i * Math.PI) / 4;
    const reach = rise * (i < 8 ? 1 : 0.45);
    const x = left + (i * step) / 8 + Math.sin(turn) * step * 0.4;
    return [Math.round(x), Math.round(middle - reach * (1 - Math.cos(turn)))];
  }).flat();

const letterS = (x: number) =>
  [36, 28, 20, 20, 2, 30, 6, 48, 32, 60, 36, 78, 18, 90, 0, 82].map((n, i) => (i % 2 ? n : n + x));

export const INITIALS = { width: 320, height: 110, strokes: [letterS(112), letterS(168)] };

export const SIGNATURE = { width: 320, height: 170, strokes: [loops(6, 40, 38, 120, 40)] };

export const CONTRACTOR_SIGNATURE = {
  width: 320,
  height: 170,
  strokes: [loops(4, 60, 46, 110, 36), [50, 134, 160, 126, 270, 124]],
};

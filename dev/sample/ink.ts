import type { Ink } from '@/interfaces';

/** Builds a cursive stroke with one loop per entry of `loopHeights`. */
const createSignature = (loopHeights: number[], extraStrokes: number[][] = []): Ink => {
  const stroke = loopHeights.flatMap((height, index) => {
    const x = 40 + index * 30;
    const points = [
      [x, 120],
      [x + 26, 120 - height * 0.7],
      [x + 20, 120 - height],
      [x + 8, 120 - height * 0.6],
      [x + 14, 122],
    ];
    return points.flat();
  });
  return { width: 320, height: 170, strokes: [[...stroke, 290, 96], ...extraStrokes] };
};

export const CONTRACTOR_SIGNATURE = createSignature(
  [84, 76, 30, 34, 28, 70, 30],
  [[50, 142, 160, 136, 270, 134]]
);
export const CUSTOMER_SIGNATURE = createSignature([88, 28, 32, 30, 74, 26, 82]);
export const CUSTOMER_INITIALS: Ink = {
  width: 320,
  height: 110,
  strokes: [
    [122, 20, 118, 56, 112, 92],
    [112, 24, 138, 16, 154, 30, 146, 52, 118, 60],
    [198, 20, 176, 28, 166, 58, 176, 88, 200, 88, 214, 58, 208, 28, 190, 20],
  ],
};

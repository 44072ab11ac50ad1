import { clampStroke, isScrollSwipe } from './ink.helper';

const PAD = { width: 320, height: 110 };

test.each([
  ['an upward drag', [160, 80, 162, 0, 165, -120]],
  ['a downward drag', [160, 30, 158, 140, 150, 260]],
  ['a thumb’s arc', [200, 60, 210, -10, 240, -80, 280, -130]],
])('%s that leaves the pad is a scroll swipe', (_name, stroke) => {
  expect(isScrollSwipe(stroke, PAD.height)).toBe(true);
});

test.each([
  ['a dot', [160, 50]],
  ['an I inside the pad', [160, 10, 160, 100]],
  ['an I that just crosses the edge', [160, 10, 160, 125]],
  ['a name that ends in a long descender', [40, 80, 70, 20, 100, 80, 130, 20, 140, 170]],
  ['an underline that leaves by the side', [40, 90, 400, 95]],
])('%s is not a scroll swipe', (_name, stroke) => {
  expect(isScrollSwipe(stroke, PAD.height)).toBe(false);
});

test('points outside the pad are clamped to its edges', () => {
  expect(clampStroke([-5, 50, 200, 130, 400, -1], PAD)).toEqual([0, 50, 200, 110, 320, 0]);
});

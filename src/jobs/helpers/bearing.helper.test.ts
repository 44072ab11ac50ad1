import fc from 'fast-check';
import { arrivalsAt, bearingDifference, formatHeading, turnToward } from './bearing.helper';

const RUNS = { seed: 90, numRuns: 2000 };
const tenths = fc.integer({ min: 0, max: 3599 });
const radians = degrees => (degrees * Math.PI) / 180;

test('the difference is the shorter turn from the target to the current bearing', () => {
  fc.assert(
    fc.property(tenths, tenths, (current, target) => {
      const difference = bearingDifference(current / 10, target / 10);
      expect(Math.abs(difference)).toBeLessThanOrEqual(180);
      for (const part of [Math.sin, Math.cos]) {
        expect(part(radians(target / 10 + difference))).toBeCloseTo(part(radians(current / 10)), 9);
      }
    }),
    RUNS
  );
});

test('within 3° is on target anywhere on the dial, and the advice leads there', () => {
  const offset = fc.oneof(fc.constantFrom(-31, -30, 30, 31), fc.integer({ min: -1799, max: 1799 }));
  fc.assert(
    fc.property(tenths, offset, (target, off) => {
      const current = ((target + off + 3600) % 3600) / 10;
      const turn = turnToward(current, target / 10);
      expect(turn === null).toBe(Math.abs(off) <= 30);
      if (!turn) return;
      const turned = (current + (turn.side === 'left' ? -turn.degrees : turn.degrees) + 360) % 360;
      expect(turnToward(turned, target / 10)).toBeNull();
    }),
    RUNS
  );
});

test.each([
  [100, 90, { side: 'left', degrees: 10 }],
  [92, 90, null],
  [350, 10, { side: 'right', degrees: 20 }],
  [1, 359, null],
  [93.2, 90, { side: 'left', degrees: 4 }],
])('at %d° toward %d°', (current, target, turn) => {
  expect(turnToward(current, target)).toEqual(turn);
});

test('a hand that shakes at the edge arrives once, and again after turning away', () => {
  const headings = [120, 100, 93, 94, 92.9, 95, 90, 110, 95, 91];
  expect(headings.filter(arrivalsAt(90))).toEqual([93, 91]);
});

test('a heading names its nearest compass point', () => {
  expect([0, 100, 200, 315, 359.7].map(formatHeading)).toEqual([
    '0° N',
    '100° E',
    '200° S',
    '315° NW',
    '0° N',
  ]);
});

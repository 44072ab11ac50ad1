import fc from 'fast-check';
import { markerAt, markerUnder } from './marker.helper';
import {
  getDetailSize,
  panned,
  pointOf,
  shownBox,
  spotAt,
  WHOLE_PICTURE,
  zoomed,
} from './zoom.helper';

const frame = { width: 400, height: 300 };
const stage = { picture: { width: 4000, height: 3000 }, frame };
const unzoomedBox = shownBox(stage, WHOLE_PICTURE);
const maxZoom = zoomed(stage, WHOLE_PICTURE, 1000, { x: 10, y: 10 });

const arbitraryFraction = fc.double({ min: 0, max: 1, noNaN: true });
const arbitrarySpot = fc.record({ x: arbitraryFraction, y: arbitraryFraction });
const arbitraryFactor = fc.double({ min: 1, max: 4, noNaN: true });

test('zooming in keeps the spot under the focal point', () =>
  fc.assert(
    fc.property(fc.array(fc.tuple(arbitrarySpot, arbitraryFactor)), pinches => {
      let zoom = WHOLE_PICTURE;
      for (const [position, factor] of pinches) {
        const focalPoint = pointOf(unzoomedBox, position);
        const spot = spotAt(shownBox(stage, zoom), focalPoint);
        zoom = zoomed(stage, zoom, factor, focalPoint);
        const actual = pointOf(shownBox(stage, zoom), spot);
        expect(Math.hypot(actual.x - focalPoint.x, actual.y - focalPoint.y)).toBeLessThan(1e-6);
      }
    }),
    { seed: 1 }
  ));

test('the maximum zoom shows one pixel of the original per point', () => {
  expect(shownBox(stage, maxZoom)).toMatchObject(stage.picture);
});

test('the minimum zoom fits the whole picture', () => {
  expect(shownBox(stage, zoomed(stage, maxZoom, 0.001, { x: 10, y: 10 }))).toEqual(unzoomedBox);
});

test('a pan is clamped at the edge, with no overshoot to pan back through', () => {
  const topRight = panned(stage, maxZoom, { x: -9999, y: 9999 });
  expect(shownBox(stage, topRight)).toMatchObject({ x: -3600, y: 0 });
  expect(shownBox(stage, panned(stage, topRight, { x: 10, y: 0 })).x).toBeCloseTo(-3590);
});

test('a 12 MP original is decoded at full resolution', () => {
  expect(getDetailSize(stage.picture)).toEqual(stage.picture);
});

test('a 50 MP original is decoded within the 100 MB bitmap limit of Android', () => {
  const { width, height } = getDetailSize({ width: 8160, height: 6120 });
  expect(width * height * 4).toBeLessThan(100e6);
  expect(width / height).toBeCloseTo(4 / 3);
});

test('a marker points at its spot from inside the frame', () =>
  fc.assert(
    fc.property(arbitrarySpot, spot => {
      const { x, y, turn } = markerAt(frame, unzoomedBox, spot);
      expect(x - 24 * Math.sin(turn)).toBeCloseTo(spot.x * 400);
      expect(y + 24 * Math.cos(turn)).toBeCloseTo(spot.y * 300);
      expect(Math.min(x, y, 400 - x, 300 - y)).toBeGreaterThanOrEqual(16);
    }),
    { seed: 1 }
  ));

test('hit testing returns the nearest marker within its 48-point target', () => {
  const spots = { a: { x: 0.5, y: 0.5 }, b: { x: 0.55, y: 0.5 } };
  const findMarker = x => markerUnder(frame, unzoomedBox, spots, { x, y: 126 });
  expect([175, 177, 209, 211, 243, 245].map(findMarker)).toEqual([null, 'a', 'a', 'b', 'b', null]);
});

import fc from 'fast-check';
import CompassHeading from 'react-native-compass-heading';
import { compass } from './compass.module';

jest.mock('react-native-compass-heading', () => ({
  start: jest.fn(async () => true),
  stop: jest.fn(),
}));

const radians = degrees => (degrees * Math.PI) / 180;

/** Turns a vector from axis `a` toward axis `b`. */
const turn = (vector, a, b, degrees) => {
  const [cos, sin] = [Math.cos(radians(degrees)), Math.sin(radians(degrees))];
  return {
    ...vector,
    [a]: vector[a] * cos - vector[b] * sin,
    [b]: vector[a] * sin + vector[b] * cos,
  };
};

/** What the sensors read once an upright phone facing north is rolled, tilted up, then turned. */
const sense = ({ bearing, tilt = 0, roll = 0, dip = 63 }) => {
  const moved = (east, north, up) => {
    const rolled = turn({ east, north, up }, 'up', 'east', roll);
    return turn(turn(rolled, 'north', 'up', tilt), 'north', 'east', bearing);
  };
  const read = (north, up) => {
    const along = axis => axis.north * north + axis.up * up;
    return { x: along(moved(1, 0, 0)), y: along(moved(0, 0, 1)), z: along(moved(0, -1, 0)) };
  };
  return {
    down: read(0, -9.81),
    field: read(49 * Math.cos(radians(dip)), -49 * Math.sin(radians(dip))),
  };
};

const headingsFor = reading => {
  const headings = [];
  const stop = compass.watch(heading => headings.push(heading));
  CompassHeading.start.mock.lastCall[1](reading);
  stop();
  return headings;
};

test('an upright phone with north on its left faces east', () => {
  const reading = { down: { x: 0, y: -1, z: 0 }, field: { x: -22, y: -44, z: 0 } };
  expect(headingsFor(reading)).toEqual([90]);
  expect(CompassHeading.stop).toHaveBeenCalled();
});

test('the bearing is the lens’s at any roll and tilt, in either hemisphere', () => {
  const between = (min, max) => fc.integer({ min, max });
  const poses = fc.record({
    bearing: between(0, 359),
    tilt: between(-79, 79),
    roll: between(-180, 180),
    dip: between(-80, 80),
  });
  fc.assert(
    fc.property(poses, pose => {
      const [heading] = headingsFor(sense(pose));
      expect(((heading - pose.bearing + 540) % 360) - 180).toBeCloseTo(0, 6);
      expect(heading >= 0 && heading < 360).toBe(true);
    }),
    { numRuns: 2000 }
  );
});

test.each([
  ['aimed at the ground', sense({ bearing: 40, tilt: -85 })],
  ['aimed at the sky', sense({ bearing: 40, tilt: 90 })],
  ['before the accelerometer reports', { ...sense({ bearing: 40 }), down: { x: 0, y: 0, z: 0 } }],
  ['without a field', { ...sense({ bearing: 40 }), field: { x: 0, y: 0, z: 0 } }],
])('there is no bearing %s', (_, reading) => {
  expect(headingsFor(reading)).toEqual([]);
});

import { setUpApp } from '../../../test/support/app';
import { giveFix } from '../../../test/support/photos';
import { bearingAt, compassOf } from './compass.store';
import { fixAt, locationOf } from './location.store';

let app, workspace, clock, location;

beforeEach(async () => {
  app = await setUpApp();
  ({ workspace } = app);
  ({ clock, location } = app.services);
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

const pass = async millis => {
  await jest.advanceTimersByTimeAsync(0);
  clock.advance(millis);
  await jest.advanceTimersByTimeAsync(millis);
};

describe('the fix of a moment', () => {
  test('is the latest one up to 15 s old, with its own time and whether it was mocked', async () => {
    giveFix(app, { ageS: 15, lat: 1 });
    expect(await fixAt(workspace, clock.now())).toMatchObject({ lat: 1 });

    giveFix(app, { ageS: 4, lat: 2, mocked: true });
    giveFix(app, { ageS: 9, lat: 3 });
    expect(await fixAt(workspace, clock.now())).toEqual({
      lat: 2,
      lon: -80.84313,
      accuracyM: 4,
      at: '2027-04-14T09:12:40.000-04:00',
      mocked: true,
    });
  });

  test('is else the first within 10 s after it', async () => {
    giveFix(app, { ageS: 16, lat: 1 });
    const fix = fixAt(workspace, clock.now());
    await pass(9_000);
    location.emit({ lat: 2 });
    clock.advance(500);
    location.emit({ lat: 3 });
    expect(await fix).toMatchObject({ lat: 2, at: '2027-04-14T09:12:53.000-04:00' });
  });

  test('is null when the only fix is 20 minutes old', async () => {
    const fix = fixAt(workspace, clock.now());
    location.emit({ ageS: 1200 });
    await pass(10_000);
    expect(await fix).toBeNull();
  });

  test('is never a later one, even when the app slept through the deadline', async () => {
    const fix = fixAt(workspace, clock.now());
    await pass(1_000);
    clock.advance(9_001);
    location.emit();
    await pass(9_000);
    expect(await fix).toBeNull();
  });

  test('is null at once when location is denied', async () => {
    giveFix(app);
    location.setPermission('denied');
    expect(await fixAt(workspace, clock.now())).toBeNull();
  });

  test('passes over a reading that is no place', async () => {
    giveFix(app, { ageS: 2, lat: 1 });
    giveFix(app, { lat: NaN });
    giveFix(app, { lon: 400 });
    expect(await fixAt(workspace, clock.now())).toMatchObject({ lat: 1 });
  });
});

test('pages and photos share one watch, which stops with the last of them', async () => {
  const stop = jest.fn();
  const watch = jest.spyOn(location, 'watch').mockReturnValue(stop);
  const release = locationOf(workspace).watch();
  const fix = fixAt(workspace, clock.now());
  release();
  release();
  expect(stop).not.toHaveBeenCalled();

  await pass(10_000);
  await fix;
  expect([watch.mock.calls.length, stop.mock.calls.length]).toEqual([1, 1]);
});

test('the live accuracy goes when its fix is too old for a photo', async () => {
  const { live } = locationOf(workspace);
  giveFix(app, { ageS: 5, accuracyM: 7 });
  await pass(9_000);
  expect(live.getState().accuracyM).toBe(7);
  await pass(1_001);
  expect(live.getState().accuracyM).toBeNull();
});

test('a bearing is a fresh reading, under 360°, or none', async () => {
  compassOf(workspace).watch();
  expect(bearingAt(workspace, clock.now())).toBeNull();

  app.services.compass.emit(359.97);
  await pass(1_000);
  expect(bearingAt(workspace, clock.now())).toBe(0);
  clock.advance(1_000);
  expect(bearingAt(workspace, clock.now())).toBeNull();
});

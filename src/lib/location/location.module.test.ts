jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));
jest.mock('react-native', () => ({
  Platform: {},
  PermissionsAndroid: {},
  AppState: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) },
}));
jest.useFakeTimers();

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** A fresh install, whose user grants `grants` when asked. */
const launch = (OS, grants = []) => {
  jest.resetModules();
  const library = jest.requireMock('@react-native-community/geolocation');
  const { Platform, PermissionsAndroid, AppState } = jest.requireMock('react-native');
  const prompt = jest.fn();
  const holds = name => prompt.mock.calls.length > 0 && grants.includes(name);
  Platform.OS = OS;
  PermissionsAndroid.check = async name => holds(name);
  PermissionsAndroid.requestMultiple = async names => {
    prompt(names);
    return Object.fromEntries(names.map(name => [name, holds(name) ? 'granted' : 'denied']));
  };
  library.requestAuthorization.mockImplementation((succeed, fail) => {
    if (!library.setRNConfiguration.mock.lastCall[0].skipPermissionRequests) prompt();
    if (holds(FINE)) succeed();
    else fail({ code: prompt.mock.calls.length ? 1 : 4 });
  });
  return { ...jest.requireActual('./location.module'), ...library, AppState, prompt };
};

describe.each(['ios', 'android'])('on %s', OS => {
  test.each([
    ['granted', [FINE, COARSE]],
    ['denied', []],
  ])('only a request prompts, once, and the answer stays %s', async (answer, grants) => {
    const { location, prompt } = launch(OS, grants);
    expect(await location.permission()).toBe('undetermined');
    expect(prompt).not.toHaveBeenCalled();

    expect(await location.requestPermission()).toBe(answer);
    expect(await location.requestPermission()).toBe(answer);
    expect(await location.permission()).toBe(answer);
    expect(prompt).toHaveBeenCalledTimes(1);
  });
});

test.each([
  [[FINE, COARSE], true],
  [[COARSE], false],
])('granting %j on Android restarts the watch with high accuracy %s', async (grants, high) => {
  const { location, watchPosition, prompt } = launch('android', grants);
  location.watch(jest.fn());
  expect(await location.requestPermission()).toBe('granted');
  await wait();

  expect(prompt).toHaveBeenCalledWith([FINE, COARSE]);
  expect(watchPosition.mock.calls[1][2]).toEqual({ enableHighAccuracy: high, distanceFilter: 0 });
});

test('a reading keeps its own time and whether it was mocked; an invalid one is dropped', async () => {
  const { location, watchPosition } = launch('ios');
  const onReading = jest.fn();
  location.watch(onReading);
  await wait();

  const [report] = watchPosition.mock.lastCall;
  report({ coords: { latitude: 0, longitude: 0, accuracy: -1 }, timestamp: 1 });
  report({ coords: { latitude: 35, longitude: -80, accuracy: 4 }, timestamp: 12.4, mocked: true });
  expect(onReading.mock.calls).toEqual([
    [{ lat: 35, lon: -80, accuracyM: 4, timestamp: 12, mocked: true }],
  ]);
});

test('the watch restarts on foreground and after an error, and never once it has ended', async () => {
  const { location, watchPosition, clearWatch, AppState } = launch('android');
  const end = location.watch(jest.fn());
  const [, changeTo] = AppState.addEventListener.mock.lastCall;
  changeTo('background');
  changeTo('active');
  await wait();
  const [, fail] = watchPosition.mock.lastCall;
  fail({ code: 2 });
  await wait(5000);
  expect(watchPosition).toHaveBeenCalledTimes(3);

  fail({ code: 2 });
  changeTo('active');
  end();
  end();
  await wait(60_000);
  expect(watchPosition).toHaveBeenCalledTimes(3);
  expect(clearWatch).toHaveBeenCalledTimes(3);
});

test('the watch stops in the background', async () => {
  const { location, clearWatch, AppState } = launch('android');
  location.watch(jest.fn());
  await wait();
  const [, setAppState] = AppState.addEventListener.mock.lastCall;
  setAppState('background');
  expect(clearWatch.mock.calls).toEqual([[1000]]);
});

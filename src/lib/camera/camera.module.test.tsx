import { moveFile } from '@dr.pogodin/react-native-fs';
import { act, createRef } from 'react';
import { createRoot } from 'react-dom/client';
import { AppState, Platform } from 'react-native';
import * as library from 'react-native-vision-camera';
import { absolutePath } from '../files/paths';
import { camera } from './camera.module';

jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn(() => ({ remove() {} })) },
  Platform: {},
  StyleSheet: {},
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/files',
  moveFile: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  getDefaultCameraDevice: jest.fn(),
  useCameraDevice: jest.fn(),
  useCameraDevices: jest.fn(),
  usePhotoOutput: ({ containerFormat }) => ({
    capturePhotoToFile: () => mockCapturePhoto(containerFormat),
  }),
}));

const mockCapturePhoto = jest.fn(async format => ({ filePath: `/tmp/shot.${format}` }));

// Nothing is drawn, so React needs no more of a page than this.
Object.assign(globalThis, {
  IS_REACT_ACT_ENVIRONMENT: true,
  window: { HTMLIFrameElement: class {} },
});
const emptyRoot = () =>
  createRoot({ nodeType: 1, tagName: 'DIV', ownerDocument: null, addEventListener() {} });

const PLAIN = {
  type: 'wide-angle',
  minZoom: 1,
  maxZoom: 8,
  zoomLensSwitchFactors: [],
  hasTorch: true,
};
const IPHONE = [PLAIN, { ...PLAIN, type: 'dual-wide', zoomLensSwitchFactors: [2] }];
const ANDROID = [{ ...PLAIN, minZoom: 0.62 }];

const open = async (OS, devices, props = {}) => {
  Platform.OS = OS;
  AppState.currentState = 'active';
  library.useCameraDevices.mockReturnValue(devices);
  library.useCameraDevice.mockReturnValue(devices[0]);
  library.getDefaultCameraDevice.mockResolvedValue(devices[0]);
  const wired = {
    ref: createRef(),
    onReady: jest.fn(),
    onError: jest.fn(),
    onInterruptionChange: jest.fn(),
    onTurn: jest.fn(),
  };
  await act(async () =>
    emptyRoot().render(<camera.Viewfinder active torch zoom={1} {...wired} {...props} />)
  );
  const view = () => library.Camera.mock.lastCall[0];
  return { ...wired, view, start: () => act(async () => view().onStarted()) };
};

test.each([
  ['ios', IPHONE, [0.5, 1, 2], [1, 2, 4]],
  ['ios', [PLAIN], [1, 2], [1, 1, 2]],
  ['android', ANDROID, [0.6, 1, 2], [0.62, 1, 2]],
  ['android', [{ ...PLAIN, maxZoom: 1 }], [1], [1, 1, 1]],
])(
  'zoom 1 is the main lens, and no zoom leaves the range (%s, %#)',
  async (OS, devices, steps, sent) => {
    for (const [at, zoom] of [0.5, 1, 2].entries()) {
      const { start, view, onReady } = await open(OS, devices, { zoom });
      await start();
      expect(onReady.mock.lastCall[0]).toMatchObject({ zoomSteps: steps, hasTorch: true });
      expect(view().zoom).toBe(sent[at]);
    }
  }
);

test('shutter, torch and zoom wait for the start; then a JPEG is moved in', async () => {
  const { ref, start, view, onReady } = await open('android', ANDROID);
  expect(view()).toMatchObject({ zoom: undefined, torchMode: undefined });
  expect(onReady).not.toHaveBeenCalled();
  await expect(ref.current.capture('a.jpg')).rejects.toThrow('still starting');

  await start();
  await act(() => ref.current.capture('a.jpg'));
  expect(view()).toMatchObject({ zoom: 1, torchMode: 'on' });
  expect(moveFile.mock.calls).toEqual([['/tmp/shot.jpeg', absolutePath('a.jpg')]]);
});

test.each([
  ['ios', -90],
  ['android', 90],
])('on %s a phone turned clockwise turns overlays back', async (OS, reported) => {
  const { view, onTurn } = await open(OS, [PLAIN]);
  [reported, 180, -reported, 0].forEach(view().onUIRotationChanged);
  expect(onTurn.mock.calls.flat()).toEqual([270, 180, 90, 0]);
});

test('an overtaken zoom is no failure, and a camera in use is', async () => {
  const { view, onError } = await open('android', ANDROID);
  view().onError(new Error('CameraControl$OperationCanceledException: Camera is not active.'));
  view().onError(new Error('Camera in use'));
  expect(onError.mock.calls).toEqual([[new Error('Camera in use')]]);
});

test.each([
  [{ maxZoom: 100 }, 8],
  [{ maxZoom: 4.5 }, 4],
  [{ maxZoom: 8, zoomLensSwitchFactors: [2] }, 4],
])('a device with %j pinches up to %d times the main lens', async (limits, expected) => {
  const { start, onReady } = await open('ios', [{ ...PLAIN, ...limits }]);
  await start();
  expect(onReady.mock.lastCall[0].maxZoom).toBe(expected);
});

const setAppState = state =>
  act(async () => {
    AppState.currentState = state;
    AppState.addEventListener.mock.lastCall[1](state);
  });

test('the session stops in the background and restarts in the foreground', async () => {
  const { view } = await open('android', ANDROID);
  await setAppState('background');
  expect(view().isActive).toBe(false);
  await setAppState('active');
  expect(view().isActive).toBe(true);
});

test('a capture in progress completes before the session stops', async () => {
  const { ref, start, view } = await open('android', ANDROID);
  await start();
  let resolveCapture;
  mockCapturePhoto.mockReturnValueOnce(new Promise(resolve => (resolveCapture = resolve)));
  await act(async () => void ref.current.capture('a.jpg'));

  await setAppState('background');
  expect(view().isActive).toBe(true);
  await act(async () => resolveCapture({ filePath: '/tmp/shot.jpeg' }));
  expect(view().isActive).toBe(false);
});

test('a native capture error is replaced by a message for the user', async () => {
  const { ref, start } = await open('android', ANDROID);
  await start();
  mockCapturePhoto.mockRejectedValueOnce(new Error('androidx.camera.core.ImageCaptureException'));
  await act(() => expect(ref.current.capture('a.jpg')).rejects.toThrow('Take the photo again.'));
});

test.each([
  ['video-device-not-available-due-to-system-pressure', 'overheated'],
  ['video-device-not-available-with-multiple-foreground-apps', 'multitasking'],
  ['unknown', 'unavailable'],
])('the interruption %s is reported as %s until it ends', async (reason, expected) => {
  const { view, onInterruptionChange } = await open('ios', IPHONE);
  view().onInterruptionStarted(reason);
  view().onInterruptionEnded();
  expect(onInterruptionChange.mock.calls).toEqual([[expected], [null]]);
});

test('a device with no rear camera says so', async () => {
  const { onError } = await open('android', []);
  expect(onError.mock.lastCall[0].message).toBe('This device has no rear camera.');
});

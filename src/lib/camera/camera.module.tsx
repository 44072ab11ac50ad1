import { moveFile } from '@dr.pogodin/react-native-fs';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  useCameraDevice,
  useCameraDevices,
  usePhotoOutput,
  type CameraRef,
  type InterruptionReason,
} from 'react-native-vision-camera';
import { Refusal } from '@/helpers/errors.helper';
import type { CameraInterruption, CameraService, ViewfinderProps } from '@/interfaces';
import { absolutePath } from '../files/paths';
import { cameraAccess } from '../permission/media';
import { deviceZoom, isWidePair, lensOf, turnOf } from './lens';

/** Android rejects a zoom or torch request that a newer one, or closing the camera, overtook. */
const OVERTAKEN = /OperationCanceled/;

const INTERRUPTIONS: Record<InterruptionReason, CameraInterruption | null> = {
  'video-device-not-available-in-background': null,
  'audio-device-in-use-by-another-client': null,
  'video-device-not-available-with-multiple-foreground-apps': 'multitasking',
  'video-device-not-available-due-to-system-pressure': 'overheated',
  'video-device-in-use-by-another-client': 'unavailable',
  'sensitive-content-mitigation-activated': 'unavailable',
  // Android reports every recoverable error with this reason.
  unknown: 'unavailable',
};

const subscribeToAppState = (onChange: () => void) => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

const Viewfinder = ({
  ref,
  active,
  torch,
  zoom,
  onReady,
  onError,
  onInterruptionChange,
  onTurn,
}: ViewfinderProps) => {
  const view = useRef<CameraRef>(null);
  const [started, setStarted] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const standard = useCameraDevice('back');
  const device = useCameraDevices().find(isWidePair) ?? standard;
  // Left to itself, iOS gives HEIC.
  const photos = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.UHD_4_3,
  });

  // The hooks give no device both while they load and when there is none.
  const fail = useEffectEvent(onError);
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      found => found ?? fail(new Refusal('This device has no rear camera.')),
      error => fail(error)
    );
  }, []);

  const captureToTemporaryFile = async () => {
    setIsCapturing(true);
    try {
      // Saving the result of capturePhoto would rewrite its EXIF.
      return (await photos.capturePhotoToFile({ flashMode: 'off' }, {})).filePath;
    } catch {
      // The native message names internal classes and error codes.
      throw new Error('The camera did not respond. Take the photo again.');
    } finally {
      setIsCapturing(false);
    }
  };

  useImperativeHandle(ref, () => ({
    capture: async path => {
      if (!started) throw new Refusal('The camera is still starting. Try again.');
      await moveFile(await captureToTemporaryFile(), absolutePath(path));
    },
    // A fixed-focus lens or a newer tap rejects this, and the camera goes on focusing by itself.
    focus: point => void view.current?.focusTo(point).catch(() => undefined),
  }));

  if (!device) return null;
  return (
    <Camera
      ref={view}
      style={StyleSheet.absoluteFill}
      device={device}
      // On Android the library keeps the camera and torch on in the background, until the system
      // revokes access with a fatal error. Stopping the session aborts a capture in progress.
      isActive={(active && appState !== 'background') || isCapturing}
      outputs={[photos]}
      // These two make the preview show the photo's own frame, so that the ghost lines up.
      constraints={[{ resolutionBias: photos }]}
      resizeMode="contain"
      // The default, an Android SurfaceView, supports neither the page's fade nor view layering.
      implementationMode="compatible"
      orientationSource="device"
      allowHapticsAndSystemSoundsPlayback
      // Android rejects both until the camera runs. An iPhone without a zoom opens on the ultra-wide.
      zoom={started || Platform.OS === 'ios' ? deviceZoom(device, zoom) : undefined}
      torchMode={started && device.hasTorch ? (torch ? 'on' : 'off') : undefined}
      onStarted={() => {
        setStarted(true);
        onInterruptionChange(null);
        onReady(lensOf(device));
      }}
      onStopped={() => setStarted(false)}
      onInterruptionStarted={reason => onInterruptionChange(INTERRUPTIONS[reason])}
      onInterruptionEnded={() => onInterruptionChange(null)}
      onError={error => OVERTAKEN.test(error.message) || onError(error)}
      onUIRotationChanged={rotation => onTurn?.(turnOf(rotation))}
    />
  );
};

export const camera: CameraService = { ...cameraAccess, Viewfinder };

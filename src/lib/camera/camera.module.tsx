import { moveFile } from '@dr.pogodin/react-native-fs';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  useCameraDevice,
  useCameraDevices,
  usePhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import { Refusal } from '@/helpers/errors.helper';
import type { CameraService, ViewfinderProps } from '@/interfaces';
import { absolutePath } from '../files/paths';
import { cameraAccess } from '../permission/media';
import { deviceZoom, isWidePair, lensOf, turnOf } from './lens';

/** Android rejects a zoom or torch request that a newer one, or closing the camera, overtook. */
const OVERTAKEN = /OperationCanceled/;

const Viewfinder = ({ ref, active, torch, zoom, onReady, onError, onTurn }: ViewfinderProps) => {
  const view = useRef<CameraRef>(null);
  const [started, setStarted] = useState(false);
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

  useImperativeHandle(ref, () => ({
    capture: async path => {
      if (!started) throw new Refusal('The camera is still starting. Try again.');
      // Saving the result of capturePhoto would rewrite its EXIF.
      const { filePath } = await photos.capturePhotoToFile({ flashMode: 'off' }, {});
      await moveFile(filePath, absolutePath(path));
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
      isActive={active}
      outputs={[photos]}
      // These two make the preview show the photo's own frame, so that the ghost lines up.
      constraints={[{ resolutionBias: photos }]}
      resizeMode="contain"
      orientationSource="device"
      allowHapticsAndSystemSoundsPlayback
      // Android rejects both until the camera runs. An iPhone without a zoom opens on the ultra-wide.
      zoom={started || Platform.OS === 'ios' ? deviceZoom(device, zoom) : undefined}
      torchMode={started && device.hasTorch ? (torch ? 'on' : 'off') : undefined}
      onStarted={() => {
        setStarted(true);
        onReady(lensOf(device));
      }}
      onStopped={() => setStarted(false)}
      onError={error => OVERTAKEN.test(error.message) || onError(error)}
      onUIRotationChanged={rotation => onTurn?.(turnOf(rotation))}
    />
  );
};

export const camera: CameraService = { ...cameraAccess, Viewfinder };

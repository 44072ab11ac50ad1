import { VisionCamera, type PermissionStatus } from 'react-native-vision-camera';
import type { Permission } from '@/interfaces';
import { createPermission } from './permission';

const PERMISSIONS: Record<PermissionStatus, Permission> = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
};

export const cameraAccess = createPermission(
  async () => PERMISSIONS[VisionCamera.cameraPermissionStatus],
  () => VisionCamera.requestCameraPermission()
);

/** The speech library cannot tell that the microphone was refused. The camera library can. */
export const microphoneAccess = createPermission(
  async () => PERMISSIONS[VisionCamera.microphonePermissionStatus],
  () => VisionCamera.requestMicrophonePermission()
);

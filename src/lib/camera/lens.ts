import { Platform } from 'react-native';
import type { CameraDevice } from 'react-native-vision-camera';
import type { Lens } from '@/interfaces';

/**
 * An iPhone reaches its ultra-wide lens through a device that pairs it with the main one. Android
 * reports no switch factors, and its default camera zooms out below 1 by itself.
 */
export const isWidePair = (device: CameraDevice): boolean =>
  device.zoomLensSwitchFactors.length > 0 && device.type === 'dual-wide';

/** A pair counts its zoom from the ultra-wide lens. */
const mainZoomOf = (device: CameraDevice) => device.zoomLensSwitchFactors[0] ?? 1;

/** Digital zoom beyond this factor adds no detail. */
const MAX_ZOOM = 8;

export const lensOf = (device: CameraDevice): Lens => {
  const main = mainZoomOf(device);
  const widest = Math.round((device.minZoom / main) * 10) / 10;
  const wider = widest > 0 && widest < 1 ? [widest] : [];
  const closer = device.maxZoom >= 2 * main ? [2] : [];
  const maxZoom = Math.max(1, Math.min(MAX_ZOOM, Math.floor(device.maxZoom / main)));
  return { zoomSteps: [...wider, 1, ...closer], maxZoom, hasTorch: device.hasTorch };
};

/** Kept in range, because an after shot asks for a zoom that another phone may have used. */
export const deviceZoom = (device: CameraDevice, zoom: number): number =>
  Math.min(Math.max(zoom * mainZoomOf(device), device.minZoom), device.maxZoom);

const TURNS = [0, 90, 180, 270] as const;

/** The library calls a phone turned clockwise 'right' on iOS and 'left' on Android. */
export const turnOf = (uiRotation: number): (typeof TURNS)[number] => {
  const clockwise = Platform.OS === 'android' ? -uiRotation : uiRotation;
  return TURNS.find(turn => (turn - clockwise) % 360 === 0) ?? 0;
};

import type { NeedsPermission } from './permission.interface';

export type Unsubscribe = () => void;

export interface LocationReading {
  lat: number;
  lon: number;
  accuracyM: number;
  /** When the fix was made, in milliseconds since 1970. It can be of any age. */
  timestamp: number;
  mocked: boolean;
}

export interface LocationService extends NeedsPermission {
  /** One watch at a time. Silent without permission or a signal. */
  watch(onReading: (reading: LocationReading) => void): Unsubscribe;
}

export interface CompassService {
  /**
   * Where the lens points, 0 to under 360 degrees from magnetic north, at least once a second
   * while the sensor works. One watch at a time. Silent without a calibrated magnetometer, and
   * while the lens points straight up or down.
   */
  watch(onHeading: (degrees: number) => void): Unsubscribe;
}

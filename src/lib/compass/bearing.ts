/** In the phone's own axes: x to its right, y to its top edge, z out of its screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** Within 10° of straight up or down, the slightest sway swings the bearing all the way round. */
const STEEPEST = Math.cos((10 * Math.PI) / 180);

/**
 * Where the rear lens points, in degrees from magnetic north, however the phone is turned or tilted.
 * Null when it points nowhere on the compass.
 */
export const lensBearing = (down: Vector, field: Vector): number | null => {
  const length = Math.hypot(down.x, down.y, down.z);
  const [x, y, z] = [down.x / length, down.y / length, down.z / length];
  // North is the field less its vertical part, and east is down × north. The lens looks along −z.
  const north = (field.x * x + field.y * y + field.z * z) * z - field.z;
  const east = y * field.x - x * field.y;
  const hasBearing = Math.abs(z) <= STEEPEST && Math.hypot(east, north) > 0;
  return hasBearing ? ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360 : null;
};

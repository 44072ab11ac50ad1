import type { LengthUnit } from '@/constants/trade';

const METERS_PER_FOOT = 0.3048;

export const NO_FIX = 'No GPS fix';

interface Place {
  lat: number;
  lon: number;
  accuracyM: number;
}

/** `±13 ft`. Never zero, which would claim more than any receiver knows. */
export const formatAccuracy = (meters: number, unit: LengthUnit): string =>
  `±${Math.max(1, Math.round(unit === 'ft' ? meters / METERS_PER_FOOT : meters))} ${unit}`;

/** `35.22710, -80.84313 ±13 ft`, or `No GPS fix` */
export const formatFix = (fix: Place | null, unit: LengthUnit, comma = ', '): string =>
  fix
    ? `${fix.lat.toFixed(5)}${comma}${fix.lon.toFixed(5)} ${formatAccuracy(fix.accuracyM, unit)}`
    : NO_FIX;

/** `90°`, or `—°` without a compass reading. */
export const formatBearing = (degrees: number | null): string =>
  degrees === null ? '—°' : `${Math.round(degrees) % 360}°`;

export const formatBytes = (bytes: number): string => {
  if (bytes >= 999.5e6) return `${(bytes / 1e9).toFixed(1)} GB`;
  if (bytes >= 999.5e3) return `${Math.round(bytes / 1e6)} MB`;
  return bytes === 0 ? '0 kB' : `${Math.max(1, Math.round(bytes / 1e3))} kB`;
};

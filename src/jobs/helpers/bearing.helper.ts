import { formatBearing } from '@/helpers/units.helper';

const ON_TARGET_DEG = 3;
const POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** `100° E` */
export const formatHeading = (degrees: number): string =>
  `${formatBearing(degrees)} ${POINTS[Math.round(degrees / 45) % POINTS.length]}`;

/** From −180 to under 180 degrees: positive when the lens points to the right of the target. */
export const bearingDifference = (current: number, target: number): number =>
  ((current - target + 540) % 360) - 180;

/** The shorter way to the target, or null when on it. */
export const turnToward = (current: number, target: number) => {
  const difference = bearingDifference(current, target);
  // Thousandths, so that 3° is on target whatever floating point makes of the subtraction.
  const off = Math.round(Math.abs(difference) * 1000) / 1000;
  if (off <= ON_TARGET_DEG) return null;
  return {
    side: difference > 0 ? ('left' as const) : ('right' as const),
    // 3.2° must not read as the 3° that is on target.
    degrees: Math.max(ON_TARGET_DEG + 1, Math.round(off)),
  };
};

/** Tells, for each heading in turn, whether it is an arrival. A hand that shakes makes only one. */
export const arrivalsAt = (target: number) => {
  let away = true;
  return (current: number): boolean => {
    const turn = turnToward(current, target);
    const arrives = away && !turn;
    away = turn !== null && (away || turn.degrees > 2 * ON_TARGET_DEG);
    return arrives;
  };
};

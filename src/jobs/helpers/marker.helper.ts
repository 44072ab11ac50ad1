import { boxOf, type Box } from '@/helpers/box.helper';
import type { Point, Size } from '@/interfaces';
import type { Spot } from './pin.helper';
import { clamp, isNear, pointOf } from './zoom.helper';

/** A marker's touch target: a square around its head. Its tip is half of this from the middle. */
export const MARKER_SIZE = 48;
/** SVG path in a square of `MARKER_SIZE`: the head is centered, the tip is on the bottom edge. */
export const MARKER_PATH = 'M24 47 12.6 33.8a15 15 0 1 1 22.8 0z';
const REACH = MARKER_SIZE / 2;
const HEAD_RADIUS = 17;

/**
 * Where a marker's head goes, and how far it is turned, so that its tip is on the spot. Near an
 * edge it leans in or hangs down, to stay readable. Null while its spot is out of the frame.
 */
export const markerAt = (frame: Size, shown: Box, spot: Spot) => {
  'worklet';
  const tip = pointOf(shown, spot);
  if (!isNear(boxOf(frame), tip, 1)) return null;
  const across = clamp(tip.x, HEAD_RADIUS, frame.width - HEAD_RADIUS) - tip.x;
  const up = Math.sqrt(REACH ** 2 - across ** 2) * (tip.y < REACH + HEAD_RADIUS ? -1 : 1);
  return { x: tip.x + across, y: tip.y - up, turn: Math.atan2(across, up) };
};

/** The id of the marker under a finger: the nearest, where several overlap. */
export const markerUnder = (
  frame: Size,
  shown: Box,
  spots: Record<string, Spot>,
  finger: Point
): string | null => {
  'worklet';
  let nearest = { id: null as string | null, distance: REACH };
  for (const [id, spot] of Object.entries(spots)) {
    const head = markerAt(frame, shown, spot);
    if (!head) continue;
    const distance = Math.max(Math.abs(head.x - finger.x), Math.abs(head.y - finger.y));
    if (distance <= nearest.distance) nearest = { id, distance };
  }
  return nearest.id;
};

const ROWS = ['Top', 'Middle', 'Bottom'];
const COLUMNS = ['left', 'center', 'right'];

/** The picture in ninths, by row: how a pin is placed and told without sight of the photo. */
export const AREAS = ROWS.map((row, down) =>
  COLUMNS.map((column, across) => ({
    name: `${row} ${column}`,
    spot: { x: (across + 0.5) / 3, y: (down + 0.5) / 3 },
  }))
);

const thirdOf = (fraction: number) => Math.min(2, Math.floor(fraction * 3));

export const areaOf = (spot: Spot): string =>
  `${ROWS[thirdOf(spot.y)]} ${COLUMNS[thirdOf(spot.x)]}`;

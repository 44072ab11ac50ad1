// Lengths are in the units of `MARKER_PATH`. `turn` is in radians, clockwise from upright.
import { boxOf } from '@/helpers/box.helper';
import type { Point, Size } from '@/interfaces';
import { MARKER_SIZE, markerAt, pointOf } from '@/jobs';

const HEAD_DIAMETER = 30;
const RING_COUNT = 4;
const TURN_STEP_COUNT = 12;
/** 0°, 15°, −15°, 30°, … 180°: the smallest turn is tried first. */
const TURN_OFFSETS = Array.from(
  { length: 2 * TURN_STEP_COUNT },
  (_, index) => (Math.ceil(index / 2) * (index % 2 ? 1 : -1) * Math.PI) / TURN_STEP_COUNT
);

type Head = Point & { turn: number };

const isInsideFrame = ({ x, y }: Point, frame: Size) =>
  Math.min(x, y, frame.width - x, frame.height - y) >= HEAD_DIAMETER / 2;

const isClearOf = (head: Point, otherHeads: Point[]) =>
  otherHeads.every(other => Math.hypot(other.x - head.x, other.y - head.y) >= HEAD_DIAMETER);

/** Turns `preferredHead` around `tip`, in ever wider rings, until it covers no other head. */
const findClearHead = (frame: Size, tip: Point, preferredHead: Head, otherHeads: Point[]): Head => {
  for (let ringIndex = 0; ringIndex < RING_COUNT; ringIndex++) {
    const radius = MARKER_SIZE / 2 + ringIndex * HEAD_DIAMETER;
    for (const offset of TURN_OFFSETS) {
      const turn = preferredHead.turn + offset;
      const head = { x: tip.x + radius * Math.sin(turn), y: tip.y - radius * Math.cos(turn), turn };
      if (isInsideFrame(head, frame) && isClearOf(head, otherHeads)) return head;
    }
  }
  return preferredHead;
};

/** The tip and head of each pin's marker. A pin's `x` and `y` are fractions of `frame`. */
export const layOutMarkers = <Pin extends Point>(frame: Size, pins: Pin[]) => {
  const heads: Head[] = [];
  return pins.map(pin => {
    const preferredHead = markerAt(frame, boxOf(frame), pin);
    if (!preferredHead) throw new RangeError(`Pin position (${pin.x}, ${pin.y}) is outside 0..1.`);
    const tip = pointOf(boxOf(frame), pin);
    const head = findClearHead(frame, tip, preferredHead, heads);
    heads.push(head);
    return { pin, tip, head };
  });
};

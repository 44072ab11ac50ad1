import { boxOf, fitInside, type Box } from '@/helpers/box.helper';
import type { Point, Size } from '@/interfaces';
import type { Spot } from './pin.helper';

/** An upright picture, in pixels, and the frame that shows it, in points. */
export interface Stage {
  picture: Size;
  frame: Size;
}

/**
 * A scale of 1 fits the whole picture. The spot is the one in the middle of the frame, so that
 * turning the device keeps it there.
 */
export type Zoom = Spot & { scale: number };

export const WHOLE_PICTURE: Zoom = { scale: 1, x: 0.5, y: 0.5 };

const LEAST_MAX_SCALE = 4;

/** Android's canvas rejects a bitmap over 100 MB, at 4 bytes per pixel. */
const MAX_BITMAP_PIXELS = 24e6;

/** The size in pixels at which to decode an original while it is zoomed. */
export const getDetailSize = ({ width, height }: Size): Size => {
  const scale = Math.min(1, Math.sqrt(MAX_BITMAP_PIXELS / (width * height)));
  return { width: Math.floor(width * scale), height: Math.floor(height * scale) };
};

export const clamp = (value: number, low: number, high: number): number => {
  'worklet';
  return Math.min(high, Math.max(low, value));
};

export const fittedBox = (stage: Stage): Box => {
  'worklet';
  return fitInside(stage.picture, boxOf(stage.frame));
};

/** Close enough that each pixel of the original fills a point. */
export const maxScaleOf = (stage: Stage): number => {
  'worklet';
  return Math.max(LEAST_MAX_SCALE, stage.picture.width / fittedBox(stage).width);
};

const edgeOf = (middle: number, length: number, room: number): number => {
  'worklet';
  return length <= room ? (room - length) / 2 : clamp(room / 2 - middle * length, room - length, 0);
};

/** Where the whole picture lies in the frame. It never leaves a gap that it could fill. */
export const shownBox = (stage: Stage, zoom: Zoom): Box => {
  'worklet';
  const fitted = fittedBox(stage);
  const width = fitted.width * zoom.scale;
  const height = fitted.height * zoom.scale;
  return {
    x: edgeOf(zoom.x, width, stage.frame.width),
    y: edgeOf(zoom.y, height, stage.frame.height),
    width,
    height,
  };
};

export const pointOf = (box: Box, spot: Spot): Point => {
  'worklet';
  return { x: box.x + spot.x * box.width, y: box.y + spot.y * box.height };
};

/** The spot under a point, or the nearest one on the picture. */
export const spotAt = (box: Box, point: Point): Spot => {
  'worklet';
  return {
    x: clamp((point.x - box.x) / box.width, 0, 1),
    y: clamp((point.y - box.y) / box.height, 0, 1),
  };
};

export const isNear = (box: Box, point: Point, slack: number): boolean => {
  'worklet';
  const nearest = pointOf(box, spotAt(box, point));
  return Math.hypot(nearest.x - point.x, nearest.y - point.y) <= slack;
};

export const panned = (stage: Stage, zoom: Zoom, by: Point): Zoom => {
  'worklet';
  const middle = { x: stage.frame.width / 2 - by.x, y: stage.frame.height / 2 - by.y };
  const { x, y } = spotAt(shownBox(stage, zoom), middle);
  return { scale: zoom.scale, x, y };
};

/** Zooms while the spot under `focus` stays under it. */
export const zoomed = (stage: Stage, zoom: Zoom, factor: number, focus: Point): Zoom => {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, maxScaleOf(stage));
  const fitted = fittedBox(stage);
  const spot = spotAt(shownBox(stage, zoom), focus);
  return {
    scale,
    x: spot.x + (stage.frame.width / 2 - focus.x) / (fitted.width * scale),
    y: spot.y + (stage.frame.height / 2 - focus.y) / (fitted.height * scale),
  };
};

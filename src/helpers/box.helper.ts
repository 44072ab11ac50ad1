import type { Size } from '@/interfaces';

export interface Box extends Size {
  x: number;
  y: number;
}

export const boxOf = (size: Size): Box => {
  'worklet';
  return { x: 0, y: 0, width: size.width, height: size.height };
};

/**
 * The largest box of the given shape in the middle of `frame`. It fits a picture into a frame;
 * with the two swapped, it is the crop of a picture that fills a frame.
 */
export const fitInside = (shape: Size, frame: Box): Box => {
  'worklet';
  const scale = Math.min(frame.width / shape.width, frame.height / shape.height);
  const width = shape.width * scale;
  const height = shape.height * scale;
  return {
    x: frame.x + (frame.width - width) / 2,
    y: frame.y + (frame.height - height) / 2,
    width,
    height,
  };
};

import type { SkCanvas, SkImage, SkRect } from '@shopify/react-native-skia';
import palette from '@/constants/palette.json';
import { boxOf } from '@/helpers/box.helper';
import type { Size } from '@/interfaces';
import { startSheet, type Easel } from './easel';

// Values of Skia's FilterMode and MipmapMode.
const LINEAR = 1;
const NO_MIPMAPS = 0;

export const sizeOf = (image: SkImage): Size => {
  'worklet';
  return { width: image.width(), height: image.height() };
};

/** Never enlarges. */
export const withinEdge = (size: Size, longEdge: number): Size => {
  'worklet';
  const scale = Math.min(1, longEdge / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
};

/**
 * Draws the part `from` of an image into `to`. A linear filter reads four pixels, so a step of
 * more than a half would skip some, and lap siding would shimmer.
 */
export const drawScaled = (
  easel: Easel,
  canvas: SkCanvas,
  image: SkImage,
  from: SkRect,
  to: SkRect
) => {
  'worklet';
  let source = image;
  let part = from;
  while (part.width > to.width * 2 || part.height > to.height * 2) {
    const half = boxOf({ width: Math.ceil(part.width / 2), height: Math.ceil(part.height / 2) });
    const sheet = startSheet(easel, half);
    sheet.canvas.drawImageRectOptions(source, part, half, LINEAR, NO_MIPMAPS);
    source = sheet.finish();
    part = half;
  }
  canvas.drawImageRectOptions(source, part, to, LINEAR, NO_MIPMAPS);
};

/** The top left `part` of an image, on white, within `longEdge`. */
export const reduced = (easel: Easel, image: SkImage, part: Size, longEdge: number): SkImage => {
  'worklet';
  const size = withinEdge(part, longEdge);
  const sheet = startSheet(easel, size);
  sheet.canvas.clear(easel.skia.Color(palette.fixed.white));
  drawScaled(easel, sheet.canvas, image, boxOf(part), boxOf(size));
  return sheet.finish();
};

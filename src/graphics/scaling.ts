import type { SkCanvas, SkImage, SkRect } from '@shopify/react-native-skia';
import palette from '@/constants/palette.json';
import { boxOf } from '@/helpers/box.helper';
import type { Size } from '@/interfaces';
import { startSheet, type Easel } from './easel';

// Values of Skia's TileMode, FilterMode and MipmapMode.
const CLAMP = 0;
const LINEAR = 1;
const NEAREST_MIPMAP = 1;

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
 * Draws the part `from` of an image into `to`. A linear filter reads four pixels, so a step of more
 * than a half skips some and lap siding shimmers. Mipmaps halve the picture as often as it takes,
 * far faster than drawing each half would. Only a shader uses them: drawImageRect ignores them.
 */
export const drawScaled = (
  easel: Easel,
  canvas: SkCanvas,
  image: SkImage,
  from: SkRect,
  to: SkRect
) => {
  'worklet';
  canvas.save();
  canvas.translate(to.x, to.y);
  canvas.scale(to.width / from.width, to.height / from.height);
  canvas.translate(-from.x, -from.y);
  const paint = easel.keep(easel.skia.Paint());
  paint.setAntiAlias(false);
  if (from.width === to.width && from.height === to.height) {
    // A plain copy, which is several times as fast.
    canvas.drawImageRect(image, from, from, paint);
  } else {
    paint.setShader(easel.keep(image.makeShaderOptions(CLAMP, CLAMP, LINEAR, NEAREST_MIPMAP)));
    canvas.drawRect(from, paint);
  }
  canvas.restore();
};

/** The top left corner as an image of its own, so that scaling cannot smear the band into it. */
export const cropped = (easel: Easel, image: SkImage, size: Size): SkImage => {
  'worklet';
  const sheet = startSheet(easel, size);
  sheet.canvas.drawImage(image, 0, 0);
  return sheet.finish();
};

/** On white, within `longEdge`. */
export const reduced = (easel: Easel, image: SkImage, longEdge: number): SkImage => {
  'worklet';
  const size = withinEdge(sizeOf(image), longEdge);
  const sheet = startSheet(easel, size);
  sheet.canvas.clear(easel.skia.Color(palette.fixed.white));
  drawScaled(easel, sheet.canvas, image, boxOf(sizeOf(image)), boxOf(size));
  return sheet.finish();
};

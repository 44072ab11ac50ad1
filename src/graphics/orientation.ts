import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { boxOf } from '@/helpers/box.helper';
import type { Size } from '@/interfaces';
import type { Easel } from './easel';
import { drawScaled, sizeOf } from './scaling';

/** By EXIF orientation: rotate the stored pixels clockwise, then mirror them horizontally. */
export const ORIENTATION_TRANSFORMS: Record<number, { degrees: number; isMirrored: boolean }> = {
  2: { degrees: 0, isMirrored: true },
  3: { degrees: 180, isMirrored: false },
  4: { degrees: 180, isMirrored: true },
  5: { degrees: 90, isMirrored: true },
  6: { degrees: 90, isMirrored: false },
  7: { degrees: 270, isMirrored: true },
  8: { degrees: 270, isMirrored: false },
};

const getTransform = (orientation = 1) => {
  'worklet';
  return ORIENTATION_TRANSFORMS[orientation] ?? { degrees: 0, isMirrored: false };
};

/** Swaps `width` and `height` for a quarter turn, so it is its own inverse. */
export const getUprightSize = ({ width, height }: Size, orientation?: number): Size => {
  'worklet';
  const isQuarterTurn = getTransform(orientation).degrees % 180 !== 0;
  return isQuarterTurn ? { width: height, height: width } : { width, height };
};

/** Scales `image` to `uprightSize` at the canvas origin, applying `orientation` in the same pass. */
export const drawUpright = (
  easel: Easel,
  canvas: SkCanvas,
  image: SkImage,
  uprightSize: Size,
  orientation?: number
) => {
  'worklet';
  const { degrees, isMirrored } = getTransform(orientation);
  const storedSize = getUprightSize(uprightSize, orientation);
  canvas.save();
  canvas.translate(uprightSize.width / 2, uprightSize.height / 2);
  canvas.scale(isMirrored ? -1 : 1, 1);
  canvas.rotate(degrees, 0, 0);
  canvas.translate(-storedSize.width / 2, -storedSize.height / 2);
  drawScaled(easel, canvas, image, boxOf(sizeOf(image)), boxOf(storedSize));
  canvas.restore();
};

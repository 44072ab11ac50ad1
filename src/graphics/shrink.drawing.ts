import { asJpeg, decode, type Drawing } from './easel';
import { cropped, reduced, sizeOf } from './scaling';

const QUALITY = 85;

export const shrink: Drawing<'shrink'> = (easel, input, sources) => {
  'worklet';
  const image = decode(easel, sources[0]);
  const part = input.crop ? cropped(easel, image, input.crop) : image;
  const small = reduced(easel, part, input.longEdge);
  return { outputs: [asJpeg(small, QUALITY)], result: sizeOf(small) };
};

import { asJpeg, decode, type Drawing } from './easel';
import { reduced, sizeOf } from './scaling';

const QUALITY = 85;

export const shrink: Drawing<'shrink'> = (easel, input, sources) => {
  'worklet';
  const image = decode(easel, sources[0]);
  const small = reduced(easel, image, input.crop ?? sizeOf(image), input.longEdge);
  return { outputs: [asJpeg(small, QUALITY)], result: sizeOf(small) };
};

import palette from '@/constants/palette.json';
import { asJpeg, startSheet, type Drawing } from './easel';
import { setText } from './lettering';

/** Any lower, and JPEG's ripples show as a haze around the letters. */
const QUALITY = 92;

export const textRun: Drawing<'textRun'> = (easel, input) => {
  'worklet';
  const text = setText(easel, input.text, {
    size: input.fontSize,
    weight: input.bold ? 'bold' : 'regular',
    color: palette.fixed.white,
  });
  // Stacked accents reach past their line.
  const headroom = Math.ceil(input.fontSize / 4);
  const width = Math.max(1, Math.ceil(text.getMaxIntrinsicWidth()));
  const height = Math.ceil(text.getHeight()) + 2 * headroom;
  const baseline = headroom + (text.getLineMetrics()[0]?.baseline ?? 0);

  const sheet = startSheet(easel, { width, height });
  sheet.canvas.clear(easel.skia.Color(palette.fixed.black));
  text.paint(sheet.canvas, 0, headroom);
  return { outputs: [asJpeg(sheet.finish(), QUALITY)], result: { width, height, baseline } };
};

import palette from '@/constants/palette.json';
import { startSheet, type Drawing } from './easel';
import { setText } from './lettering';
import { packBits } from './pack-bits';

// Values of Skia's ColorType and AlphaType.
const RGBA_8888 = 4;
const UNPREMULTIPLIED = 3;

export const textRun: Drawing<'textRun'> = (easel, input) => {
  'worklet';
  const text = setText(easel, input.text, {
    size: input.fontSize,
    weight: input.bold ? 'bold' : 'regular',
    color: palette.fixed.black,
  });
  // Stacked accents reach past their line.
  const headroom = Math.ceil(input.fontSize / 4);
  const width = Math.max(1, Math.ceil(text.getMaxIntrinsicWidth()));
  const height = Math.ceil(text.getHeight()) + 2 * headroom;
  const baseline = headroom + (text.getLineMetrics()[0]?.baseline ?? 0);

  const sheet = startSheet(easel, { width, height });
  sheet.canvas.clear(easel.skia.Color(palette.fixed.white));
  text.paint(sheet.canvas, 0, headroom);
  const format = { width, height, colorType: RGBA_8888, alphaType: UNPREMULTIPLIED };
  const pixels = sheet.canvas.readPixels(0, 0, format);
  if (!pixels) throw new Error('The text could not be drawn.');

  // Opacity is the inverted green channel: the alpha channel would make a color emoji solid.
  const opacity = new Uint8Array(width * height);
  for (let i = 0; i < opacity.length; i++) opacity[i] = 255 - (pixels[i * 4 + 1] ?? 255);
  return { outputs: [packBits(opacity)], result: { width, height, baseline } };
};

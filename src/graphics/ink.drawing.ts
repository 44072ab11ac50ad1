import palette from '@/constants/palette.json';
import { inkPath, PEN_WIDTH } from '@/helpers/ink.helper';
import { asPng, paintOf, startSheet, type Drawing } from './easel';

const PIXELS_PER_POINT = 2;
// Values of Skia's PaintStyle, and of its StrokeCap and StrokeJoin.
const STROKE = 1;
const ROUND = 1;

export const ink: Drawing<'ink'> = (easel, input) => {
  'worklet';
  const size = {
    width: Math.max(1, Math.ceil(input.width * PIXELS_PER_POINT)),
    height: Math.max(1, Math.ceil(input.height * PIXELS_PER_POINT)),
  };
  const path = easel.skia.Path.MakeFromSVGString(inkPath(input.strokes));
  if (!path) throw new Error('The pen strokes could not be read.');
  easel.keep(path);

  const pen = paintOf(easel, palette.fixed.pen);
  pen.setStyle(STROKE);
  pen.setStrokeWidth(PEN_WIDTH);
  pen.setStrokeCap(ROUND);
  pen.setStrokeJoin(ROUND);

  const sheet = startSheet(easel, size);
  sheet.canvas.clear(easel.skia.Color(palette.fixed.white));
  sheet.canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  sheet.canvas.drawPath(path, pen);
  return { outputs: [asPng(sheet.finish())], result: size };
};

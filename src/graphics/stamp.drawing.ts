import palette from '@/constants/palette.json';
import { asJpeg, decode, startSheet, type Drawing } from './easel';
import { setText } from './lettering';
import { drawUpright, getUprightSize } from './orientation';
import { reduced, sizeOf, withinEdge } from './scaling';

const LONG_EDGE = 1600;
const QUALITY = 80;
/** Makes the letters over 6 points on a print 3 inches wide. */
const EMS_ACROSS = 34;
const SMALLEST_READABLE = 11;
const SHORT_FIELD = 32;

/** Lines break between fields, so that a time or a position is read in one piece. */
const keepFieldsWhole = (bandText: string): string => {
  'worklet';
  return bandText
    .split(' · ')
    .map(field => (field.length <= SHORT_FIELD ? field.replace(/ /g, '\u00a0') : field))
    .join('\u00a0· ');
};

export const stamp: Drawing<'stamp'> = (easel, input, sources) => {
  'worklet';
  const original = decode(easel, sources[0]);
  const picture = withinEdge(getUprightSize(sizeOf(original), input.orientation), LONG_EDGE);
  const { width, height } = picture;

  // However narrow the picture, a line has room for a few letters.
  const size = Math.max(width / EMS_ACROSS, Math.min(SMALLEST_READABLE, width / 5));
  const margin = { x: size * 0.75, y: size * 0.5 };
  const text = setText(
    easel,
    keepFieldsWhole(input.bandText),
    { size, weight: 'semibold', color: palette.fixed.white },
    width - 2 * margin.x
  );
  const bandHeight = Math.ceil(text.getHeight() + 2 * margin.y);

  const sheet = startSheet(easel, { width, height: height + bandHeight });
  sheet.canvas.clear(easel.skia.Color(palette.fixed.band));
  drawUpright(easel, sheet.canvas, original, picture, input.orientation);
  text.paint(sheet.canvas, margin.x, height + margin.y);
  const handover = sheet.finish();
  const thumbnail = reduced(easel, sheet.finish(picture), input.thumbnailEdge);

  return {
    outputs: [asJpeg(handover, QUALITY), asJpeg(thumbnail, QUALITY)],
    result: { width, height, bandHeight },
  };
};

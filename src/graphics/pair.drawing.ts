import type { SkCanvas } from '@shopify/react-native-skia';
import palette from '@/constants/palette.json';
import { boxOf, fitInside, type Box } from '@/helpers/box.helper';
import { asJpeg, decode, paintOf, startSheet, type Drawing, type Easel } from './easel';
import { setText } from './lettering';
import { cropped, drawScaled } from './scaling';

const WIDTH = 1440;
const HEIGHTS = { '1:1': 1440, '4:5': 1800 };
const QUALITY = 90;
const GUTTER = 20;
const CORNER = 28;
const FOOTER = { height: 148, marginX: 72, marginY: 32 };
const NAME_SIZES = { largest: 58, smallest: 38 };
const LABEL = { inset: 28, height: 76, padding: 34, size: 36, letterSpacing: 3 };
/** A value of Skia's ClipOp. */
const INTERSECT = 1;

/** A long name shrinks to stay on one line, and wraps once it is as small as it may be. */
const setName = (easel: Easel, name: string) => {
  'worklet';
  const room = WIDTH - 2 * FOOTER.marginX;
  const at = (size: number, width?: number) =>
    setText(
      easel,
      name,
      { size, weight: 'bold', color: palette.fixed.white, centered: true },
      width
    );
  const { largest, smallest } = NAME_SIZES;
  const fitting = Math.floor((largest * room) / (at(largest).getMaxIntrinsicWidth() + 1));
  return at(Math.max(smallest, Math.min(largest, fitting)), room);
};

const drawLabel = (
  easel: Easel,
  canvas: SkCanvas,
  frame: Box,
  label: { text: string; fill: string; color: string }
) => {
  'worklet';
  const { inset, height, padding, size, letterSpacing } = LABEL;
  const text = setText(easel, label.text, {
    size,
    letterSpacing,
    weight: 'bold',
    color: label.color,
  });
  const width = text.getMaxIntrinsicWidth() + 2 * padding;
  const rect = { x: frame.x + inset, y: frame.y + inset, width, height };
  canvas.drawRRect({ rect, rx: height / 2, ry: height / 2 }, paintOf(easel, label.fill));
  text.paint(canvas, rect.x + padding, rect.y + (height - text.getHeight()) / 2);
};

/** Light letters over a dark copy, to show on white siding and on a dark roof alike. */
const drawWatermark = (easel: Easel, canvas: SkCanvas, frame: Box, watermark: string) => {
  'worklet';
  const layer = (color: string, opacity: number, offset: number) => {
    const text = setText(easel, watermark, { size: 150, weight: 'bold', color, opacity });
    text.paint(canvas, offset - text.getMaxIntrinsicWidth() / 2, offset - text.getHeight() / 2);
  };
  canvas.save();
  canvas.translate(frame.x + frame.width / 2, frame.y + frame.height / 2);
  canvas.rotate(-24, 0, 0);
  layer(palette.fixed.header, 0.55, 5);
  layer(palette.fixed.white, 0.85, 0);
  canvas.restore();
};

export const pair: Drawing<'pair'> = (easel, input, sources) => {
  'worklet';
  const size = { width: WIDTH, height: HEIGHTS[input.ratio] };
  const name = setName(easel, input.businessName);
  const footerHeight = Math.max(FOOTER.height, Math.ceil(name.getHeight()) + 2 * FOOTER.marginY);

  const side = input.layout === 'side';
  const width = (WIDTH - GUTTER) / (side ? 2 : 1) - GUTTER;
  const height = Math.floor((size.height - footerHeight) / (side ? 1 : 2)) - GUTTER;
  const { header, lime, white } = palette.fixed;
  const halves = [
    { picture: input.before, label: { text: 'BEFORE', fill: header, color: white } },
    { picture: input.after, label: { text: 'AFTER', fill: lime, color: header } },
  ];

  const { canvas, finish } = startSheet(easel, size);
  canvas.clear(easel.skia.Color(header));
  halves.forEach((half, index) => {
    const x = GUTTER + (side ? index * (width + GUTTER) : 0);
    const y = GUTTER + (side ? 0 : index * (height + GUTTER));
    const frame = { x, y, width, height };
    const picture = cropped(easel, decode(easel, sources[index]), half.picture);
    const crop = fitInside(frame, boxOf(half.picture));
    canvas.save();
    canvas.clipRRect({ rect: frame, rx: CORNER, ry: CORNER }, INTERSECT, true);
    drawScaled(easel, canvas, picture, crop, frame);
    if (input.watermark) drawWatermark(easel, canvas, frame, input.watermark);
    canvas.restore();
    drawLabel(easel, canvas, frame, half.label);
  });
  name.paint(canvas, FOOTER.marginX, size.height - (footerHeight + name.getHeight()) / 2);

  return { outputs: [asJpeg(finish(), QUALITY)], result: size };
};

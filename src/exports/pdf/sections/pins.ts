import type { Box } from '@/helpers/box.helper';
import type { Point } from '@/interfaces';
import { MARKER_PATH, MARKER_SIZE, pointOf, shownBox } from '@/jobs';
import type { ExportPhoto } from '../../interfaces/export-source.interface';
import type { PdfDocument, PdfPage } from '../engine';
import {
  addLeadingMargin,
  addMargin,
  createLines,
  createRow,
  flowBeside,
  padBlock,
  stackBlocks,
} from '../layout/blocks';
import type { Block } from '../layout/layout.interface';
import { COLORS, CONTENT_WIDTH, GAP, HALF_WIDTH, TEXT } from '../layout/theme';
import { layOutMarkers } from './marker-layout';
import { toJpegFile, type StampedCopy } from './stamped-copy';

type Pin = ExportPhoto['pins'][number];

const MARKER_SCALE = 0.55;
const BADGE_RADIUS = 8;
const CROP_SIZE = 56;
/** A crop spans the photo's long edge divided by this. */
const CROP_ZOOM = 11;
const PIN_MARGIN = 8;
/** A pin entry taller than this at half width takes the full width. */
const MAX_HALF_WIDTH_HEIGHT = 100;

const drawPinNumber = (page: PdfPage, { number }: Pin, center: Point) => {
  const size = number < 100 ? 8 : 6;
  const style = { size, lineHeight: 1, weight: 'bold', align: 'center' } as const;
  page.text(String(number), { ...style, color: COLORS.white, x: center.x, y: center.y - size / 2 });
};

/** Draws each marker with its tip on the pin's position. `pictureBox` excludes the band. */
export const drawMarkers = (page: PdfPage, pins: Pin[], pictureBox: Box) => {
  const frame = {
    width: pictureBox.width / MARKER_SCALE,
    height: pictureBox.height / MARKER_SCALE,
  };
  const toPagePoint = ({ x, y }: Point) => ({
    x: pictureBox.x + x * MARKER_SCALE,
    y: pictureBox.y + y * MARKER_SCALE,
  });
  const halfSize = (MARKER_SIZE * MARKER_SCALE) / 2;
  const paint = { fill: COLORS.pin, stroke: COLORS.white, lineWidth: 2, scale: MARKER_SCALE };
  const markers = layOutMarkers(frame, pins);
  // A leader line shows only where a head is further from its tip than the marker is long.
  for (const { tip, head } of markers) {
    page.line(toPagePoint(tip), toPagePoint(head), { stroke: COLORS.pin, lineWidth: 0.8 });
  }
  for (const { pin, head } of markers) {
    const center = toPagePoint(head);
    page.group({ rotate: { ...center, degrees: (head.turn * 180) / Math.PI } }, () =>
      page.path(MARKER_PATH, { ...paint, x: center.x - halfSize, y: center.y - halfSize })
    );
    drawPinNumber(page, pin, center);
  }
};

/** Clips the embedded photo around `pin`, and rings the position, which is off-center near an edge. */
const drawCrop = (page: PdfPage, copy: StampedCopy, pin: Pin, origin: Point) => {
  const frame = { width: CROP_SIZE, height: CROP_SIZE };
  const zoomed = shownBox({ picture: copy, frame }, { x: pin.x, y: pin.y, scale: CROP_ZOOM });
  const pixelsPerPoint = copy.width / zoomed.width;
  const crop = {
    x: -zoomed.x * pixelsPerPoint,
    y: -zoomed.y * pixelsPerPoint,
    width: CROP_SIZE * pixelsPerPoint,
    height: CROP_SIZE * pixelsPerPoint,
  };
  page.image(toJpegFile(copy), { ...origin, ...frame }, { crop, radius: 5 });

  const offset = pointOf(zoomed, pin);
  const center = { x: origin.x + offset.x, y: origin.y + offset.y };
  page.group({ clip: { ...origin, ...frame } }, () => {
    page.circle(center, 13, { stroke: COLORS.white, lineWidth: 1.8 });
    page.circle(center, 13, { stroke: COLORS.pin, lineWidth: 0.9 });
  });
};

/** A pin's crop, number, label and note. A long note yields several blocks. */
export const createPinEntry = (
  document: PdfDocument,
  { copy }: ExportPhoto,
  pin: Pin,
  width: number
): Block[] => {
  const badgeLeft = copy ? CROP_SIZE + 6 : 0;
  const textLeft = badgeLeft + 2 * BADGE_RADIUS + 6;
  const figure: Block = {
    height: copy ? CROP_SIZE : 2 * BADGE_RADIUS,
    draw: (page, origin) => {
      if (copy) drawCrop(page, copy, pin, origin);
      const center = { x: origin.x + badgeLeft + BADGE_RADIUS, y: origin.y + BADGE_RADIUS - 1 };
      page.circle(center, BADGE_RADIUS, { fill: COLORS.pin });
      drawPinNumber(page, pin, center);
    },
  };
  const lines = [
    ...createLines(document, pin.label, { ...TEXT.strong, width: width - textLeft }),
    ...createLines(document, pin.note, { ...TEXT.caption, width: width - textLeft }),
  ].map(line => padBlock(line, { left: textLeft }));
  return addLeadingMargin(PIN_MARGIN, flowBeside(figure, lines));
};

/** Lists `pins` in order across the content width, two to a row where both entries are short. */
export const createPinGrid = (document: PdfDocument, photo: ExportPhoto, pins: Pin[]): Block[] => {
  const blocks: Block[] = [];
  let rowCells: [number, Block][] = [];
  const flushRow = () => {
    if (rowCells.length > 0) blocks.push(addMargin(PIN_MARGIN, createRow(rowCells)));
    rowCells = [];
  };

  for (const pin of pins) {
    const entry = stackBlocks(createPinEntry(document, photo, pin, HALF_WIDTH));
    if (entry.height > MAX_HALF_WIDTH_HEIGHT) {
      flushRow();
      blocks.push(...createPinEntry(document, photo, pin, CONTENT_WIDTH));
    } else {
      rowCells.push([rowCells.length * (HALF_WIDTH + GAP), entry]);
      if (rowCells.length === 2) flushRow();
    }
  }
  flushRow();
  return blocks;
};

import { fitInside } from '@/helpers/box.helper';
import { dotted } from '@/helpers/text.helper';
import { formatMoment } from '@/helpers/time.helper';
import { formatBearing, formatFix } from '@/helpers/units.helper';
import type { Size } from '@/interfaces';
import { DATE_ORDER_LABELS } from '../../constants/date-orders';
import type { ExportPhoto, ExportSource } from '../../interfaces/export-source.interface';
import type { PdfDocument, TextStyle } from '../engine';
import { addMargin, createLines, createRow, createText, stackBlocks } from '../layout/blocks';
import { createCard } from '../layout/components';
import type { Block, LayoutContext } from '../layout/layout.interface';
import { CARD_PADDING, COLORS, CONTENT_WIDTH, GAP, TEXT } from '../layout/theme';
import { createPinEntry, createPinGrid, drawMarkers } from './pins';
import { toJpegFile } from './stamped-copy';
import { listPhotoWarnings } from './warnings';

const PHOTO_WIDTH = 330;
/** How far a photo shrinks to avoid a page break. */
const MIN_PHOTO_SCALE = 0.75;
/** The height of a stop's heading, a hash line and their margins. */
const PHOTO_OVERHEAD = 50;

const getPhoto = ({ photos }: ExportSource, photoId: string): ExportPhoto => {
  const photo = photos.get(photoId);
  if (!photo) throw new Error(`source.photos has no entry for photoId ${photoId}.`);
  return photo;
};

export const listBeforePhotos = ({ photos }: ExportSource): ExportPhoto[] =>
  [...photos.values()].filter(photo => photo.phase === 'before');

export const countPins = (photos: ExportPhoto[]): number =>
  photos.reduce((sum, photo) => sum + photo.pins.length, 0);

/** The whole stamped copy with its markers, or a notice when there is no verified copy. */
export const createStampedImage = (
  document: PdfDocument,
  { copy, pins }: ExportPhoto,
  maxSize: Size
): Block & { width: number } => {
  if (!copy) {
    const style = { ...TEXT.alert, width: maxSize.width - 2 * CARD_PADDING };
    const message = createText(
      document,
      'Photo not shown: there is no verified copy of it.',
      style
    );
    const { width } = maxSize;
    return { ...createCard(message, { width, tint: COLORS.danger }), width };
  }
  const file = toJpegFile(copy);
  const { width, height } = fitInside(file, { x: 0, y: 0, ...maxSize });
  return {
    width,
    height,
    draw: (page, origin) => {
      page.image(file, { ...origin, width, height });
      drawMarkers(page, pins, { ...origin, width, height: (height * copy.height) / file.height });
    },
  };
};

/** Empty unless the photo's band is shown, and has another date order than the PDF. */
const describeBandDateOrder = ({ settings }: ExportSource, { copy, bandDateOrder }: ExportPhoto) =>
  copy && bandDateOrder && bandDateOrder !== settings.dateOrder
    ? `The date on the photo is ${DATE_ORDER_LABELS[bandDateOrder]}.`
    : '';

/** A photo's time, fix and bearing, followed by its warnings. */
export const createPhotoFacts = (
  { document, source }: LayoutContext,
  photo: ExportPhoto,
  style: TextStyle & { width: number }
): Block => {
  const { dateOrder, lengthUnit } = source.settings;
  const position = dotted(formatFix(photo.fix, lengthUnit), formatBearing(photo.bearingDeg));
  const time = formatMoment(photo.takenAt, dateOrder);
  const fitsOneLine = document.wrap(dotted(time, position), style).length === 1;
  return stackBlocks([
    createText(document, fitsOneLine ? dotted(time, position) : `${time}\n${position}`, style),
    ...createLines(document, describeBandDateOrder(source, photo), style),
    ...listPhotoWarnings(photo).map(warning =>
      createText(document, warning, { ...TEXT.alert, width: style.width })
    ),
  ]);
};

/** A photo, sized so that two fit a page. Pins that do not fit beside it are listed below it. */
export const createPhotoBlocks = (context: LayoutContext, photoId: string): Block[] => {
  const { document, source, bounds } = context;
  const photo = getPhoto(source, photoId);
  const maxHeight = (bounds.bottom - bounds.top) / 2 - PHOTO_OVERHEAD;
  const createImage = (height: number) =>
    createStampedImage(document, photo, { width: PHOTO_WIDTH, height });
  const fullSizeImage = createImage(maxHeight);
  const hashLine = addMargin(
    3,
    createText(document, `Original SHA-256 ${photo.sha256}`, TEXT.hash)
  );

  const sidebarWidth = CONTENT_WIDTH - fullSizeImage.width - GAP;
  let sidebar = stackBlocks([
    createText(document, photo.title, { ...TEXT.label, width: sidebarWidth }),
    createPhotoFacts(context, photo, { ...TEXT.caption, width: sidebarWidth }),
  ]);
  let sidebarPinCount = 0;
  for (const pin of photo.pins) {
    const extended = stackBlocks([sidebar, ...createPinEntry(document, photo, pin, sidebarWidth)]);
    if (extended.height > fullSizeImage.height) break;
    sidebar = extended;
    sidebarPinCount++;
  }

  const createFigure = (image: typeof fullSizeImage) => {
    const row = createRow([
      [0, image],
      [image.width + GAP, sidebar],
    ]);
    return addMargin(8, stackBlocks([row, hashLine]));
  };
  const figure = createFigure(fullSizeImage);
  const shrinkTo = (availableHeight: number) => {
    const imageHeight = fullSizeImage.height - (figure.height - availableHeight);
    const minImageHeight = Math.max(fullSizeImage.height * MIN_PHOTO_SCALE, sidebar.height);
    return photo.copy && imageHeight >= minImageHeight
      ? createFigure(createImage(imageHeight))
      : null;
  };
  return [
    { ...figure, shrinkTo },
    ...createPinGrid(document, photo, photo.pins.slice(sidebarPinCount)),
  ];
};

import { formatDateTime } from '@/helpers/time.helper';
import type { ExportSource } from '../../interfaces/export-source.interface';
import { addMargin, createRow, createText, stackBlocks } from '../layout/blocks';
import { createCard } from '../layout/components';
import type { Block, LayoutContext, Section } from '../layout/layout.interface';
import { CARD_RADIUS, COLORS, CONTENT_WIDTH, GAP, TEXT } from '../layout/theme';
import { createFindingsSection } from './findings';
import { countPins, listBeforePhotos } from './photo';
import { createSealBlocks } from './seal';
import { drawPreview } from './stamped-copy';

const MIN_PHOTO_HEIGHT = 110;
const MAX_PHOTO_HEIGHT = 240;

interface Figure {
  value: string;
  label: string;
  color?: string;
}

const describeSigning = ({ record, settings }: ExportSource): Figure =>
  record.waiver
    ? { value: 'Signed', label: formatDateTime(record.waiver.signedAt, settings.dateOrder) }
    : {
        value: 'Not signed',
        label: record.absence ? 'customer absent' : 'no waiver yet',
        color: COLORS.warning,
      };

const listFigures = (source: ExportSource): Figure[] => {
  const { stops } = source.record;
  const photographedCount = stops.filter(stop => stop.state === 'done').length;
  const photos = listBeforePhotos(source);
  const pinCount = countPins(photos);
  return [
    { value: `${photographedCount} of ${stops.length}`, label: 'stops photographed' },
    { value: String(photos.length), label: photos.length === 1 ? 'photo' : 'photos' },
    { value: String(pinCount), label: pinCount === 1 ? 'damage pin' : 'damage pins' },
    describeSigning(source),
  ];
};

const createFigureRow = ({ document, source }: LayoutContext): Block => {
  const figures = listFigures(source);
  const width = (CONTENT_WIDTH + GAP) / figures.length - GAP;
  const cells = figures.map(({ value, label, color }, index): [number, Block] => {
    const content = stackBlocks([
      createText(document, value, { ...TEXT.figure, color }),
      createText(document, label, TEXT.caption),
    ]);
    return [index * (width + GAP), createCard(content, { width })];
  });
  return addMargin(GAP, createRow(cells));
};

/** Empty when there is no verified photo or `availableHeight` is too small for one. */
const createCoverPhoto = (source: ExportSource, availableHeight: number): Block[] => {
  const copy = listBeforePhotos(source).find(photo => photo.copy)?.copy;
  const height = Math.min(MAX_PHOTO_HEIGHT, availableHeight - GAP);
  if (!copy || height < MIN_PHOTO_HEIGHT) return [];
  const draw: Block['draw'] = (page, origin) =>
    drawPreview(page, copy, { ...origin, width: CONTENT_WIDTH, height }, CARD_RADIUS);
  return [{ height, marginTop: GAP, draw }];
};

/** The report's first page. Its photo takes the height that the text leaves. */
export const createCoverSections = (context: LayoutContext, title: Section): Section[] => {
  const { source, bounds } = context;
  const summary = [
    { blocks: [createFigureRow(context)] },
    createFindingsSection(context),
    { blocks: createSealBlocks(context) },
  ];
  const textHeight = stackBlocks([title, ...summary].flatMap(section => section.blocks)).height;
  const photo = { blocks: createCoverPhoto(source, bounds.bottom - bounds.top - textHeight) };
  return [title, photo, ...summary];
};

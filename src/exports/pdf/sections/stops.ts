import { formatMoment } from '@/helpers/time.helper';
import type { ConditionRecord } from '@/storage';
import type { PdfDocument } from '../engine';
import {
  addMargin,
  createLines,
  createRow,
  createText,
  keepWithNext,
  padBlock,
} from '../layout/blocks';
import {
  createChip,
  createContinuation,
  createHeading,
  HEADING_MARGIN,
} from '../layout/components';
import type { Block, LayoutContext, Section } from '../layout/layout.interface';
import { COLORS, GAP, TEXT } from '../layout/theme';
import { createPhotoBlocks } from './photo';

export type RecordedStop = ConditionRecord['stops'][number];

const STATE_LABELS = { no_access: 'No access', missing: 'Not photographed' };

/** Null for a photographed stop. */
export const createStateChip = (document: PdfDocument, { state }: RecordedStop) =>
  state === 'done' ? null : createChip(document, STATE_LABELS[state], COLORS.warning);

const createStopHeading = (document: PdfDocument, stop: RecordedStop): Block => {
  const heading = createHeading(document, stop.name);
  const chip = createStateChip(document, stop);
  if (!chip) return heading;
  const chipLeft = document.measure(stop.name, TEXT.heading).width + GAP;
  const row = createRow([
    [0, heading],
    [chipLeft, padBlock(chip, { top: (heading.height - chip.height) / 2 })],
  ]);
  return keepWithNext(addMargin(HEADING_MARGIN, row));
};

const createNoAccessBlocks = ({ document, source }: LayoutContext, { noAccess }: RecordedStop) => {
  if (!noAccess) return [];
  const time = formatMoment(noAccess.at, source.settings.dateOrder);
  return [
    ...createLines(document, noAccess.reason, TEXT.body).map(keepWithNext),
    createText(document, `Recorded ${time}`, TEXT.caption),
  ];
};

/** One section per stop, anchored by its kind. The first starts a page. */
export const createStopSections = (context: LayoutContext): Section[] =>
  context.source.record.stops.map((stop, index) => ({
    anchor: stop.kind,
    startsPage: index === 0,
    continuation: createContinuation(context.document, stop.name),
    blocks: [
      createStopHeading(context.document, stop),
      ...createNoAccessBlocks(context, stop),
      ...stop.photos.flatMap(({ id }) => createPhotoBlocks(context, id)),
    ],
  }));

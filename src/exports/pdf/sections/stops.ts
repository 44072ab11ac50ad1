import { formatMoment } from '@/helpers/time.helper';
import type { ConditionRecord } from '@/storage';
import type { PdfDocument, TextStyle } from '../engine';
import { centerVertically, createRow, createText, stackBlocks } from '../layout/blocks';
import { createChip, createContinuation, createHeading } from '../layout/components';
import type { Block, LayoutContext, Section } from '../layout/layout.interface';
import { COLORS, CONTENT_WIDTH, GAP, TEXT } from '../layout/theme';
import { createPhotoBlocks } from './photo';

export type RecordedStop = ConditionRecord['stops'][number];

const STATE_LABELS = { no_access: 'No access', missing: 'Not photographed' };

/** Null for a photographed stop. */
export const createStateChip = (document: PdfDocument, { state }: RecordedStop) =>
  state === 'done' ? null : createChip(document, STATE_LABELS[state], COLORS.warning);

/** The stop's name and state. A no-access reason and time share that line when they fit. */
const createStopHeader = ({ document, source }: LayoutContext, stop: RecordedStop): Block => {
  const heading = createHeading(document, stop.name);
  const chip = createStateChip(document, stop);
  if (!chip) return heading;

  const createInlineText = (text: string, style: TextStyle) => ({
    ...createText(document, text, style),
    width: document.measure(text, style).width,
  });
  const createHeaderRow = (items: (Block & { width: number })[]) => {
    const cells: [number, Block][] = [];
    let left = 0;
    for (const item of items) {
      cells.push([left, centerVertically(item, heading.height)]);
      left += item.width + GAP;
    }
    return { ...createRow(cells), marginTop: heading.marginTop, width: left - GAP };
  };

  const title = [createInlineText(stop.name, TEXT.heading), chip];
  if (!stop.noAccess) return createHeaderRow(title);
  const time = formatMoment(stop.noAccess.at, source.settings.dateOrder);
  const details = [
    createInlineText(stop.noAccess.reason, TEXT.body),
    createInlineText(`Recorded ${time}`, TEXT.caption),
  ];
  const singleRow = createHeaderRow([...title, ...details]);
  if (singleRow.width <= CONTENT_WIDTH) return singleRow;
  return stackBlocks([createHeaderRow(title), ...details]);
};

/** One section per stop, anchored by its kind. */
export const createStopSections = (context: LayoutContext): Section[] =>
  context.source.record.stops.map(stop => ({
    anchor: stop.kind,
    continuation: createContinuation(context.document, stop.name),
    blocks: [
      createStopHeader(context, stop),
      ...stop.photos.flatMap(({ id }) => createPhotoBlocks(context, id)),
    ],
  }));

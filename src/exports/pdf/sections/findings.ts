import { dotted } from '@/helpers/text.helper';
import { addMargin, createRow, createText, padBlock } from '../layout/blocks';
import { createOverline } from '../layout/components';
import type { Block, LayoutContext, Section } from '../layout/layout.interface';
import { createRuledRow } from '../layout/table';
import { CONTENT_WIDTH, TEXT } from '../layout/theme';
import { createStateChip, type RecordedStop } from './stops';

const TITLE = 'Found before washing';
const SUMMARY_LEFT = 120;
const SUMMARY_RIGHT = CONTENT_WIDTH - 48;
const MAX_LISTED_PINS = 6;

const summarizeStop = ({ state, noAccess, photos }: RecordedStop) => {
  if (state !== 'done') return noAccess?.reason ?? '';
  const pins = photos.flatMap(photo => photo.pins);
  if (pins.length === 0) return 'No damage pinned';
  const labels = pins.slice(0, MAX_LISTED_PINS).map(pin => `#${pin.number}\u00a0${pin.label}`);
  return dotted(
    ...labels,
    pins.length > labels.length && `and ${pins.length - labels.length} more`
  );
};

const createFindingRow = ({ document, anchors }: LayoutContext, stop: RecordedStop): Block => {
  const chip = createStateChip(document, stop);
  const left = SUMMARY_LEFT + (chip ? chip.width + 5 : 0);
  const summaryStyle = { ...TEXT.body, width: SUMMARY_RIGHT - left, maxLines: 3 };
  const cells: [number, Block][] = [[0, createText(document, stop.name, TEXT.strong)]];
  if (chip) cells.push([SUMMARY_LEFT, chip]);
  cells.push([left, createText(document, summarizeStop(stop), summaryStyle)]);
  const row = createRuledRow(createRow(cells));

  return {
    height: row.height,
    draw: (page, { x, y }) => {
      row.draw(page, { x, y });
      const target = anchors.get(stop.kind);
      if (!target) throw new Error(`No section has the anchor "${stop.kind}".`);
      const style = { ...TEXT.caption, width: CONTENT_WIDTH, align: 'right' } as const;
      page.text(`page ${target.page.number}`, { ...style, x, y: y + 5.5 });
      page.link({ x, y, width: CONTENT_WIDTH, height: row.height }, target.page, target.y);
    },
  };
};

/** One row per stop, linked to the stop's section. */
export const createFindingsSection = (context: LayoutContext): Section => {
  const createTitle = (title: string) =>
    addMargin(16, padBlock(createOverline(context.document, title), { bottom: 4 }));
  const rows = context.source.record.stops.map(stop => createFindingRow(context, stop));
  return {
    blocks: [createTitle(TITLE), ...rows],
    continuation: createTitle(`${TITLE} (continued)`),
  };
};

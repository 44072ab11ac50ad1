import { countOf, dotted } from '@/helpers/text.helper';
import { formatMoment } from '@/helpers/time.helper';
import type { ExportPhoto } from '../../interfaces/export-source.interface';
import {
  addLeadingMargin,
  addMargin,
  createLines,
  createText,
  flowBeside,
  keepWithNext,
  padBlock,
  stackBlocks,
} from '../layout/blocks';
import { createRule } from '../layout/components';
import type { Block, LayoutContext } from '../layout/layout.interface';
import { COLORS, CONTENT_WIDTH, GAP, TEXT } from '../layout/theme';
import { countPins, listBeforePhotos } from './photo';
import { createInk, createSignatureRow, type SignedWaiver } from './signatures';
import { drawPreview } from './stamped-copy';

const INITIALS_SIZE = { width: 60, height: 30 };
const THUMBNAIL_COUNT = 7;
const THUMBNAIL_GAP = 6;
const THUMBNAIL_SIZE = (CONTENT_WIDTH + THUMBNAIL_GAP) / THUMBNAIL_COUNT - THUMBNAIL_GAP;
const CHECK_PATH = 'M2.2 4.7 3.9 6.4 6.9 2.8';

const keepLastWithNext = (blocks: Block[]): Block[] =>
  blocks.map((block, index) => (index === blocks.length - 1 ? keepWithNext(block) : block));

const createClause = (
  { document, source }: LayoutContext,
  clause: SignedWaiver['clauses'][number],
  index: number
): Block[] => {
  const width = CONTENT_WIDTH - INITIALS_SIZE.width - GAP;
  const { method, at } = clause.initials;
  const initials = createInk(document, source.ink.initials[clause.key], {
    name: 'Initials',
    size: INITIALS_SIZE,
    align: 'center',
  });
  const title = createText(document, `${index + 1}. ${clause.title}`, { ...TEXT.strong, width });
  const bodyLines = createLines(document, clause.body, { ...TEXT.body, width });
  const timestamp = `Initials ${method} ${formatMoment(at, source.settings.dateOrder)}`;
  const lines = [
    keepWithNext(title),
    ...keepLastWithNext(bodyLines),
    keepWithNext(addMargin(1, createText(document, timestamp, TEXT.small))),
  ];
  const figure = padBlock(initials, { left: width + GAP, top: 4 });
  return [...addLeadingMargin(7, flowBeside(figure, lines)), addMargin(7, createRule())];
};

const createCheckedStatement = ({ document }: LayoutContext, statement: string): Block => {
  const left = 14;
  const text = createText(document, statement, { ...TEXT.body, width: CONTENT_WIDTH - left });
  return {
    height: text.height,
    draw: (page, { x, y }) => {
      page.rect({ x, y: y + 2, width: 9, height: 9 }, { fill: COLORS.primary, radius: 1.5 });
      page.path(CHECK_PATH, { x, y: y + 2, stroke: COLORS.white, lineWidth: 1.2 });
      text.draw(page, { x: x + left, y });
    },
  };
};

/** One row of thumbnails. If `photos` exceed it, the last tile counts the remainder. */
const createThumbnailRow = (photos: ExportPhoto[]): Block => {
  const shownCount = photos.length > THUMBNAIL_COUNT ? THUMBNAIL_COUNT - 1 : photos.length;
  const tiles = photos.slice(0, shownCount).map(({ copy }) => ({ copy, label: 'Not shown' }));
  if (photos.length > shownCount)
    tiles.push({ copy: null, label: `${photos.length - shownCount} more` });
  const size = { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE };
  const labelStyle = { ...TEXT.label, width: THUMBNAIL_SIZE, align: 'center' } as const;
  return {
    height: tiles.length > 0 ? THUMBNAIL_SIZE : 0,
    draw: (page, { x: left, y }) => {
      for (const [index, { copy, label }] of tiles.entries()) {
        const x = left + index * (THUMBNAIL_SIZE + THUMBNAIL_GAP);
        if (copy) {
          drawPreview(page, copy, { x, y, ...size }, 6);
        } else {
          page.rect({ x, y, ...size }, { fill: COLORS.page, radius: 6 });
          page.text(label, { ...labelStyle, x, y: y + THUMBNAIL_SIZE / 2 - 6 });
        }
      }
    },
  };
};

const createPhotoConfirmation = (context: LayoutContext, waiver: SignedWaiver): Block => {
  const { document, source } = context;
  const photos = listBeforePhotos(source);
  const noAccessNames = source.record.stops
    .filter(stop => stop.state === 'no_access')
    .map(stop => stop.name);
  const summary = dotted(
    countOf(photos.length, 'photo'),
    countOf(countPins(photos), 'damage pin'),
    noAccessNames.length > 0 && `No access: ${noAccessNames.join(', ')}`
  );
  return stackBlocks([
    addMargin(GAP, createCheckedStatement(context, waiver.statements.photosSeen)),
    addMargin(8, createThumbnailRow(photos)),
    addMargin(4, createText(document, summary, TEXT.small)),
  ]);
};

export const createSignedWaiverBlocks = (context: LayoutContext, waiver: SignedWaiver): Block[] => {
  const { document, source } = context;
  const clauses = waiver.clauses.flatMap((clause, index) => createClause(context, clause, index));
  const hasAppliedInitials = waiver.clauses.some(({ initials }) => initials.method === 'applied');
  const introduction =
    `Wording as opened on ${formatMoment(waiver.openedAt, source.settings.dateOrder)}.` +
    (hasAppliedInitials
      ? ' “Applied” initials were drawn once, then added to the clause with a tap.'
      : '');
  return [
    keepWithNext(addMargin(2, createText(document, introduction, TEXT.caption))),
    // The signatures always share a page with some of the wording.
    ...keepLastWithNext(clauses),
    keepWithNext(createPhotoConfirmation(context, waiver)),
    keepWithNext(addMargin(GAP, createText(document, waiver.statements.consent, TEXT.body))),
    createSignatureRow(context, waiver),
  ];
};

// Styled blocks that several sections share.
import type { Box } from '@/helpers/box.helper';
import type { PdfDocument, PdfPage } from '../engine';
import { addMargin, createText, keepWithNext, stackBlocks } from './blocks';
import type { Block, Section } from './layout.interface';
import { CARD_PADDING, CARD_RADIUS, COLORS, CONTENT_WIDTH, GAP, TEXT } from './theme';

const CHIP_HEIGHT = 14;
const CHIP_PADDING = 8;
const HEADING_MARGIN = 14;
export const CARD_TEXT_WIDTH = CONTENT_WIDTH - 2 * CARD_PADDING;

const drawTint = (page: PdfPage, box: Box, color: string) =>
  page.group({ opacity: 0.11 }, () => page.rect(box, { fill: color, radius: CARD_RADIUS }));

export const createRule = (width = CONTENT_WIDTH, color = COLORS.line): Block => ({
  height: 0,
  draw: (page, { x, y }) =>
    page.line({ x, y }, { x: x + width, y }, { stroke: color, lineWidth: 0.75 }),
});

export const createChip = (document: PdfDocument, text: string, color: string) => {
  const style = {
    ...TEXT.small,
    weight: 'semibold',
    color,
    lineHeight: CHIP_HEIGHT / TEXT.small.size,
  } as const;
  const size = {
    width: document.measure(text, style).width + 2 * CHIP_PADDING,
    height: CHIP_HEIGHT,
  };
  const draw: Block['draw'] = (page, { x, y }) => {
    drawTint(page, { x, y, ...size }, color);
    page.text(text, { ...style, x: x + CHIP_PADDING, y });
  };
  return { ...size, draw };
};

/** A rounded box around `content`: outlined, or filled when `tint` is given. */
export const createCard = (
  content: Block,
  { width = CONTENT_WIDTH, tint }: { width?: number; tint?: string } = {}
): Block => {
  const height = content.height + 2 * CARD_PADDING;
  return {
    height,
    marginTop: GAP,
    draw: (page, { x, y }) => {
      const box = { x, y, width, height };
      if (tint) drawTint(page, box, tint);
      else page.rect(box, { stroke: COLORS.line, radius: CARD_RADIUS });
      content.draw(page, { x: x + CARD_PADDING, y: y + CARD_PADDING });
    },
  };
};

export const createBanner = (
  document: PdfDocument,
  { title, message, color }: { title: string; message: string; color: string }
): Block => {
  const content = stackBlocks([
    createText(document, title, { ...TEXT.strong, size: 11, color, width: CARD_TEXT_WIDTH }),
    createText(document, message, { ...TEXT.body, width: CARD_TEXT_WIDTH }),
  ]);
  return createCard(content, { tint: color });
};

export const createOverline = (document: PdfDocument, text: string): Block =>
  keepWithNext(createText(document, text.toUpperCase(), TEXT.overline));

export const createHeading = (document: PdfDocument, title: string): Block =>
  keepWithNext(addMargin(HEADING_MARGIN, createText(document, title, TEXT.heading)));

export const createContinuation = (document: PdfDocument, title: string): Block =>
  createHeading(document, `${title} (continued)`);

export const createSection = (document: PdfDocument, title: string, blocks: Block[]): Section => ({
  blocks: [createHeading(document, title), ...blocks],
  continuation: createContinuation(document, title),
});

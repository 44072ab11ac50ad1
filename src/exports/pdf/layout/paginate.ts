import type { PdfPage } from '../engine';
import { stackBlocks } from './blocks';
import type { Block, LayoutContext, Section } from './layout.interface';
import { MARGIN } from './theme';

/** Tolerance in points for floating-point error, when blocks fill a page exactly. */
const EPSILON = 0.01;

/** Merges each `keepWithNext` chain into one block. */
const mergeKeptBlocks = (blocks: Block[]): Block[] => {
  const merged: Block[] = [];
  let chain: Block[] = [];
  for (const [index, block] of blocks.entries()) {
    chain.push(block);
    if (block.keepWithNext && index < blocks.length - 1) continue;
    merged.push(stackBlocks(chain));
    chain = [];
  }
  return merged;
};

const splitAtBreakPoints = ({ blocks, keepTogether }: Section, pageHeight: number): Block[] => {
  const whole = keepTogether ? stackBlocks(blocks) : null;
  return whole && whole.height <= pageHeight ? [whole] : mergeKeptBlocks(blocks);
};

/** Null if `block` exceeds `availableHeight` even when shrunk. */
const fitBlock = (block: Block, availableHeight: number): Block | null =>
  block.height <= availableHeight + EPSILON ? block : (block.shrinkTo?.(availableHeight) ?? null);

/** Positions every block before drawing any, so a block can refer to a later page's number. */
export const drawSections = (
  { document, bounds, anchors }: LayoutContext,
  sections: Section[],
  header: Block
) => {
  const placements: { block: Block; page: PdfPage; y: number }[] = [];
  let page = document.addPage();
  let cursorY = bounds.top;

  const getTop = (block: Block) =>
    cursorY === bounds.top ? cursorY : cursorY + (block.marginTop ?? 0);

  const appendBlock = (block: Block) => {
    const y = getTop(block);
    placements.push({ block, page, y });
    cursorY = y + block.height;
  };

  for (const section of sections) {
    const blocks = splitAtBreakPoints(section, bounds.bottom - bounds.top);
    for (const [index, fullSizeBlock] of blocks.entries()) {
      const isFirst = index === 0;
      const fittedBlock =
        isFirst && section.startsPage
          ? null
          : fitBlock(fullSizeBlock, bounds.bottom - getTop(fullSizeBlock));
      const block = fittedBlock ?? fullSizeBlock;
      if (cursorY > bounds.top && !fittedBlock) {
        page = document.addPage();
        cursorY = bounds.top;
        if (!isFirst && section.continuation) appendBlock(section.continuation);
      }
      if (isFirst && section.anchor) anchors.set(section.anchor, { page, y: getTop(block) });
      appendBlock(block);
    }
  }

  for (const documentPage of document.pages) header.draw(documentPage, { x: MARGIN, y: MARGIN });
  for (const placement of placements) {
    placement.block.draw(placement.page, { x: MARGIN, y: placement.y });
  }
};

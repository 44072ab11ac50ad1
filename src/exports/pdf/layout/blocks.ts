// Primitives that measure text and compose blocks.
import { lineHeightOf, type PdfDocument, type TextStyle } from '../engine';
import type { Block } from './layout.interface';
import { CONTENT_WIDTH } from './theme';

/** Text that stays on one page. `style.width` defaults to the content width. */
export const createText = (document: PdfDocument, text: string, style: TextStyle): Block => {
  const boundedStyle = { width: CONTENT_WIDTH, ...style };
  return {
    height: document.measure(text, boundedStyle).height,
    draw: (page, origin) => page.text(text, { ...boundedStyle, ...origin }),
  };
};

/** One block per line, so the text can span pages without leaving a single line on either. */
export const createLines = (document: PdfDocument, text: string, style: TextStyle): Block[] => {
  const boundedStyle = { width: CONTENT_WIDTH, ...style };
  const lines = text ? document.wrap(text, boundedStyle) : [];
  return lines.map((line, index) => ({
    height: lineHeightOf(style),
    keepWithNext: lines.length > 1 && (index === 0 || index === lines.length - 2),
    draw: (page, origin) => page.text(line, { ...boundedStyle, ...origin }),
  }));
};

export const addMargin = (marginTop: number, block: Block): Block => ({ ...block, marginTop });

export const keepWithNext = (block: Block): Block => ({ ...block, keepWithNext: true });

export const padBlock = (block: Block, { left = 0, top = 0, bottom = 0 }): Block => ({
  ...block,
  height: top + block.height + bottom,
  shrinkTo: undefined,
  draw: (page, { x, y }) => block.draw(page, { x: x + left, y: y + top }),
});

export const centerVertically = (block: Block, height: number): Block => {
  const padding = (height - block.height) / 2;
  return padBlock(block, { top: padding, bottom: padding });
};

/** Joins `blocks` top to bottom. The result has the first one's margin, and shrinks by its last. */
export const stackBlocks = (blocks: Block[]): Block => {
  let height = 0;
  const children = blocks.map((block, index) => {
    const offset = index === 0 ? 0 : height + (block.marginTop ?? 0);
    height = offset + block.height;
    return { block, offset };
  });
  const last = children[children.length - 1];
  return {
    height,
    marginTop: blocks[0]?.marginTop,
    keepWithNext: last?.block.keepWithNext,
    shrinkTo: maxHeight => {
      const shrunk = last?.block.shrinkTo?.(maxHeight - last.offset);
      return shrunk
        ? stackBlocks([...blocks.slice(0, -1), { ...shrunk, marginTop: last?.block.marginTop }])
        : null;
    },
    draw: (page, { x, y }) => {
      for (const { block, offset } of children) block.draw(page, { x, y: y + offset });
    },
  };
};

/** Joins blocks side by side, top-aligned, each at its `left` offset. */
export const createRow = (cells: [left: number, block: Block][]): Block => ({
  height: Math.max(...cells.map(([, block]) => block.height)),
  draw: (page, { x, y }) => {
    for (const [left, block] of cells) block.draw(page, { x: x + left, y });
  },
});

/** Sets `lines` beside `figure`. Lines past the figure's height remain separate blocks. */
export const flowBeside = (figure: Block, lines: Block[]): Block[] => {
  let besideCount = 0;
  let besideHeight = 0;
  for (const line of lines) {
    if (besideHeight >= figure.height) break;
    besideHeight += line.height;
    besideCount++;
  }
  const beside = stackBlocks(lines.slice(0, besideCount));
  const firstRow = createRow([
    [0, figure],
    [0, beside],
  ]);
  return [{ ...firstRow, keepWithNext: beside.keepWithNext }, ...lines.slice(besideCount)];
};

/** Gives the first of `blocks` a top margin. */
export const addLeadingMargin = (marginTop: number, blocks: Block[]): Block[] =>
  blocks.map((block, index) => (index === 0 ? addMargin(marginTop, block) : block));

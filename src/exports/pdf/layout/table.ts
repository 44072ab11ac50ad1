import type { PdfDocument, TextStyle } from '../engine';
import { addMargin, createRow, createText, keepWithNext, padBlock, stackBlocks } from './blocks';
import { createContinuation, createHeading, createRule } from './components';
import type { Block, Section } from './layout.interface';
import { TEXT } from './theme';

const CELL_GAP = 8;
const ROW_PADDING = 4.5;

/** Paragraphs, top to bottom. Empty ones are omitted. */
export type Cell = [text: string, style: TextStyle][];

interface Table {
  title: string;
  description: string;
  columns: { title: string; width: number }[];
  rows: Cell[][];
}

/** Pads `content` and draws a rule under it. */
export const createRuledRow = (content: Block): Block =>
  stackBlocks([padBlock(content, { top: ROW_PADDING, bottom: ROW_PADDING }), createRule()]);

/** A titled table whose header row repeats on every page. */
export const createTableSection = (document: PdfDocument, table: Table): Section => {
  const createTableRow = (cells: Cell[]) => {
    const positionedCells: [number, Block][] = [];
    let left = 0;
    for (const [index, { width }] of table.columns.entries()) {
      const paragraphs = (cells[index] ?? [])
        .filter(([text]) => text)
        .map(([text, style]) => createText(document, text, { ...style, width: width - CELL_GAP }));
      positionedCells.push([left, stackBlocks(paragraphs)]);
      left += width;
    }
    return createRuledRow(createRow(positionedCells));
  };

  const headerCells = table.columns.map(({ title }): Cell => [[title, TEXT.label]]);
  const header = keepWithNext(addMargin(4, createTableRow(headerCells)));
  return {
    keepTogether: true,
    blocks: [
      createHeading(document, table.title),
      keepWithNext(createText(document, table.description, TEXT.caption)),
      header,
      ...table.rows.map(createTableRow),
    ],
    continuation: stackBlocks([createContinuation(document, table.title), header]),
  };
};

import type { Point } from '@/interfaces';
import type { ExportSource } from '../../interfaces/export-source.interface';
import type { PdfDocument, PdfPage } from '../engine';

/** Measured content that is never split across pages. Lengths are in points. */
export interface Block {
  height: number;
  /** Ignored at the top of a page. */
  marginTop?: number;
  /** Forbids a page break between this block and the next. */
  keepWithNext?: boolean;
  /** A version no taller than `maxHeight`, or null if the block cannot shrink that far. */
  shrinkTo?: (maxHeight: number) => Block | null;
  draw(page: PdfPage, origin: Point): void;
}

export interface Section {
  blocks: Block[];
  /** The key under which the section's position is stored in `LayoutContext.anchors`. */
  anchor?: string;
  startsPage?: boolean;
  /** Forbids page breaks inside the section, unless it is taller than a page. */
  keepTogether?: boolean;
  /** Repeated at the top of each further page of the section. */
  continuation?: Block;
}

export interface LayoutContext {
  document: PdfDocument;
  source: ExportSource;
  /** The vertical range between the page header and the footer. */
  bounds: { top: number; bottom: number };
  /** Filled by pagination, so it is complete only inside `Block.draw`. */
  anchors: Map<string, { page: PdfPage; y: number }>;
}

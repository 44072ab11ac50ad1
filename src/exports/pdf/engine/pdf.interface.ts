// Lengths are points, measured from the page's top left corner. Colors are '#RRGGBB'.
import type { Weight } from '@/graphics';
import type { Box } from '@/helpers/box.helper';
import type { Ink, Point, Size } from '@/interfaces';

export interface TextStyle {
  size: number;
  /** Regular unless given. */
  weight?: Weight;
  color?: string;
  /** From one line to the next, as a multiple of `size`: 1.4 unless given. */
  lineHeight?: number;
  /** Keep it under a tenth of `size`, or readers extract the letters as separate words. */
  letterSpacing?: number;
  /** Lines wrap here, inside a word when they must. Without it, only at line breaks. */
  width?: number;
  /** Text past this many lines gives way to an ellipsis. */
  maxLines?: number;
  /** Within `width`; without one, `x` is the text's left edge, middle or right edge. */
  align?: 'left' | 'center' | 'right';
}

export interface Paint {
  fill?: string;
  stroke?: string;
  /** 1 unless given. */
  lineWidth?: number;
}

/** An upright JPEG and the pixel size of the whole file, band included. */
export interface JpegFile extends Size {
  path: string;
}

export interface Effects {
  opacity?: number;
  /** Clockwise, around the point. */
  rotate?: Point & { degrees: number };
  clip?: Box & { radius?: number };
}

/** Later marks cover earlier ones. Every page takes marks until the layout ends. */
export interface PdfPage {
  /** From 1. */
  readonly number: number;
  /** `y` is the top of the first line; capitals sit in the middle of a line. Gives the size taken. */
  text(text: string, style: TextStyle & Point): Size;
  rect(box: Box, paint: Paint & { radius?: number }): void;
  circle(center: Point, radius: number, paint: Paint): void;
  line(from: Point, to: Point, paint: Paint & { stroke: string }): void;
  /** An SVG path with its origin at the point. `scale` applies to `lineWidth` too. */
  path(svgPath: string, paint: Paint & Point & { scale?: number }): void;
  /** The strokes as vectors, trimmed and fitted into the box, never enlarged. Centered unless told. */
  ink(ink: Ink, box: Box, options?: { align?: 'left' | 'center' }): void;
  /**
   * Fills the box from the middle of the picture, or of `crop` (in the file's pixels), and never
   * stretches it. A file is embedded once, however often it is drawn.
   */
  image(file: JpegFile, box: Box, options?: { crop?: Box; radius?: number }): void;
  /** Applies the effects to all that `draw` puts on this page. */
  group(effects: Effects, draw: () => void): void;
  /** Makes the box lead to a page of this document, at height `y`. */
  link(box: Box, target: PdfPage, y?: number): void;
}

export interface PdfDocument {
  readonly pages: readonly PdfPage[];
  addPage(): PdfPage;
  /** The size that `page.text` would take. */
  measure(text: string, style: TextStyle): Size;
  /** The lines that `page.text` would draw, for text that flows from page to page. */
  wrap(text: string, style: TextStyle): string[];
}

/**
 * Draws a whole document. It runs again, on an empty document, after it has met letters that only
 * the device's fonts can measure: so keep its state inside it, and read files before it.
 */
export type PdfLayout = (document: PdfDocument) => void | Promise<void>;

export interface PdfInfo {
  title: string;
  author: string;
  createdAt: Date;
}

export interface SaveOptions {
  /** Makes `save` reject with the code 'cancelled'. */
  signal?: AbortSignal;
  /** Counts the files given to `page.image` as they are copied in, which is most of the work. */
  onProgress?: (done: number, total: number) => void;
}

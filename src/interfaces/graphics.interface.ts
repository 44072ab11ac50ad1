export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Pen strokes on a pad of the given size. Each stroke is x, y, x, y, … in points. */
export interface Ink extends Size {
  strokes: number[][];
}

/** Each drawing reads the files in `from` and writes those in `to`, whose folders exist. */
export interface Drawings {
  /** The handover copy, upright with the band below it, and a thumbnail without the band. */
  stamp: {
    from: [original: string];
    to: [handover: string, thumbnail: string];
    /** `orientation` is an EXIF value to apply after decoding. Call this through `stampFile`. */
    input: { bandText: string; thumbnailEdge: number; orientation?: number };
    /** `width` and `height` are the picture's; the file is `bandHeight` taller. */
    result: Size & { bandHeight: number };
  };
  /** An upright JPEG on white, never enlarged. `crop` keeps that much of the top left corner. */
  shrink: {
    from: [image: string];
    to: [jpeg: string];
    input: { longEdge: number; crop?: Size };
    result: Size;
  };
  /** A labelled before and after JPEG. `before` and `after` are the pictures above their bands. */
  pair: {
    from: [beforeHandover: string, afterHandover: string];
    to: [jpeg: string];
    input: {
      before: Size;
      after: Size;
      layout: 'side' | 'stacked';
      ratio: '1:1' | '4:5';
      businessName: string;
      watermark: string | null;
    };
    result: Size;
  };
  /** Dark ink on white. */
  ink: { from: []; to: [png: string]; input: Ink; result: Size };
  /** One line in the device's fonts: an 8-bit opacity mask, PackBits-encoded. Sizes are pixels. */
  textRun: {
    from: [];
    to: [mask: string];
    input: { text: string; fontSize: number; bold: boolean };
    result: Size & { baseline: number };
  };
}

export type DrawingName = keyof Drawings;
export type DrawingRequest<Name extends DrawingName> = Omit<Drawings[Name], 'result'>;

/** Runs the drawings in `src/graphics/` with Skia, away from the screen's thread. */
export interface GraphicsService {
  draw<Name extends DrawingName>(
    name: Name,
    request: DrawingRequest<Name>
  ): Promise<Drawings[Name]['result']>;
}

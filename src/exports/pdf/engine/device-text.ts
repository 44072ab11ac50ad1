import type { GraphicsService, Size } from '@/interfaces';
import { applyBaseDirection } from './bidi';
import type { TextStyle } from './pdf.interface';

/** The soft mask of a text run. `width`, `height` and `baseline` are in points. */
export interface Mask extends Size {
  path: string;
  pixelSize: Size;
  baseline: number;
}

export type MaskOf = (text: string, style: TextStyle) => Mask;

/** Pixels to the em: about 300 dpi or more, from body text up to a title. */
const resolutionFor = (size: number) => (size <= 12 ? 48 : 128);

/**
 * Text that Inter lacks. Layout cannot wait for a drawing, so `maskOf` notes a new run and answers
 * with a guess; once the noted runs are drawn, the layout is done again with their true sizes.
 */
export const createDeviceText = (graphics: GraphicsService, folder: string) => {
  const drawn = new Map<string, Omit<Mask, 'pixelSize'>>();
  const noted = new Map<string, { text: string; fontSize: number; bold: boolean }>();

  const maskOf: MaskOf = (text, { size, weight = 'regular' }) => {
    const input = {
      text: applyBaseDirection(text),
      fontSize: resolutionFor(size),
      bold: weight !== 'regular',
    };
    const key = JSON.stringify(input);
    const mask = drawn.get(key);
    if (!mask) {
      noted.set(key, input);
      const estimate = { width: text.length * size, height: size };
      return { ...estimate, baseline: size, path: '', pixelSize: estimate };
    }
    const scale = size / input.fontSize;
    return {
      path: mask.path,
      pixelSize: mask,
      width: mask.width * scale,
      height: mask.height * scale,
      baseline: mask.baseline * scale,
    };
  };

  const drawNoted = async (beforeEach: () => void) => {
    for (const [key, input] of noted) {
      beforeEach();
      const path = `${folder}/${drawn.size}.mask`;
      drawn.set(key, {
        path,
        ...(await graphics.draw('textRun', { from: [], to: [path], input })),
      });
    }
    noted.clear();
  };

  return { maskOf, drawNoted, hasGuessed: () => noted.size > 0 };
};

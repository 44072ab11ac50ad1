import type { GraphicsService, Size } from '@/interfaces';
import type { TextStyle } from './pdf.interface';

/** A picture of a run, white on black, with its measures in points. */
export interface Mask extends Size {
  path: string;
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
  const drawn = new Map<string, Mask>();
  const noted = new Map<string, { text: string; fontSize: number; bold: boolean }>();

  const maskOf: MaskOf = (text, { size, weight = 'regular' }) => {
    const input = { text, fontSize: resolutionFor(size), bold: weight !== 'regular' };
    const key = JSON.stringify(input);
    const mask = drawn.get(key);
    if (!mask) {
      noted.set(key, input);
      return { path: '', width: text.length * size, height: size, baseline: size };
    }
    const scale = size / input.fontSize;
    return {
      path: mask.path,
      width: mask.width * scale,
      height: mask.height * scale,
      baseline: mask.baseline * scale,
    };
  };

  const drawNoted = async (beforeEach: () => void) => {
    for (const [key, input] of noted) {
      beforeEach();
      const path = `${folder}/${drawn.size}.jpg`;
      drawn.set(key, {
        path,
        ...(await graphics.draw('textRun', { from: [], to: [path], input })),
      });
    }
    noted.clear();
  };

  return { maskOf, drawNoted, hasGuessed: () => noted.size > 0 };
};

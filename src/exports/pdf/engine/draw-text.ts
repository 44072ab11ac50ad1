import { PDFHexString } from '@cantoo/pdf-lib';
import printFonts from '@/assets/print-fonts.json';
import palette from '@/constants/palette.json';
import { removeDirectionMark, toVisualOrder } from './bidi';
import type { Draft, DraftPage } from './draft';
import { formatColorOperator, op, placeOp, isolateGraphicsState } from './operators';
import type { PdfPage, TextStyle } from './pdf.interface';
import { advanceOf, runsOf } from './typeface';
import { lineHeightOf, type Typesetter } from './typesetter';

const ALIGNMENTS = { left: 0, center: 0.5, right: 1 };

const getTextColor = (style: TextStyle) => style.color ?? palette.light.ink;

export const textDrawer = (
  draft: Draft,
  page: DraftPage,
  typesetter: Typesetter
): PdfPage['text'] => {
  const letters = (text: string, style: TextStyle, x: number) => {
    const font = draft.refer(page, { kind: 'font', key: style.weight ?? 'regular' });
    const setting = op('Tf', style.size) + op('Tc', style.letterSpacing ?? 0);
    return `BT\n${font} ${setting}${op('Tm', 1, 0, 0, -1, x, 0)}${draft.encode(text)} Tj\nET\n`;
  };

  /** The run as a soft-masked image, over invisible text for search and copy. */
  const masked = (text: string, style: TextStyle, x: number) => {
    const mask = typesetter.maskOf(text, style);
    const { path, width, height, baseline } = mask;
    const color = getTextColor(style);
    const name = draft.refer(page, { kind: 'run', key: path + color, mask, color });
    const picture = `${placeOp({ x, y: -baseline, width, height })}${name} Do\n`;

    const plainText = removeDirectionMark(text);
    const natural = [...plainText].reduce(
      (sum, letter) => sum + advanceOf(letter, style.weight),
      0
    );
    const unseen =
      op('Tr', 3) +
      op('Tz', (100 * width) / (natural * style.size)) +
      letters(toVisualOrder(text), { ...style, letterSpacing: 0 }, x);
    const actualText = PDFHexString.fromText(plainText).toString();
    return (
      isolateGraphicsState(picture) +
      isolateGraphicsState(`/Span << /ActualText ${actualText} >> BDC\n${unseen}EMC\n`)
    );
  };

  return (text, style) => {
    const { lines, size } = typesetter.set(text, style);
    const lineHeight = lineHeightOf(style);
    const capHeight = (style.size * printFonts.regular.capHeight) / 1000;

    lines.forEach(({ line, width }, index) => {
      if (!line) return;
      // The device may draw a whole run a little wider than the words that it was wrapped by.
      const squeeze = Math.min(1, size.width / width);
      const spare = (style.width ?? 0) - width * squeeze;
      const left = style.x + spare * ALIGNMENTS[style.align ?? 'left'];
      const baseline = style.y + lineHeight * (index + 0.5) + capHeight / 2;

      let content = op('cm', squeeze, 0, 0, 1, left, baseline);
      content += formatColorOperator('rg', getTextColor(style));
      let x = 0;
      for (const run of runsOf(line)) {
        content += (run.fromDevice ? masked : letters)(run.text, style, x);
        x += typesetter.widthOf(run.text, style);
      }
      page.content.push(isolateGraphicsState(content));
    });
    return size;
  };
};

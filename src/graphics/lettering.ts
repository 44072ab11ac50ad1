import type { SkParagraph } from '@shopify/react-native-skia';
import type { Easel } from './easel';
import type { Weight } from './studio';

export interface Lettering {
  size: number;
  weight: Weight;
  color: string;
  opacity?: number;
  letterSpacing?: number;
  centered?: boolean;
}

const LINE_HEIGHT = 1.3;
/** Wider than any one line. */
const UNWRAPPED = 1e6;
// Values of Skia's TextAlign.
const LEFT = 0;
const CENTER = 2;

/** Wraps at `width`, inside a word when it must. Only a Paragraph reaches the system's fonts. */
export const setText = (
  easel: Easel,
  text: string,
  style: Lettering,
  width?: number
): SkParagraph => {
  'worklet';
  const color = easel.skia.Color(style.color);
  color[3] = style.opacity ?? 1;
  const builder = easel.skia.ParagraphBuilder.Make(
    { textAlign: style.centered ? CENTER : LEFT, disableHinting: true },
    easel.fonts
  );
  // Despite its type, the native builder has no dispose().
  if (typeof builder.dispose === 'function') easel.keep(builder);
  builder.pushStyle({
    color,
    fontFamilies: [style.weight as string].concat(easel.extraFamilies),
    fontSize: style.size,
    fontStyle: { weight: { regular: 400, semibold: 600, bold: 700 }[style.weight] },
    letterSpacing: style.letterSpacing ?? 0,
    heightMultiplier: LINE_HEIGHT,
    halfLeading: true,
  });
  // The trimmed Inter has whole accented letters, but no separate accents and no tab.
  builder.addText(text.normalize('NFC').replace(/[\t\n\r]+/g, ' '));
  const paragraph = easel.keep(builder.build());
  paragraph.layout(width ?? UNWRAPPED);
  return paragraph;
};

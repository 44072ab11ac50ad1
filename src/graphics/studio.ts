import type { Skia, SkData, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import printFonts from '@/assets/print-fonts.json';

export type Weight = keyof typeof printFonts;

/** Skia with the fonts loaded: made once, and handed to every drawing. */
export interface Studio {
  skia: typeof Skia;
  fonts: SkTypefaceFontProvider;
  /** Tried for a letter that Inter lacks, before the system's fonts. */
  extraFamilies: string[];
}

export const createStudio = (
  skia: typeof Skia,
  extraFonts: Record<string, SkData> = {}
): Studio => {
  const fonts = skia.TypefaceFontProvider.Make();
  const register = (family: string, file: SkData) => {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(file);
    if (!typeface) throw new Error(`The ${family} font could not be loaded.`);
    fonts.registerFont(typeface, family);
  };
  for (const [weight, { base64 }] of Object.entries(printFonts)) {
    register(weight, skia.Data.fromBase64(base64));
  }
  for (const [family, file] of Object.entries(extraFonts)) register(family, file);
  return { skia, fonts, extraFamilies: Object.keys(extraFonts) };
};

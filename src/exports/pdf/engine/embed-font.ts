import { decodeFromBase64, PDFHexString, PDFString, type PDFContext } from '@cantoo/pdf-lib';
import printFonts from '@/assets/print-fonts.json';
import type { Weight } from '@/graphics';
import type { ObjectWriter } from './object-writer';
import { advanceOf } from './typeface';

/** The most that one block of a CMap may hold. */
const BLOCK = 100;
/** The flag for a font with letters beyond basic Latin. */
const SYMBOLIC = 4;

/** Packed once for the life of the app. */
const packedFiles: Partial<Record<Weight, { packed: Uint8Array; length: number }>> = {};

const pack = (context: PDFContext, weight: Weight) => {
  const file = decodeFromBase64(printFonts[weight].base64);
  return { packed: context.flateStream(file).getContents(), length: file.length };
};

/** What turns the numbers back into letters when text is searched or copied. */
const unicodeMap = (codes: Map<string, string>) => {
  const utf16 = (letter: string) => PDFHexString.fromText(letter).asString().slice('FEFF'.length);
  const entries = [...codes].map(([letter, code]) => `<${code}> <${utf16(letter)}>`);
  const blocks: string[] = [];
  for (let start = 0; start < entries.length; start += BLOCK) {
    const block = entries.slice(start, start + BLOCK);
    blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
};

/** Embeds the whole trimmed font, with a glyph and a width for each letter in `codes`. */
export const embedFont = (writer: ObjectWriter, weight: Weight, codes: Map<string, string>) => {
  const { context, add } = writer;
  const font = printFonts[weight];
  const { packed, length } = (packedFiles[weight] ??= pack(context, weight));
  const letters = [...codes.keys()];
  // The font's first letter is the space, which stands for each letter that it lacks.
  const glyphs = letters.map(letter => font.glyphs[Math.max(0, font.letters.indexOf(letter))] ?? 0);
  const glyphMap = Uint8Array.from([0, ...glyphs].flatMap(glyph => [glyph >> 8, glyph & 0xff]));

  const descriptor = context.obj({
    Type: 'FontDescriptor',
    FontName: font.name,
    Flags: SYMBOLIC,
    FontBBox: font.box,
    ItalicAngle: 0,
    Ascent: font.ascent,
    Descent: font.descent,
    CapHeight: font.capHeight,
    StemV: 0,
    FontFile2: add(context.stream(packed, { Filter: 'FlateDecode', Length1: length })),
  });
  const glyphSource = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: font.name,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Identity'),
      Supplement: 0,
    },
    FontDescriptor: add(descriptor),
    CIDToGIDMap: add(context.stream(glyphMap)),
    W: [1, letters.map(letter => Math.round(advanceOf(letter, weight) * 1000))],
  });
  return add(
    context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: font.name,
      Encoding: 'Identity-H',
      DescendantFonts: [add(glyphSource)],
      ToUnicode: add(context.flateStream(unicodeMap(codes))),
    })
  );
};

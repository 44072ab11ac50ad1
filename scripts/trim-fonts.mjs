// Makes src/assets/print-fonts.json: Inter cut down to what the band, the pairs and the PDFs print.
// The metrics are read here so that a phone never has to parse a font in JavaScript.
import { readFile, writeFile } from 'node:fs/promises';
import fontkit from '@pdf-lib/fontkit';
import subsetFont from 'subset-font';

const ASSETS = new URL('../src/assets/', import.meta.url);
const WEIGHTS = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' };

// No combining marks: without the layout tables they would land in the wrong place.
const RANGES = [
  [0x20, 0x7e], // ASCII
  [0xa0, 0x24f], // Latin-1, Latin Extended-A and B
  [0x259, 0x259], // Schwa
  [0x2bb, 0x2bc], // Okina and the letter apostrophe
  [0x384, 0x3ce], // Greek
  [0x400, 0x45f], // Cyrillic
  [0x490, 0x4e9], // Cyrillic of Ukraine and Central Asia
  [0x1e80, 0x1e85], // Welsh
  [0x1e9e, 0x1ef9], // Capital sharp s and Vietnamese
  [0x2010, 0x2026], // Dashes, quotes, bullet and ellipsis
];
const SIGNS = '‰′″‹›€₩₫₱₴₹₽№™⅓⅔⅛⅜⅝⅞←↑→↓−≈≠≤≥✓';

const span = ([first, last]) => Array.from({ length: last - first + 1 }, (_, i) => first + i);
const wanted = String.fromCodePoint(...RANGES.flatMap(span)) + SIGNS;

const trim = async name => {
  const file = await subsetFont(await readFile(new URL(`fonts/${name}.ttf`, ASSETS)), wanted, {
    dropTables: ['GSUB', 'GPOS', 'GDEF'],
    noHinting: true,
    noLayoutClosure: true,
    notdefOutline: true,
  });
  const font = fontkit.create(file);
  const thousandths = units => Math.round((units * 1000) / font.unitsPerEm);
  const letters = [...wanted].filter(letter => font.hasGlyphForCodePoint(letter.codePointAt(0)));
  const glyphs = letters.map(letter => font.glyphForCodePoint(letter.codePointAt(0)));
  const { minX, minY, maxX, maxY } = font.bbox;
  return {
    name,
    ascent: thousandths(font.ascent),
    descent: thousandths(font.descent),
    capHeight: thousandths(font.capHeight),
    box: [minX, minY, maxX, maxY].map(thousandths),
    letters: letters.join(''),
    glyphs: glyphs.map(glyph => glyph.id),
    widths: glyphs.map(glyph => thousandths(glyph.advanceWidth)),
    base64: file.toString('base64'),
  };
};

const fonts = {};
for (const [weight, name] of Object.entries(WEIGHTS)) fonts[weight] = await trim(name);
await writeFile(new URL('print-fonts.json', ASSETS), `${JSON.stringify(fonts)}\n`);

// Draws both platforms' launcher icons and launch screens from the mark and the palette.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Asfound/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** The side of the mark's own square. A wider frame leaves more room around the glyph. */
const MARK = 96;
/** Android masks a third of an adaptive or launch icon away; this keeps the glyph well inside. */
const MASKED = 144;
const LAUNCH_DP = 288;

const { fixed } = JSON.parse(await readFile('src/constants/palette.json', 'utf8'));
const mark = await readFile('src/assets/mark.svg', 'utf8');
const [, tile, glyph] = /<svg[^>]*>\s*(<rect[^>]*\/>)(.*)<\/svg>/s.exec(mark) ?? [];
if (!glyph) throw new Error('mark.svg must be one background <rect> followed by the glyph.');

const draw = (body, frame, pixels) => {
  const corner = (MARK - frame) / 2;
  const box = `width="${pixels}" height="${pixels}" viewBox="${corner} ${corner} ${frame} ${frame}"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${box}>${body}</svg>`));
};

/** The glyph in white alone, with its navy parts cut out, for the system to tint. */
const stencil = (() => {
  const isNavy = color => color.toUpperCase() === fixed.header;
  const mask = glyph.replace(/#[0-9a-f]{3,6}/gi, color => (isNavy(color) ? '#000' : '#fff'));
  return `<mask id="m">${mask}</mask><rect width="${MARK}" height="${MARK}" fill="#fff" mask="url(#m)"/>`;
})();

const save = async (path, content) => {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
};
const savePng = async (path, image) =>
  save(path, await image.png({ compressionLevel: 9 }).toBuffer());
const saveCatalog = (folder, contents) =>
  save(
    `${IOS}/${folder}/Contents.json`,
    `${JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2)}\n`
  );
const saveImageSet = async (folder, entries) => {
  for (const [image, { filename }] of entries) await savePng(`${IOS}/${folder}/${filename}`, image);
  await saveCatalog(folder, { images: entries.map(([, entry]) => entry) });
};

for (const [density, scale] of Object.entries(DENSITIES)) {
  const icon = `${ANDROID}/mipmap-${density}/ic_launcher`;
  await savePng(`${icon}.png`, draw(tile + glyph, 104, 48 * scale));
  await savePng(`${icon}_foreground.png`, draw(glyph, MASKED, 108 * scale));
  await savePng(`${icon}_monochrome.png`, draw(stencil, MASKED, 108 * scale));
  await savePng(
    `${ANDROID}/drawable-${density}/launch_mark.png`,
    draw(glyph, MASKED, LAUNCH_DP * scale)
  );
}
await save(
  `${ANDROID}/values/colors.xml`,
  `<!-- Written by "npm run icons". -->
<resources>
    <color name="navy">${fixed.header}</color>
    <color name="accent">${fixed.accent}</color>
</resources>
`
);

// The stores round the corners themselves, and the App Store refuses transparency.
const square = (body, pixels, background) => draw(body, MARK, pixels).flatten({ background });
await savePng('android/play-store-icon.png', square(glyph, 512, fixed.header).ensureAlpha());

const appIcon = (filename, appearance) => ({
  filename,
  idiom: 'universal',
  platform: 'ios',
  size: '1024x1024',
  appearances: appearance && [{ appearance: 'luminosity', value: appearance }],
});
await saveImageSet('AppIcon.appiconset', [
  [square(glyph, 1024, fixed.header), appIcon('icon.png')],
  [draw(glyph, MARK, 1024), appIcon('icon-dark.png', 'dark')],
  [square(stencil, 1024, fixed.black), appIcon('icon-tinted.png', 'tinted')],
]);
await saveImageSet(
  'LaunchMark.imageset',
  [2, 3].map(scale => [
    draw(glyph, MASKED, LAUNCH_DP * scale),
    { filename: `mark@${scale}x.png`, idiom: 'universal', scale: `${scale}x` },
  ])
);

const [red, green, blue] = fixed.header.match(/\w\w/g).map(hex => `0x${hex}`);
const components = { red, green, blue, alpha: '1.000' };
await saveCatalog('Navy.colorset', {
  colors: [{ idiom: 'universal', color: { 'color-space': 'srgb', components } }],
});

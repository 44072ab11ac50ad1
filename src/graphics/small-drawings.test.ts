import { decodePDFRawStream, PDFContext } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { drawFiles } from '../../test/support/drawing';
import { makeJpeg } from '../../test/support/jpeg';
import { isDark, isLight, readPixels } from '../../test/support/pixels';

describe('shrink', () => {
  test('a transparent logo lands on white, and is not enlarged', async () => {
    const create = { width: 90, height: 60, channels: 4, background: 'transparent' };
    const logo = await sharp({ create }).png().toBuffer();
    const { result, written } = await drawFiles('shrink', { longEdge: 400 }, logo);
    expect(result).toEqual({ width: 90, height: 60 });
    expect((await sharp(written[0]).metadata()).format).toBe('jpeg');
    expect((await readPixels(written[0])).at(45, 30)).toEqual([255, 255, 255]);
  });

  test('a crop leaves no trace of what lay below it', async () => {
    const crop = { width: 800, height: 603 };
    const banded = await sharp(await makeJpeg(crop))
      .extend({ bottom: 77 })
      .toBuffer();
    const { result, written } = await drawFiles('shrink', { longEdge: 100, crop }, banded);
    expect(result).toEqual({ width: 100, height: 75 });
    expect((await readPixels(written[0])).at(50, 74)[0]).toBeCloseTo(128, -1);
  });
});

describe('ink', () => {
  test('strokes and dots are dark on white, in a PNG', async () => {
    const strokes = [
      [10, 20, 50, 20, 90, 20],
      [50, 40],
    ];
    const { result, written } = await drawFiles('ink', { width: 100, height: 50, strokes });
    const pixels = await readPixels(written[0]);
    expect((await sharp(written[0]).metadata()).format).toBe('png');
    expect(result).toEqual({ width: 200, height: 100 });
    expect([pixels.at(100, 40), pixels.at(100, 80)].map(isDark)).toEqual([true, true]);
    expect(pixels.at(100, 60)).toEqual([255, 255, 255]);
  });

  test('no strokes give a white sheet', async () => {
    const { written } = await drawFiles('ink', { width: 10, height: 10, strokes: [] });
    expect((await readPixels(written[0])).find(isLight).count).toBe(400);
  });
});

describe('textRun', () => {
  const run = async text => {
    const { result, written } = await drawFiles('textRun', { text, fontSize: 80, bold: false });
    const stream = PDFContext.create().stream(written[0], { Filter: 'RunLengthDecode' });
    const mask = sharp(decodePDFRawStream(stream).decode(), { raw: { ...result, channels: 1 } });
    return { ...result, letters: (await readPixels(await mask.png().toBuffer())).find(isLight) };
  };

  test('letters stand on the reported baseline', async () => {
    const { baseline, letters } = await run('HEH');
    expect(Math.abs(letters.bottom - baseline)).toBeLessThanOrEqual(1);
  });

  test('a letter that Inter lacks comes from the device’s fonts, not as a box', async () => {
    const [plum, one] = [await run('李'), await run('一')];
    expect(plum.width).toBe(80);
    expect(plum.letters.height).toBeGreaterThan(60);
    expect(one.letters.height).toBeLessThan(15);
  });
});

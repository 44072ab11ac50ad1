import sharp from 'sharp';
import { drawFiles } from '../../test/support/drawing';
import { makeJpeg } from '../../test/support/jpeg';
import { isBlue, isLight, isRed, readPixels } from '../../test/support/pixels';

const before = { width: 800, height: 600 };
const after = { width: 600, height: 800 };

/** A disc in the middle, over a band in a color that nothing else has. */
const handover = async (size, color) =>
  sharp(await makeJpeg({ ...size, marks: [{ x: 0.5, y: 0.5, radius: 0.15, color }] }))
    .extend({ bottom: 90, background: 'magenta' })
    .keepExif()
    .toBuffer();
const isBand = ([r, g, b]) => r > g + 60 && b > g + 60;

const pair = async options => {
  const input = { layout: 'side', ratio: '1:1', businessName: 'Clearline', watermark: null };
  const { result, written } = await drawFiles(
    'pair',
    { ...input, ...options, before, after },
    await handover(before, 'red'),
    await handover(after, 'blue')
  );
  return { result, jpeg: written[0], pixels: await readPixels(written[0]) };
};

test.each([
  ['side', '1:1', 1440],
  ['side', '4:5', 1800],
  ['stacked', '1:1', 1440],
  ['stacked', '4:5', 1800],
])('%s at %s keeps circles round, and shows no band and no EXIF', async (layout, ratio, height) => {
  const { result, jpeg, pixels } = await pair({ layout, ratio });
  expect(result).toEqual({ width: 1440, height });
  expect(pixels).toMatchObject(result);

  const [first, second] = [pixels.find(isRed), pixels.find(isBlue)];
  for (const disc of [first, second]) {
    expect(disc.width).toBeGreaterThan(200);
    expect(Math.abs(disc.width - disc.height)).toBeLessThanOrEqual(3);
  }
  const [along, across] = layout === 'side' ? ['x', 'y'] : ['y', 'x'];
  expect(second.middle[along] - first.middle[along]).toBeGreaterThan(600);
  expect(second.middle[across]).toBeCloseTo(first.middle[across], -1);

  expect(pixels.find(isBand).count).toBe(0);
  expect((await sharp(jpeg).metadata()).exif).toBeUndefined();
});

test('the longest name wraps inside the margins', async () => {
  const { pixels } = await pair({ businessName: 'W'.repeat(160) });
  const name = pixels.find(isLight, { x: 0, y: 720, width: 1440, height: 720 });
  expect(name.height).toBeGreaterThan(150);
  expect(Math.min(name.left, 1440 - name.right, 1440 - name.bottom)).toBeGreaterThan(30);
});

test('the watermark crosses both pictures, and only when asked for', async () => {
  const [plain, marked] = [await pair({}), await pair({ watermark: 'Preview' })];
  for (const x of [0, 720]) {
    const middle = { x, y: 400, width: 720, height: 500 };
    expect(plain.pixels.find(isLight, middle).count).toBe(0);
    expect(marked.pixels.find(isLight, middle).count).toBeGreaterThan(10_000);
  }
});

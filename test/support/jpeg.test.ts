import exifr from 'exifr';
import sharp from 'sharp';
import { makeJpeg } from './jpeg';

test.each([1, 2, 3, 4, 5, 6, 7, 8])('orientation %i shows its mark upright', async orientation => {
  const marks = [{ x: 0.25, y: 0.1, color: 'red' }];
  const jpeg = await makeJpeg({ width: 400, height: 300, orientation, marks });
  const { data, info } = await sharp(jpeg).autoOrient().raw().toBuffer({ resolveWithObject: true });
  const [red, green] = data.subarray((30 * 400 + 100) * 3);

  expect([info.width, info.height]).toEqual([400, 300]);
  expect(red - green).toBeGreaterThan(200);
  expect((await sharp(jpeg).metadata()).orientation).toBe(orientation);
  expect((await exifr.gps(jpeg)).longitude).toBeCloseTo(-80.84313, 4);
});

test('a noisy picture weighs what a photo does, whole and reduced', async () => {
  const jpeg = await makeJpeg({ width: 4000, height: 3000, noisy: true });
  const copy = await sharp(jpeg).resize(1600).jpeg({ quality: 80 }).toBuffer();

  expect(jpeg.length / 1e6).toBeCloseTo(4, 0);
  expect(copy.length / 1e5).toBeCloseTo(3, 0);
});

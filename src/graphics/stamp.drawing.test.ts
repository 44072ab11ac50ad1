import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { createTestServices } from '../../test/stand-ins';
import { drawFiles } from '../../test/support/drawing';
import { makeJpeg } from '../../test/support/jpeg';
import { isLight, isRed, readPixels } from '../../test/support/pixels';
import { stampFile } from './stamp-file';

const FIELDS = 'Front · Before · 04/14/2027 09:12:44 · 35.22710,-80.84313 ±13 ft · 90°';
const OPTIONS = {
  originalPath: 'original',
  handoverPath: 'handover',
  thumbnailPath: 'thumbnail',
  thumbnailEdge: 320,
};
const MARK = { x: 0.25, y: 0.1, color: 'red' };

const stamp = async (original, name = 'Clearline') => {
  const services = createTestServices();
  await services.files.appendBytes(OPTIONS.originalPath, original);
  const result = await stampFile(services, { ...OPTIONS, bandText: `${FIELDS} · ${name}` });
  const written = [OPTIONS.handoverPath, OPTIONS.thumbnailPath].map(path =>
    readFileSync(join(services.root, path))
  );
  const [handover, thumbnail] = await Promise.all(written.map(readPixels));
  const band = { x: 0, y: result.height, width: result.width, height: result.bandHeight };
  return { services, result, written, handover, thumbnail, letters: handover.find(isLight, band) };
};

const expectMark = (pixels, { width, height }) => {
  const { middle } = pixels.find(isRed);
  expect(middle.x / width).toBeCloseTo(MARK.x, 2);
  expect(middle.y / height).toBeCloseTo(MARK.y, 2);
};

test.each([1, 2, 3, 4, 5, 6, 7, 8])('EXIF orientation %i comes out upright', async orientation => {
  const size = { width: 800, height: 600 };
  const stamped = await stamp(await makeJpeg({ ...size, orientation, marks: [MARK] }));
  expect(stamped.result).toMatchObject(size);
  expectMark(stamped.handover, size);
  expectMark(stamped.thumbnail, stamped.thumbnail);
  expect((await sharp(stamped.written[0]).metadata()).exif).toBeUndefined();
});

test('a little-endian EXIF orientation is applied once', async () => {
  const stored = await makeJpeg({
    width: 800,
    height: 600,
    marks: [{ x: 0.1, y: 0.75, color: 'red' }],
  });
  const withoutExif = await sharp(stored).toBuffer();
  const original = await sharp(withoutExif).withMetadata({ orientation: 6 }).toBuffer();
  expect(original.includes('Exif\0\0II')).toBe(true);

  const { handover, result } = await stamp(original);
  expect(result).toMatchObject({ width: 600, height: 800 });
  expectMark(handover, result);
});

test('stamping does not modify a rotated original', async () => {
  const original = await makeJpeg({ orientation: 6 });
  const { services } = await stamp(original);
  expect(readFileSync(join(services.root, OPTIONS.originalPath)).equals(original)).toBe(true);
});

test('the temporary copy of a rotated original is removed', async () => {
  const { services } = await stamp(await makeJpeg({ orientation: 6 }));
  const fileNames = (await services.files.list('')).map(entry => entry.name);
  expect(fileNames.sort()).toEqual(['handover', 'original', 'thumbnail']);
});

test('12 MP stored on its side becomes 1600 wide, with the band below the picture', async () => {
  const { result, handover, thumbnail } = await stamp(
    await makeJpeg({ width: 4000, height: 3000, orientation: 6, marks: [MARK], trailer: true })
  );
  expect(result).toMatchObject({ width: 1600, height: 1200 });
  expect(handover).toMatchObject({ width: 1600, height: 1200 + result.bandHeight });
  expectMark(handover, result);
  expect(handover.at(800, 1199)[0]).toBeCloseTo(128, -1);
  [0x0b, 0x12, 0x20].forEach((level, channel) =>
    expect(handover.at(5, 1205)[channel]).toBeCloseTo(level, -1)
  );
  expect(thumbnail).toMatchObject({ width: 320, height: 240 });
  expect(thumbnail.at(160, 239)[0]).toBeCloseTo(128, -1);
});

test('a small progressive picture is not enlarged', async () => {
  const size = { width: 481, height: 641 };
  const baseline = await makeJpeg({ ...size, marks: [MARK] });
  const stamped = await stamp(await sharp(baseline).jpeg({ progressive: true }).toBuffer());
  expect(stamped.result).toMatchObject(size);
  expectMark(stamped.handover, size);
});

test.each([
  ['120 accented characters', 'Nguyễn Erdős Šíp Éta', 6],
  ['160 characters with no space', 'W'.repeat(20), 8],
])('the band grows to hold a name of %s', async (_, part, repeats) => {
  const original = await makeJpeg({ width: 1200, height: 900 });
  const [none, short, long] = await Promise.all(
    ['', part, part.repeat(repeats)].map(name => stamp(original, name))
  );
  const inkOf = ({ letters }) => letters.count - none.letters.count;
  expect(inkOf(long) / inkOf(short) / repeats).toBeCloseTo(1, 1);
  expect(long.result.bandHeight).toBeGreaterThan(short.result.bandHeight);
  expect(long.letters.right).toBeLessThan(1200 - 15);
  expect(long.letters.bottom).toBeLessThan(long.handover.height - 10);
});

test('accents typed as separate marks print like whole letters', async () => {
  const original = await makeJpeg();
  const whole = await stamp(original, 'Nguyễn');
  const separate = await stamp(original, 'Nguyễn'.normalize('NFD'));
  expect(Buffer.compare(whole.written[0], separate.written[0])).toBe(0);
});

test('a tiny picture keeps all of its band', async () => {
  const roomy = await stamp(await makeJpeg({ width: 300, height: 200 }));
  const tiny = await stamp(await makeJpeg({ width: 64, height: 48 }));
  expect(tiny.result).toMatchObject({ width: 64, height: 48 });
  expect(tiny.letters.count / roomy.letters.count).toBeGreaterThan(0.85);
  expect((await stamp(await makeJpeg({ width: 1, height: 1 }))).result.width).toBe(1);
});

test('lines too fine for the copy blend evenly instead of shimmering', async () => {
  const [width, height] = [4000, 600];
  const siding = Buffer.alloc(width * height);
  for (let y = 0; y < height; y += 2) siding.fill(255, y * width, (y + 1) * width);
  const { handover } = await stamp(
    await sharp(siding, { raw: { width, height, channels: 1 } })
      .jpeg({ quality: 95 })
      .toBuffer()
  );
  const column = Array.from({ length: 240 }, (_, y) => handover.at(800, y)[0]);
  expect(Math.max(...column) - Math.min(...column)).toBeLessThan(12);
});

test.each([
  ['text', Buffer.from('not a picture')],
  ['nothing', Buffer.alloc(0)],
])('a file of %s is refused in plain words', async (_, bytes) => {
  const input = { bandText: FIELDS, thumbnailEdge: 320 };
  await expect(drawFiles('stamp', input, bytes)).rejects.toThrow('The picture could not be read.');
});

import fc from 'fast-check';
import piexif from 'piexifjs';
import sharp from 'sharp';
import { Refusal } from '@/helpers/errors.helper';
import { createTestServices } from '../../../test/stand-ins';
import { makeJpeg } from '../../../test/support/jpeg';
import { inspectJpeg } from './jpeg.helper';

const { files } = createTestServices();

const inspect = async bytes => {
  await files.remove('shot.jpg');
  await files.appendBytes('shot.jpg', bytes);
  return inspectJpeg(files, 'shot.jpg');
};

const plain = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'gray' } });

const withExifThumbnail = async () => {
  const thumbnail = (await plain(16, 12).jpeg().toBuffer()).toString('binary');
  const exif = piexif.dump({ '0th': {}, '1st': { [piexif.ImageIFD.Orientation]: 6 }, thumbnail });
  const jpeg = await plain(64, 48).jpeg().toBuffer();
  return Buffer.from(piexif.insert(exif, jpeg.toString('binary')), 'binary');
};

test.each([1, 2, 3, 4, 5, 6, 7, 8])('orientation %d, in both byte orders', async orientation => {
  const bigEndian = await makeJpeg({ orientation });
  const littleEndian = await plain(400, 300).withMetadata({ orientation }).jpeg().toBuffer();
  expect([bigEndian.includes('Exif\0\0MM'), littleEndian.includes('Exif\0\0II')]).toEqual([
    true,
    true,
  ]);

  for (const jpeg of [bigEndian, littleEndian]) {
    const { autoOrient } = await sharp(jpeg).metadata();
    expect(await inspect(jpeg)).toEqual({ ...autoOrient, bytes: jpeg.length });
  }
});

test('a progressive JPEG is accepted', async () => {
  const jpeg = await plain(320, 240).jpeg({ progressive: true }).toBuffer();
  expect(await inspect(jpeg)).toMatchObject({ width: 320, height: 240 });
});

test('a file cut at any byte is refused, although its EXIF thumbnail has an end marker', async () => {
  const jpeg = await withExifThumbnail();
  expect(jpeg.indexOf(Buffer.of(0xff, 0xd9))).toBeLessThan(jpeg.length - 2);
  expect(await inspect(jpeg)).toMatchObject({ width: 64, height: 48 });

  for (let length = 1; length < jpeg.length; length++) {
    await expect(inspect(jpeg.subarray(0, length))).rejects.toThrow('incomplete');
  }
});

test('a file whose second half was never written is refused', async () => {
  const jpeg = await makeJpeg({ noisy: true });
  await expect(inspect(jpeg.fill(0, jpeg.length >> 1))).rejects.toThrow('incomplete');
});

test.each([
  ['a maker’s notes', true],
  ['padding', Buffer.alloc(4095)],
  ['a long block', Buffer.alloc(600_000, 'depth map')],
])('%s after the end marker is accepted', async (_, trailer) => {
  expect(await inspect(await makeJpeg({ trailer }))).toMatchObject({ width: 400, height: 300 });
});

test('only the head and the tail of a large photo are read', async () => {
  const jpeg = await makeJpeg({ width: 2000, height: 1500, noisy: true, trailer: true });
  const readBytes = jest.spyOn(files, 'readBytes');
  await inspect(jpeg);
  const read = readBytes.mock.calls.reduce((sum, [, , length]) => sum + length, 0);
  expect(read).toBeLessThan(jpeg.length / 50);
});

test('a damaged header gives a size or a refusal, and never another kind of error', async () => {
  const jpeg = await makeJpeg({ width: 64, height: 48, orientation: 6 });
  const damage = fc.array(fc.tuple(fc.nat(jpeg.length - 1), fc.nat(255)), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(damage, async changes => {
      const damaged = Buffer.from(jpeg);
      for (const [at, value] of changes) damaged[at] = value;
      const outcome = await inspect(damaged).catch(error => error);
      expect(outcome instanceof Refusal || outcome.width > 0).toBe(true);
    }),
    { seed: 6, numRuns: 300 }
  );
});

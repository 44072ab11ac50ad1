import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { addJob } from '../../../test/support/app';
import { corruptFile, exportFile, exportJob, setUpExportJob } from '../../../test/support/exports';
import { addAfterPhoto, addPhoto } from '../../../test/support/photos';
import { renderPair } from '@/jobs';
import { changeSettings } from '@/profile';

const setUpPairs = async () => {
  const fixture = await setUpExportJob();
  await addAfterPhoto(fixture.app, fixture.job, fixture.back);
  await addAfterPhoto(fixture.app, fixture.job, fixture.front);
  return fixture;
};

const corruptPhoto = (fixture, photo) => {
  corruptFile(fixture, photo.originalPath);
  corruptFile(fixture, photo.stamp.path);
};

test('writes one image per pair, in walk-around order', async () => {
  const { files } = await exportJob(await setUpPairs(), ['pairImages']);
  expect(files.map(file => file.name)).toEqual([
    'before-after_2027-04-14_091244_01-Front.jpg',
    'before-after_2027-04-14_091244_02-Back.jpg',
  ]);
});

test('exports the bytes of the preview, in the selected layout and ratio', async () => {
  const fixture = await setUpPairs();
  const { workspace, services } = fixture.app;
  await changeSettings(workspace, { pairLayout: 'stacked', pairRatio: '4:5' });
  const previewPath = await renderPair(workspace, {
    jobId: fixture.job.id,
    beforeId: fixture.front.id,
  });
  const { content } = await exportFile(fixture, 'pairImages');
  expect(content.equals(readFileSync(join(services.root, previewPath)))).toBe(true);
  expect(await sharp(content).metadata()).toMatchObject({ width: 1440, height: 1800 });
});

test('has no EXIF, XMP or IPTC metadata', async () => {
  const { content } = await exportFile(await setUpPairs(), 'pairImages');
  const { exif, xmp, iptc } = await sharp(content).metadata();
  expect([exif, xmp, iptc]).toEqual([undefined, undefined, undefined]);
});

test('the pixels do not depend on the customer, site or coordinates', async () => {
  const fixture = await setUpPairs();
  const { app } = fixture;
  app.services.clock.advance(3600e3);
  const job = await addJob(app, { customerName: 'Birch residence', site: '77 Birch Lane' });
  const fix = { lat: -33.86785, lon: 151.20732 };
  await addAfterPhoto(app, job, await addPhoto(app, job, { fix }), { fix });

  const decodePair = async source =>
    sharp((await exportFile(source, 'pairImages')).content)
      .raw()
      .toBuffer();
  const [first, second] = [await decodePair(fixture), await decodePair({ app, job })];
  const JPEG_TOLERANCE = 16;
  const { abs } = Math;
  expect(first.findIndex((value, index) => abs(value - second[index]) > JPEG_TOLERANCE)).toBe(-1);
});

test('skips a pair that has no intact source file, with a warning', async () => {
  const fixture = await setUpPairs();
  corruptPhoto(fixture, fixture.front);
  const { files, warnings } = await exportJob(fixture, ['pairImages']);
  expect(files.map(file => file.title)).toEqual(['Back overview pair']);
  expect(warnings).toContain('Front overview: no paired image could be made.');
});

test('rejects when no pair can be rendered', async () => {
  const fixture = await setUpPairs();
  corruptPhoto(fixture, fixture.front);
  corruptPhoto(fixture, fixture.back);
  await expect(exportJob(fixture, ['pairImages'])).rejects.toThrow('missing or has been altered');
});

import { createHash } from 'node:crypto';
import { readFileSync, renameSync } from 'node:fs';
import sharp from 'sharp';
import { LIMITS } from '@/constants/limits';
import { newId } from '@/helpers/id.helper';
import { changeSettings } from '@/profile';
import { profileDocument } from '@/profile/api/profile.api';
import { addJob, launchApp, PROFILE, relaunch, setUpApp } from '../../../test/support/app';
import { makeJpeg } from '../../../test/support/jpeg';
import { addPhoto, onDisk, photoFiles } from '../../../test/support/photos';
import { isDark, isRed, readPixels } from '../../../test/support/pixels';
import { bandText, finishStamps, readJob, takePhoto, updateJob } from '..';
import { compassOf } from '../store/compass.store';

const sha256 = bytes => createHash('sha256').update(bytes).digest('hex');

let app, job;
beforeEach(async () => {
  app = await setUpApp();
  job = await addJob(app);
});

const read = path => readFileSync(onDisk(app, job, path));

const expectWhole = photo => {
  expect(sha256(read(photo.originalPath))).toBe(photo.sha256);
  expect(String(read(`${photo.originalPath}.sha256`))).toBe(
    `${photo.sha256}  ${photo.originalPath.replace('originals/', '')}\n`
  );
  expect(sha256(read(photo.stamp.path))).toBe(photo.stamp.sha256);
};

test('a shot keeps three files, and its stop is done', async () => {
  const jpeg = await makeJpeg({ trailer: true });
  const photo = await addPhoto(app, job, { stop: 'gutters', jpeg });

  const name = `gutters-before-${photo.id.slice(0, 8)}.jpg`;
  expect(photoFiles(app, job)).toEqual([
    `originals/${name}`,
    `originals/${name}.sha256`,
    `stamped/${name}`,
  ]);
  expect(photo.sha256).toBe(sha256(jpeg));
  expectWhole(photo);
  expect(bandText(job, photo)).toBe(
    'Gutters · Before · 04/14/2027 09:12:44 · 35.22709,-80.84313 ±13 ft · 90° · Clearline Exterior Cleaning'
  );
  expect((await readJob(app.workspace, job.id)).stops.at(-1).state).toBe('done');
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  '12 MP in orientation %d gives an upright copy, and the original byte for byte',
  async orientation => {
    const marks = [{ x: 0.25, y: 0.1, color: 'red' }];
    const jpeg = await makeJpeg({ width: 4000, height: 3000, orientation, marks });
    const photo = await addPhoto(app, job, { jpeg });

    expect(read(photo.originalPath).equals(jpeg)).toBe(true);
    expect(photo).toMatchObject({
      width: 4000,
      height: 3000,
      stamp: { width: 1600, height: 1200 },
    });
    const copy = await readPixels(read(photo.stamp.path));
    expect(copy.height).toBe(1200 + photo.stamp.bandHeight);
    expect([isRed(copy.at(400, 120)), isDark(copy.at(4, 1204))]).toEqual([true, true]);
  }
);

test('the band tells of the press, however long the camera takes', async () => {
  const { workspace, services } = app;
  const release = compassOf(workspace).watch();
  services.compass.emit(100);
  services.location.setPermission('denied');
  const capture = async path => {
    services.clock.advance(3000);
    services.compass.emit(250);
    await changeSettings(workspace, { dateOrder: 'YMD' });
    await profileDocument(workspace).update(() => ({ ...PROFILE, name: 'Renamed' }));
    await services.camera.captureOf(await makeJpeg())(path);
  };
  const shot = { phase: 'before', stopId: job.stops[0].id } as const;
  const photo = await takePhoto(workspace, { jobId: job.id, shot, zoom: 2, capture });
  release();

  expect(photo.zoom).toBe(2);
  expect(bandText(job, photo)).toBe(
    'Front · Before · 04/14/2027 09:12:44 · No GPS fix · 100° · Clearline Exterior Cleaning'
  );
});

test('a shot at 14:00 in July is still at 14:00 in January in Denver', async () => {
  app.services.clock.set('2027-07-14T14:00:00.000-04:00');
  await addPhoto(app, job, { fix: 'searching', bearing: null });

  app = await relaunch(app);
  app.services.clock.set('2028-01-10T08:00:00.000-07:00');
  const draw = jest.spyOn(app.services.graphics, 'draw');
  await finishStamps(app.workspace, job.id);
  expect(draw.mock.calls[0][1].input.bandText).toContain('07/14/2027 14:00:00 · No GPS fix · —°');
});

test('a 120-character business name with accents is all in the band', async () => {
  const short = await addPhoto(app, job);
  const name = 'Nettoyage Extérieur Nguyễn & Erdős, Société à Responsabilité Limitée '
    .repeat(2)
    .slice(0, 120);
  await profileDocument(app.workspace).update(() => ({ ...PROFILE, name }));
  const draw = jest.spyOn(app.services.graphics, 'draw');
  const long = await addPhoto(app, job);

  expect(draw.mock.calls[0][1].input.bandText.endsWith(name)).toBe(true);
  expect(long.stamp.bandHeight).toBeGreaterThan(short.stamp.bandHeight);
});

describe('a failed save records nothing and leaves no file', () => {
  const gray = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: 'gray' } });
  const expectNothing = async () => {
    expect(await readJob(app.workspace, job.id)).toEqual(job);
    expect(photoFiles(app, job)).toEqual([]);
  };

  test.each([
    ['is empty', async () => Buffer.alloc(0)],
    ['is incomplete', async () => (await makeJpeg({ noisy: true })).subarray(0, 20_000)],
    ['is not a JPEG', () => gray(40, 30).png().toBuffer()],
    ['is over the limit of 60 megapixels', () => gray(9000, 6700).jpeg().toBuffer()],
  ])('when the capture %s', async (cause, make) => {
    await expect(addPhoto(app, job, { jpeg: await make() })).rejects.toThrow(cause);
    await expectNothing();
  });

  test.each([-100, 10, 300])('when the disk fills %d bytes past the original', async past => {
    const jpeg = await makeJpeg();
    app.services.faults.fillAfter(jpeg.length + past);
    await expect(addPhoto(app, job, { jpeg })).rejects.toThrow('No space left');
    await expectNothing();
  });
});

test('past the limit of photos only a retake is taken', async () => {
  const photo = await addPhoto(app, job);
  const copies = Array.from({ length: LIMITS.photosPerJob - 1 }, () => ({ ...photo, id: newId() }));
  await updateJob(app.workspace, job.id, full => ({ ...full, photos: [photo, ...copies] }));

  await expect(addPhoto(app, job)).rejects.toThrow('A job holds 500 pre-wash photos');
  expectWhole(await addPhoto(app, job, { retakeOf: photo.id }));
});

test('dying at any step of the fourth photo leaves three whole, and it whole or absent', async () => {
  const counts = new Set();
  for (let step = 1, died = true; died; step++) {
    job = await addJob(app);
    for (const stop of ['front', 'right', 'back']) await addPhoto(app, job, { stop });

    app.services.faults.dieAt(step);
    const shown = await addPhoto(app, job, { stop: 'left', stamped: false }).catch(() => null);
    await finishStamps(app.workspace, job.id).catch(() => null);
    died = app.services.faults.isDead();

    app = await relaunch(app);
    const { photos, stops } = await finishStamps(app.workspace, job.id);
    expect(photos).toHaveLength(shown ? 4 : 3);
    photos.forEach(expectWhole);
    expect(stops[3].state).toBe(shown ? 'done' : 'missing');
    counts.add(photos.length);
  }
  expect([...counts]).toEqual([3, 4]);
});

test('every photo verifies after the storage root is renamed', async () => {
  await addPhoto(app, job);
  await addPhoto(app, job, { stop: 'back' });
  await app.workspace.close();
  renameSync(app.services.root, `${app.services.root}-moved`);

  app = await launchApp(`${app.services.root}-moved`);
  const { photos } = await readJob(app.workspace, job.id);
  expect(photos).toHaveLength(2);
  photos.forEach(expectWhole);
});

test('the band flags a mocked fix', async () => {
  const photo = await addPhoto(app, job, { fix: { mocked: true } });
  expect(bandText(job, photo)).toContain('±13 ft · simulated location · 90°');
});

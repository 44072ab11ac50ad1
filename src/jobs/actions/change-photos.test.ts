import { addJob, relaunch, setUpApp } from '../../../test/support/app';
import {
  addAfterPhoto,
  addNoticePhoto,
  addPhoto,
  photoFiles,
  shootMissingStops,
} from '../../../test/support/photos';
import { finishStamps, markNoAccess, photosOfStop, placePin, readJob, updateJob } from '..';
import { BUILT_IN_TYPES } from '../constants/damage-types';
import { deletePhoto } from './delete-photo.action';
import { makeOverview } from './make-overview.action';

let app, job;
beforeEach(async () => {
  app = await setUpApp();
  job = await addJob(app);
});

const latest = () => readJob(app.workspace, job.id);
const of = photo => ({ jobId: job.id, photoId: photo.id });
const front = async () => photosOfStop(await latest(), job.stops[0].id);
const pin = photo =>
  placePin(app.workspace, { ...of(photo), typeId: BUILT_IN_TYPES[0].id, x: 0.5, y: 0.5 });
const filesOf = photos =>
  photos.flatMap(one => [one.originalPath, `${one.originalPath}.sha256`, one.stamp.path]).sort();

test('a retake keeps the place, and drops the old photo with its pins', async () => {
  const [overview, closeUp] = [await addPhoto(app, job), await addPhoto(app, job)];
  await pin(overview);
  const kept = await pin(closeUp);

  const retake = await addPhoto(app, job, { retakeOf: overview.id });
  expect(await latest()).toMatchObject({ photos: [retake, closeUp], pins: [kept] });
  expect(photoFiles(app, job)).toEqual(filesOf([retake, closeUp]));
  expect(await app.services.files.list(`cache/jobs/${job.id}`)).toHaveLength(2);
});

describe('a stop with an after shot', () => {
  let overview, closeUp, afterShot;
  beforeEach(async () => {
    [overview, closeUp] = [await addPhoto(app, job), await addPhoto(app, job)];
    afterShot = await addAfterPhoto(app, job, overview);
  });

  test.each([
    ['a close-up', () => ({})],
    ['a retake of the paired photo', () => ({ retakeOf: overview.id })],
    ['a retake of an unpaired photo', () => ({ retakeOf: closeUp.id })],
  ])('rejects %s and keeps its photos', async (_, getOptions) => {
    await expect(addPhoto(app, job, getOptions())).rejects.toThrow('Front has an after shot');
    expect((await latest()).photos).toEqual([overview, closeUp, afterShot]);
    expect(photoFiles(app, job)).toEqual(filesOf([overview, closeUp, afterShot]));
  });

  test('does not block other stops', async () => {
    expect(await addPhoto(app, job, { stop: 'right' })).toMatchObject({ phase: 'before' });
  });

  test('accepts a before photo once the after shot is deleted', async () => {
    await deletePhoto(app.workspace, of(afterShot));
    expect(await addPhoto(app, job)).toMatchObject({ phase: 'before' });
  });

  test('loses the after shot when its before photo is deleted', async () => {
    expect((await deletePhoto(app.workspace, of(overview))).photos).toEqual([closeUp]);
    expect(photoFiles(app, job)).toEqual(filesOf([closeUp]));
  });
});

test('a retake that fails keeps the old photo and its pins', async () => {
  const photo = await addPhoto(app, job);
  await pin(photo);
  const before = await latest();

  await expect(addPhoto(app, job, { retakeOf: photo.id, jpeg: Buffer.alloc(0) })).rejects.toThrow(
    'empty'
  );
  expect(await latest()).toEqual(before);
  expect(photoFiles(app, job)).toEqual(filesOf([photo]));
});

test('dying at any step of a retake leaves one photo, with all its files', async () => {
  let photo = await addPhoto(app, job);
  for (let step = 1, died = true; died; step++) {
    app.services.faults.dieAt(step);
    await addPhoto(app, job, { retakeOf: photo.id }).catch(() => null);
    died = app.services.faults.isDead();

    app = await relaunch(app);
    const { photos } = await finishStamps(app.workspace, job.id);
    expect(photos).toHaveLength(1);
    expect(photoFiles(app, job)).toEqual(expect.arrayContaining(filesOf(photos)));
    [photo] = photos;
  }
});

test('a new after shot or notice replaces the earlier one', async () => {
  const before = await addPhoto(app, job);
  await addAfterPhoto(app, job, before);
  await addNoticePhoto(app, job);
  const [after, notice] = [await addAfterPhoto(app, job, before), await addNoticePhoto(app, job)];

  expect((await latest()).photos).toEqual([before, after, notice]);
  expect(after).toMatchObject({ pairOfId: before.id, stopId: before.stopId });
  expect(notice.originalPath).toMatch(/^originals\/door-notice-\w{8}\.jpg$/);
  expect(photoFiles(app, job)).toEqual(filesOf([before, after, notice]));
});

test('a photo replaces a no-access reason', async () => {
  await markNoAccess(app.workspace, { jobId: job.id, stopId: job.stops[0].id, reason: 'Dog' });
  await addPhoto(app, job);
  expect((await latest()).stops[0]).toMatchObject({ state: 'done', noAccess: null });
});

test('deleting the overview promotes the next photo, and the last makes the stop missing', async () => {
  await shootMissingStops(app, job);
  const closeUp = await addPhoto(app, job);

  await deletePhoto(app.workspace, of((await front())[0]));
  expect([await front(), (await latest()).status]).toEqual([[closeUp], 'walked']);

  const { status, stops, photos } = await deletePhoto(app.workspace, of(closeUp));
  expect([status, stops[0].state]).toEqual(['draft', 'missing']);
  expect(photoFiles(app, job)).toEqual(filesOf(photos));
});

test('a close-up can be made the overview', async () => {
  const photos = [await addPhoto(app, job), await addPhoto(app, job), await addPhoto(app, job)];
  await makeOverview(app.workspace, of(photos[2]));
  expect(await front()).toEqual([photos[2], photos[0], photos[1]]);
});

test('a locked job takes and gives up after shots, and no other change to its photos', async () => {
  await shootMissingStops(app, job);
  const photo = await addPhoto(app, job);
  const lockedAt = app.services.clock.now();
  const locked = await updateJob(app.workspace, job.id, open => ({ ...open, lockedAt }));

  for (const change of [
    () => addPhoto(app, job),
    () => addPhoto(app, job, { retakeOf: photo.id }),
    () => addNoticePhoto(app, job),
    () => deletePhoto(app.workspace, of(photo)),
    () => makeOverview(app.workspace, of(photo)),
  ]) {
    await expect(change()).rejects.toThrow('This job is locked');
  }
  await addAfterPhoto(app, job, photo);
  await deletePhoto(app.workspace, of(await addAfterPhoto(app, job, photo)));
  expect(await latest()).toEqual(locked);
  expect(photoFiles(app, job)).toEqual(filesOf(locked.photos));
});

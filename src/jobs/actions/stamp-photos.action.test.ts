import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { addJob, relaunch, setUpApp } from '../../../test/support/app';
import { makeJpeg } from '../../../test/support/jpeg';
import {
  addPhoto,
  giveFix,
  onDisk,
  photoFiles,
  shootMissingStops,
} from '../../../test/support/photos';
import { bandText, finishStamps, pauseStamping, readJob, settleFixes, updateJob } from '..';
import { eraseJob } from '../api/jobs.api';
import { deletePhoto } from './delete-photo.action';

let app, job;
beforeEach(async () => {
  app = await setUpApp();
  job = await addJob(app);
});

const photosNow = async () => (await readJob(app.workspace, job.id)).photos;
const finished = async () => (await finishStamps(app.workspace, job.id)).photos;

/** The first photo's next save with a stamp, without asking for one. */
const stampedUnasked = () =>
  new Promise(resolve =>
    app.workspace.saved.on(({ data }) => data.photos?.[0]?.stamp && resolve(data.photos[0]))
  );

/** Runs `act` between the next drawing and its save. */
const whileDrawing = act => {
  const { graphics } = app.services;
  const { draw } = graphics;
  return new Promise(resolve =>
    jest.spyOn(graphics, 'draw').mockImplementationOnce(async (...request) => {
      const result = await draw(...request);
      resolve(await act());
      return result;
    })
  );
};

test('the shutter waits for neither the fix nor the stamp, and both follow', async () => {
  const photo = await addPhoto(app, job, { fix: 'searching' });
  expect(photo).toMatchObject({ awaitingFix: true, fix: null, stamp: null });

  const draw = jest.spyOn(app.services.graphics, 'draw');
  app.services.clock.advance(6000);
  app.services.location.emit({ lat: 40, lon: -105 });
  expect(await stampedUnasked()).toMatchObject({ awaitingFix: false, takenAt: photo.takenAt });
  expect(draw.mock.calls[0][1].input.bandText).toContain('09:12:44 · 40.00000,-105.00000');
});

test('with only a fix 20 minutes old, the photo says "No GPS fix" and stores null', async () => {
  giveFix(app, { ageS: 1200 });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  await addPhoto(app, job, { fix: 'searching' });
  jest.advanceTimersByTime(10_000);
  jest.useRealTimers();

  const [photo] = (await settleFixes(app.workspace, job.id)).photos;
  expect(photo).toMatchObject({ awaitingFix: false, fix: null });
  expect(bandText(job, photo)).toContain('No GPS fix');
});

test('a launch resumes the stamps, and gives a photo that was waiting no later fix', async () => {
  await addPhoto(app, job, { fix: 'searching' });
  app = await relaunch(app);
  giveFix(app);
  expect(await stampedUnasked()).toMatchObject({ awaitingFix: false, fix: null });
});

test('a stamp in the queue finishes after the lock', async () => {
  const resume = await pauseStamping(app.workspace);
  await shootMissingStops(app, job, { stamped: false });
  const lockedAt = app.services.clock.now();
  await updateJob(app.workspace, job.id, open => ({ ...open, lockedAt }));
  expect((await photosNow()).filter(photo => photo.stamp)).toEqual([]);

  resume();
  expect((await finished()).filter(photo => photo.stamp)).toHaveLength(6);
});

test('a pause waits for the stamp under way, and holds the rest until every pause ends', async () => {
  const start = await pauseStamping(app.workspace);
  for (const stop of ['front', 'back']) await addPhoto(app, job, { stop, stamped: false });
  const pausing = whileDrawing(() => [pauseStamping(app.workspace), pauseStamping(app.workspace)]);
  start();
  const [first, second] = await Promise.all(await pausing);

  first();
  await addPhoto(app, job, { stop: 'left', stamped: false });
  expect((await photosNow()).map(photo => photo.stamp !== null)).toEqual([true, false, false]);
  expect(app.services.graphics.draw).toHaveBeenCalledTimes(1);

  second();
  await finished();
  expect(app.services.graphics.draw).toHaveBeenCalledTimes(3);
});

test('a full disk is reported, and the stamp is made once there is room', async () => {
  const resume = await pauseStamping(app.workspace);
  await addPhoto(app, job, { stamped: false });
  app.services.faults.fillAfter(500);
  resume();
  await expect(finished()).rejects.toThrow('No space left');
  expect(photoFiles(app, job)).toHaveLength(2);

  app.services.faults.fillAfter(Infinity);
  expect((await finished())[0].stamp).not.toBeNull();
});

test('a missing, altered or unreadable original gets no stamp, and holds up no other', async () => {
  const unreadable = await makeJpeg();
  // Its header is whole, but claims a depth of color that no decoder has.
  unreadable[unreadable.indexOf(Buffer.of(0xff, 0xc0)) + 4] = 99;

  const resume = await pauseStamping(app.workspace);
  const missing = await addPhoto(app, job, { stamped: false });
  const altered = await addPhoto(app, job, { stamped: false });
  await addPhoto(app, job, { stamped: false, jpeg: unreadable });
  await addPhoto(app, job, { stamped: false });
  rmSync(onDisk(app, job, missing.originalPath));
  writeFileSync(onDisk(app, job, altered.originalPath), await makeJpeg({ noisy: true }));
  resume();

  expect((await finished()).map(photo => photo.stamp !== null)).toEqual([
    false,
    false,
    false,
    true,
  ]);
});

describe('what is deleted while it is being stamped stays deleted', () => {
  const stampWhile = async remove => {
    const removed = whileDrawing(remove);
    await addPhoto(app, job, { stamped: false });
    await removed;
    await pauseStamping(app.workspace);
    expect(await app.services.files.list(`cache/jobs/${job.id}`)).toEqual([]);
  };

  test('a photo', async () => {
    await stampWhile(async () =>
      deletePhoto(app.workspace, { jobId: job.id, photoId: (await photosNow())[0].id })
    );
    expect([await photosNow(), photoFiles(app, job)]).toEqual([[], []]);
  });

  test('a job', async () => {
    await stampWhile(() => eraseJob(app.workspace, job.id));
    expect(existsSync(dirname(onDisk(app, job, 'originals')))).toBe(false);
  });
});

import { addJob, relaunch, setUpApp } from '../../../test/support/app';
import { addAfterPhoto, addPhoto, shootMissingStops } from '../../../test/support/photos';
import { addPin } from '../../../test/support/pins';
import { fillWaiver } from '../../../test/support/waivers';
import { jobFile } from '../api/job-paths.api';
import { readJob } from '../api/jobs.api';
import { editJob } from './edit-job.action';

let app, job;
const setUpJob = async () => {
  app = await setUpApp();
  job = await addJob(app);
};
beforeEach(setUpJob);

const editDetails = (changes, options = {}) =>
  editJob(app.workspace, { jobId: job.id, details: { ...job, ...changes }, ...options });

const hasOriginal = (photo, { workspace, services } = app) =>
  services.files.exists(jobFile(workspace, job.id, photo.originalPath));

test('adding a service inserts a missing stop in walking order', async () => {
  const { photos } = await shootMissingStops(app, job);
  const edited = await editDetails({ services: ['gutters', 'roof', 'house'] });

  expect(edited.stops.slice(4)).toMatchObject([
    { kind: 'house', order: 4, state: 'done' },
    { kind: 'roof', order: 5, state: 'missing' },
    { kind: 'gutters', order: 6, state: 'done' },
  ]);
  expect(edited).toMatchObject({ status: 'draft', photos });
});

describe('removing a service', () => {
  test('needs no confirmation when its stop is missing', async () => {
    expect((await editDetails({ services: ['house'] })).stops).toHaveLength(5);
  });

  test('needs confirmation when its stop has a photo', async () => {
    const photo = await addPhoto(app, job, { stop: 'gutters' });
    await expect(editDetails({ services: ['house'] })).rejects.toThrow('must be confirmed');
    expect(await hasOriginal(photo)).toBe(true);
  });

  test('deletes only that stop’s photos, pins, after shots and files', async () => {
    const frontPhoto = await addPhoto(app, job);
    const guttersPhoto = await addPhoto(app, job, { stop: 'gutters' });
    const afterPhoto = await addAfterPhoto(app, job, guttersPhoto);
    await addPin(app, job, frontPhoto);
    await addPin(app, job, guttersPhoto);

    const edited = await editDetails({ services: ['house'] }, { acceptsLosses: true });
    expect(edited).toMatchObject({ photos: [frontPhoto], pins: [{ photoId: frontPhoto.id }] });
    expect(await hasOriginal(frontPhoto)).toBe(true);
    expect(await hasOriginal(guttersPhoto)).toBe(false);
    expect(await hasOriginal(afterPhoto)).toBe(false);
  });

  test('leaves no recorded photo without its file after a crash at any step', async () => {
    for (let step = 1, hasCrashed = true; hasCrashed; step++) {
      await setUpJob();
      const photo = await addPhoto(app, job, { stop: 'gutters' });
      app.services.faults.dieAt(step);
      await editDetails({ services: ['house'] }, { acceptsLosses: true }).catch(() => undefined);
      hasCrashed = app.services.faults.isDead();

      const relaunched = await relaunch(app);
      const { services, photos } = await readJob(relaunched.workspace, job.id);
      expect(photos).toEqual(services.includes('gutters') ? [photo] : []);
      for (const recorded of photos) expect(await hasOriginal(recorded, relaunched)).toBe(true);
    }
  }, 60_000);
});

describe('with an open waiver snapshot', () => {
  let signingJob;
  beforeEach(async () => {
    await shootMissingStops(app, job);
    signingJob = await fillWaiver(app, job.id);
  });

  test.each([
    { customerName: 'Birch residence' },
    { site: '77 Birch Lane' },
    { services: ['house', 'gutters', 'deck'] },
  ])('changing %j discards the snapshot only after confirmation', async changes => {
    await expect(editDetails(changes)).rejects.toThrow('must be confirmed');
    expect(await readJob(app.workspace, job.id)).toEqual(signingJob);

    const edited = await editDetails(changes, { acceptsLosses: true });
    expect(edited).toMatchObject({ waiver: null, photos: signingJob.photos });
  });

  test('changing only whitespace keeps the whole waiver', async () => {
    const edited = await editDetails({ customerName: ' Alder  residence ' });
    expect(edited).toMatchObject({ status: 'signing', waiver: signingJob.waiver });
  });

  test('changing surfaces keeps the initials and clears the signature', async () => {
    const edited = await editDetails({ surfaces: ['wood'] });
    expect(edited).toMatchObject({
      surfaces: ['wood'],
      status: 'signing',
      waiver: { ...signingJob.waiver, photosSeen: false, signature: null, signatureDrawnAt: null },
    });
  });
});

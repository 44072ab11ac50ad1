import { readdirSync } from 'node:fs';
import { finishStamps, jobFile, listJobs, placePin, readDamageTypes, readJob } from '@/jobs';
import { thumbnailPath } from '@/jobs/api/photo-files.api';
import { changeSettings, readProfile, settingsOf } from '@/profile';
import { readRecord } from '@/waivers';
import { addJob, PROFILE, relaunch, setUpApp } from '../../../test/support/app';
import {
  hashesOf,
  makeBackup,
  newPhone,
  openNewest,
  readAllJobs,
  restoreNewest,
} from '../../../test/support/backup';
import { editJobDocument } from '../../../test/support/job-document';
import { addAfterPhoto, addPhoto, shootMissingStops } from '../../../test/support/photos';
import { recordAbsent, signJob } from '../../../test/support/waivers';

const walkedJob = async (app, customerName = 'Alder residence') => {
  app.services.clock.advance(60_000);
  return shootMissingStops(app, await addJob(app, { customerName }));
};

test('restored onto a fresh install, a backup gives the same seals, hashes and settings', async () => {
  const old = await setUpApp();
  const locked = [
    await signJob(old, (await walkedJob(old)).id),
    await recordAbsent(old, (await walkedJob(old, 'Corner Bakery')).id),
  ];
  old.services.clock.set('2027-06-02T08:00:00.000-04:00');
  await addJob(old, { customerName: 'Café Müller' });
  await changeSettings(old.workspace, { lengthUnit: 'm', dateOrder: 'DMY', theme: 'dark' });
  await makeBackup(old);

  const app = await restoreNewest(await newPhone(old));

  expect(await hashesOf(app)).toEqual(await hashesOf(old));
  expect(await readAllJobs(app)).toEqual(await readAllJobs(old));
  for (const { id, seal } of locked) {
    const record = await readRecord(app.workspace, await readJob(app.workspace, id));
    expect(record.seal).toEqual({ sha256: seal.sha256, intact: true });
  }
  expect(await readProfile(app.workspace)).toEqual(PROFILE);
  expect(settingsOf(app.workspace)).toEqual(settingsOf(old.workspace));
  expect(app.notices).toEqual([
    {
      title: 'Backup restored',
      message: expect.stringMatching(/^From 02\/06\/2027 08:00:00\n3 jobs · 13 photos.*\n\nEvery/),
    },
  ]);
  await app.workspace.close();
  expect(readdirSync(app.services.root).filter(name => /^(data|rest)/.test(name))).toEqual([
    'data.2',
    'data.2.ready',
  ]);
});

test('the settings apply once, and a restored phone backs up and restores in its turn', async () => {
  const old = await setUpApp();
  await addPhoto(old, await addJob(old));
  await changeSettings(old.workspace, { theme: 'dark' });
  await makeBackup(old);
  const restored = await restoreNewest(await newPhone(old));
  await changeSettings(restored.workspace, { theme: 'light' });

  const later = await relaunch(restored);
  expect(settingsOf(later.workspace).theme).toBe('light');
  expect(later.notices).toEqual([]);
  await makeBackup(later);
  expect(await hashesOf(await restoreNewest(later))).toEqual(await hashesOf(old));
});

test('it names the jobs that would be lost, and the later work in those that it holds', async () => {
  const app = await setUpApp();
  await signJob(app, (await walkedJob(app, 'Unchanged')).id);
  const job = await walkedJob(app);
  await makeBackup(app);
  const backedUp = await readAllJobs(app);

  const [{ id: typeId }] = await readDamageTypes(app.workspace);
  await placePin(app.workspace, { jobId: job.id, photoId: job.photos[0].id, typeId, x: 0, y: 0 });
  await signJob(app, job.id);
  await addAfterPhoto(app, job, job.photos[0]);
  await signJob(app, (await walkedJob(app, 'Corner Bakery')).id);
  await walkedJob(app, 'Birch residence');

  expect((await openNewest(app)).losses).toEqual({
    jobs: ['Birch residence, 418 Alder Court', 'Corner Bakery, 418 Alder Court (signed)'],
    laterWork: [
      'Alder residence, 418 Alder Court: the customer’s signature, 1 photo, 1 new or edited pin',
    ],
    signatures: 2,
  });
  expect(await readAllJobs(await restoreNewest(app))).toEqual(backedUp);
});

test('a restore removes the thumbnails of the replaced jobs', async () => {
  const app = await setUpApp();
  await makeBackup(app);
  const job = await addJob(app);
  const thumbnail = thumbnailPath(job.id, (await addPhoto(app, job)).id);
  expect(await app.services.files.exists(thumbnail)).toBe(true);

  const restored = await restoreNewest(app);
  expect(await restored.services.files.exists(thumbnail)).toBe(false);
});

test('a stamp that was made after the backup is no loss', async () => {
  const app = await setUpApp();
  const job = await addJob(app);
  const draw = jest.spyOn(app.services.graphics, 'draw').mockRejectedValue(new Error('Busy.'));
  await addPhoto(app, job, { stamped: false });
  await makeBackup(app);
  draw.mockRestore();
  expect((await finishStamps(app.workspace, job.id)).photos[0].stamp).not.toBeNull();
  expect((await openNewest(app)).losses).toEqual({ jobs: [], laterWork: [], signatures: 0 });
});

test('photos that were already altered or missing are reported, and block nothing', async () => {
  const old = await setUpApp();
  const { files } = old.services;
  const job = await signJob(old, (await walkedJob(old)).id);
  const [front, right] = job.photos.map(photo =>
    jobFile(old.workspace, job.id, photo.originalPath)
  );
  await files.appendBytes(front, Uint8Array.of(0));
  await files.move(right, 'mislaid');
  expect((await makeBackup(old)).manifest.flaws).toHaveLength(2);

  const app = await restoreNewest(await newPhone(old));
  expect(await hashesOf(app)).toEqual(await hashesOf(old));
  expect(app.notices[0].message.split('\n• ').slice(1)).toEqual([
    'Alder residence, Front, before photo 1: altered',
    'Alder residence, Right, before photo 1: missing',
  ]);

  await files.move('mislaid', right);
  expect((await openNewest(old)).losses.laterWork).toEqual([
    'Alder residence, 418 Alder Court: 1 photo that only this phone has whole',
  ]);
});

test('a job that was already unreadable, or its seal broken, comes back as it was', async () => {
  const old = await setUpApp();
  const torn = await walkedJob(old, 'Corner Bakery');
  const forged = await signJob(old, (await walkedJob(old)).id);
  await editJobDocument(old, torn, text => text.slice(0, 100));
  await editJobDocument(old, forged, text => text.replaceAll('Sample Signer', 'Other Signer'));
  await makeBackup(old);

  const app = await restoreNewest(await newPhone(old));
  expect(await hashesOf(app)).toEqual(await hashesOf(old));
  expect((await listJobs(app.workspace)).map(job => job.status)).toEqual(['signed', 'unreadable']);
  expect(app.notices[0].message.split('\n• ').slice(1)).toEqual([
    'Alder residence, sealed record: altered',
    'A job: unreadable',
  ]);
});

test('a job that has become unreadable on this phone is mended by its backup', async () => {
  const app = await setUpApp();
  const job = await walkedJob(app);
  await makeBackup(app);
  await editJobDocument(app, job, () => '');
  expect((await openNewest(app)).losses.laterWork).toEqual([
    'A job that can’t be read here: any later work',
  ]);
  expect(await readAllJobs(await restoreNewest(app))).toEqual([job]);
});

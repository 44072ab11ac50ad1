import { LIMITS } from '@/constants/limits';
import { deletePhoto, markNoAccess, placePin, readDamageTypes, readJob } from '@/jobs';
import { addJob, relaunch, setUpApp } from '../../../test/support/app';
import { addPhoto, shootMissingStops } from '../../../test/support/photos';
import { fillWaiver, INITIALS, signJob } from '../../../test/support/waivers';
import { resetClause, saveClause } from './edit-clauses.action';
import { applyInitials, saveInitials, saveSignature, saveSignerName } from './fill-waiver.action';
import { discardSnapshot, startSigning } from './start-signing.action';

const inkOf = (...strokes) => ({ width: 320, height: 170, strokes });

let app, workspace, job, jobId;
beforeEach(async () => {
  app = await setUpApp();
  ({ workspace } = app);
  job = await shootMissingStops(app, await addJob(app));
  jobId = job.id;
});

test('signing starts only on a walked job', async () => {
  await expect(startSigning(workspace, { jobId: (await addJob(app)).id })).rejects.toThrow(
    'walk-around'
  );
  const { waiver, status } = await startSigning(workspace, { jobId });
  expect([status, waiver.clauses.length]).toEqual(['signing', 8]);

  expect((await discardSnapshot(workspace, jobId)).status).toBe('walked');
});

test('a snapshot keeps its wording and initials until it is discarded', async () => {
  const { waiver, templateId } = await fillWaiver(app, jobId);
  const plants = { templateId, clauseKey: 'plants' };
  await saveClause(workspace, {
    ...plants,
    title: 'Plants',
    body: 'New words.',
    enabled: true,
    services: ['house'],
  });
  expect((await startSigning(workspace, { jobId })).waiver).toEqual(waiver);

  await discardSnapshot(workspace, jobId);
  await startSigning(workspace, { jobId });
  await resetClause(workspace, plants);
  const fresh = (await readJob(workspace, jobId)).waiver;
  expect(fresh.clauses).toContainEqual({ key: 'plants', title: 'Plants', body: 'New words.' });
  expect(fresh.initials).toEqual([]);
});

test('each clause records when it was initialed, and whether by drawing or applying', async () => {
  const { clock } = app.services;
  await startSigning(workspace, { jobId });
  await expect(applyInitials(workspace, { jobId, clauseKey: 'plants' })).rejects.toThrow(
    'Draw your initials'
  );
  const drawnAt = clock.now();
  await saveInitials(workspace, { jobId, clauseKey: 'failed-seals', ink: INITIALS });
  const swipe = inkOf([100, 100, 100, 0]);
  await saveInitials(workspace, { jobId, clauseKey: 'old-stains', ink: swipe });
  clock.advance(9000);
  const appliedAt = clock.now();
  await applyInitials(workspace, { jobId, clauseKey: 'plants' });
  clock.advance(300);
  await applyInitials(workspace, { jobId, clauseKey: 'plants' });
  await saveInitials(workspace, { jobId, clauseKey: 'old-stains', ink: null });

  expect((await readJob((await relaunch(app)).workspace, jobId)).waiver.initials).toEqual([
    { clauseKey: 'failed-seals', ink: INITIALS, method: 'drawn', at: drawnAt },
    { clauseKey: 'plants', ink: INITIALS, method: 'applied', at: appliedAt },
  ]);
});

test('one dot is not a signature, nor are raindrops; an X is', async () => {
  await startSigning(workspace, { jobId });
  for (const ink of [inkOf([50, 50]), inkOf([10, 10, 11, 11], [300, 150])]) {
    await expect(saveSignature(workspace, { jobId, ink })).rejects.toThrow('A dot');
    await expect(saveInitials(workspace, { jobId, clauseKey: 'plants', ink })).rejects.toThrow(
      'A dot'
    );
  }
  const ink = inkOf([50, 50, 80, 80], [80, 50, 50, 80]);
  expect((await saveSignature(workspace, { jobId, ink })).waiver.signature).toEqual(ink);
});

test('bad input is refused in plain words', async () => {
  await expect(saveSignature(workspace, { jobId, ink: INITIALS })).rejects.toThrow('not open');
  await startSigning(workspace, { jobId });
  await expect(
    saveInitials(workspace, { jobId, clauseKey: 'grain-raise', ink: INITIALS })
  ).rejects.toThrow('not in the waiver');
  await expect(saveSignerName(workspace, { jobId, signerName: 'x'.repeat(161) })).rejects.toThrow(
    '160 characters'
  );
  const scribble = Array.from({ length: LIMITS.pointsPerInk * 2 + 2 }, (_, i) => i % 100);
  await expect(saveSignature(workspace, { jobId, ink: inkOf(scribble) })).rejects.toThrow(
    'pad is full'
  );
});

test.each([
  ['a photo is added', () => addPhoto(app, job)],
  ['a photo is deleted', () => deletePhoto(workspace, { jobId, photoId: job.photos[0].id })],
  [
    'a pin is placed',
    async () => {
      const [{ id: typeId }] = await readDamageTypes(workspace);
      await placePin(workspace, { jobId, photoId: job.photos[0].id, typeId, x: 0.5, y: 0.5 });
    },
  ],
])('the confirmation and signature are cleared when %s', async (_, change) => {
  const { waiver } = await fillWaiver(app, jobId);
  await change();
  expect((await readJob(workspace, jobId)).waiver).toEqual({
    ...waiver,
    photosSeen: false,
    signature: null,
    signatureDrawnAt: null,
  });
});

test('the confirmation and signature are cleared when a no-access reason changes', async () => {
  const gatedJob = await addJob(app);
  const stopInput = { jobId: gatedJob.id, stopId: gatedJob.stops[1].id };
  await markNoAccess(workspace, { ...stopInput, reason: 'Locked gate' });
  await shootMissingStops(app, gatedJob);
  await fillWaiver(app, gatedJob.id);

  await markNoAccess(workspace, { ...stopInput, reason: 'Dog in yard' });
  const { waiver } = await readJob(workspace, gatedJob.id);
  expect(waiver).toMatchObject({ photosSeen: false, signature: null });
});

describe('the sealed photo statement', () => {
  const markStops = async stops => {
    for (const { id: stopId } of stops) {
      await markNoAccess(workspace, { jobId, stopId, reason: 'Locked gate' });
    }
  };
  const signAndReadStatement = async () =>
    JSON.parse((await signJob(app, jobId)).seal.text).waiver.statements.photosSeen;

  beforeEach(async () => {
    job = await addJob(app);
    jobId = job.id;
    await markStops(job.stops);
  });

  test('says that there are no photos when every stop is no access', async () => {
    expect(await signAndReadStatement()).toContain('no pre-wash photos could be taken');
  });

  test('follows a first photo taken while the snapshot is open', async () => {
    await fillWaiver(app, jobId);
    await addPhoto(app, job);
    expect(await signAndReadStatement()).toContain('I have seen the pre-wash photos');
  });

  test('follows the last photo deleted while the snapshot is open', async () => {
    const photo = await addPhoto(app, job);
    await fillWaiver(app, jobId);
    await deletePhoto(workspace, { jobId, photoId: photo.id });
    await markStops(job.stops.slice(0, 1));
    expect(await signAndReadStatement()).toContain('no pre-wash photos could be taken');
  });
});

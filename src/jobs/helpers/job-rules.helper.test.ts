import { addJob, relaunch, setUpApp } from '../../../test/support/app';
import { addChemical } from '../../../test/support/chemicals';
import { addNoticePhoto, addPhoto, shootMissingStops } from '../../../test/support/photos';
import { fillWaiver, recordAbsent, signJob } from '../../../test/support/waivers';
import { editJob } from '../actions/edit-job.action';
import { clearNoAccess, markNoAccess } from '../actions/no-access.action';
import { jobFile } from '../api/job-paths.api';
import { eraseJob, readJob, updateJob } from '../api/jobs.api';
import { listJobs } from '../api/summaries.api';

let app, workspace, job, rightIds;
beforeEach(async () => {
  app = await setUpApp();
  workspace = app.workspace;
  job = await addJob(app);
  rightIds = { jobId: job.id, stopId: job.stops[1].id };
  await markRight('Locked gate');
  job = await shootMissingStops(app, job);
});

const markRight = reason => markNoAccess(workspace, { ...rightIds, reason });
const patchJob = changes => updateJob(workspace, job.id, latest => ({ ...latest, ...changes }));
const readSummary = async () => (await listJobs(workspace))[0];

test('the listed status follows the stops and the snapshot', async () => {
  expect(await readSummary()).toMatchObject({ status: 'walked', resolvedStops: 6 });
  await fillWaiver(app, job.id);
  expect((await readSummary()).status).toBe('signing');
  await clearNoAccess(workspace, rightIds);
  expect(await readSummary()).toMatchObject({ status: 'draft', resolvedStops: 5 });
  await addPhoto(app, job, { stop: 'right' });
  expect((await readSummary()).status).toBe('signing');
});

test('a write cannot override the derived status or stop states', async () => {
  const { stops } = await clearNoAccess(workspace, rightIds);
  const saved = await patchJob({
    status: 'signed',
    stops: stops.map(stop => ({ ...stop, state: 'done' })),
  });
  expect(saved).toMatchObject({ status: 'draft', stops });
});

test('a job with a missing stop cannot be locked', async () => {
  await clearNoAccess(workspace, rightIds);
  await expect(patchJob({ lockedAt: job.createdAt })).rejects.toThrow('Every stop needs');
});

describe('an unfinished signature', () => {
  let waiver;
  beforeEach(async () => {
    ({ waiver } = await fillWaiver(app, job.id));
  });

  test.each([
    ['a no-access reason changes', () => markRight('Dog in yard')],
    ['the surfaces change', () => patchJob({ surfaces: ['wood', 'stucco'] })],
    ['a door notice is photographed', () => addNoticePhoto(app, job)],
  ])('is cleared when %s', async (_name, changeEvidence) => {
    await changeEvidence();
    const saved = await readJob(workspace, job.id);
    expect(saved.waiver).toEqual({
      ...waiver,
      photosSeen: false,
      signature: null,
      signatureDrawnAt: null,
    });
  });

  test('is kept by writes that leave the evidence unchanged', async () => {
    await addChemical(app, job.id);
    expect((await markRight('Locked gate')).waiver).toEqual(waiver);
  });

  test('blocks a change of site', async () => {
    await expect(patchJob({ site: '77 Birch Lane' })).rejects.toThrow('Discard the open waiver');
  });
});

test.each([
  ['signed', signJob],
  ['absent', recordAbsent],
])('a job locked as %s rejects every change to its record', async (status, lockJob) => {
  const lockedJob = await lockJob(app, job.id);
  const mutations = [
    () => markRight('Dog in yard'),
    () => clearNoAccess(workspace, rightIds),
    () =>
      editJob(workspace, { jobId: job.id, details: { ...job, surfaces: [] }, acceptsLosses: true }),
    () => patchJob({ lockedAt: null }),
    () => patchJob({ photos: lockedJob.photos.slice(1) }),
  ];
  for (const mutateJob of mutations)
    await expect(mutateJob()).rejects.toThrow('This job is locked');
  expect(await readJob(workspace, job.id)).toEqual({ ...lockedJob, status });
});

test('deleting a job removes its files and no other job', async () => {
  const otherJob = await addJob(app, { customerName: 'Corner Bakery' });
  await eraseJob(workspace, job.id);

  const relaunched = await relaunch(app);
  expect(await listJobs(relaunched.workspace)).toMatchObject([{ id: otherJob.id }]);
  expect(await relaunched.services.files.exists(jobFile(workspace, job.id, 'originals'))).toBe(
    false
  );
});

test('a deleted job rejects further writes', async () => {
  await eraseJob(workspace, job.id);
  await expect(clearNoAccess(workspace, rightIds)).rejects.toThrow('no longer exists');
});

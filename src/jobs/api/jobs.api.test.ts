import { addJob, relaunch, setUpApp } from '../../../test/support/app';
import { addPhoto } from '../../../test/support/photos';
import { tearLatestSave } from '../../../test/support/torn-save';
import { deletePhoto } from '../actions/delete-photo.action';
import { pauseStamping } from '../actions/stamp-photos.action';
import { jobSpec } from './job-paths.api';
import { readJob } from './jobs.api';

const setUp = async () => {
  const app = await setUpApp();
  const job = await addJob(app);
  return { app, job, photo: await addPhoto(app, job) };
};

const readPhotoIdsAfterTornSave = async (app, job) => {
  await tearLatestSave(app, jobSpec(app.workspace.dataFolder, job.id));
  const { workspace } = await relaunch(app);
  return (await readJob(workspace, job.id)).photos.map(photo => photo.id);
};

test('the fallback after a retake names the new photo', async () => {
  const { app, job, photo } = await setUp();
  await pauseStamping(app.workspace);
  const retake = await addPhoto(app, job, { retakeOf: photo.id, stamped: false });
  expect(await readPhotoIdsAfterTornSave(app, job)).toEqual([retake.id]);
});

test('the fallback after a deletion does not name the deleted photo', async () => {
  const { app, job, photo } = await setUp();
  await deletePhoto(app.workspace, { jobId: job.id, photoId: photo.id });
  expect(await readPhotoIdsAfterTornSave(app, job)).toEqual([]);
});

import { jobFile, readJob } from '@/jobs';
import { addJob, setUpApp } from '../../../test/support/app';
import { addNoticePhoto, addPhoto, shootMissingStops } from '../../../test/support/photos';
import { fillWaiver, recordAbsent, signJob } from '../../../test/support/waivers';
import { startSigning } from '..';

let app, workspace, files, job, backPhoto;
const getOriginalPath = photo => jobFile(workspace, job.id, photo.originalPath);

beforeEach(async () => {
  app = await setUpApp();
  ({ workspace } = app);
  ({ files } = app.services);
  job = await shootMissingStops(app, await addJob(app));
  backPhoto = job.photos[2];
});

test('"Start signing" names each missing or truncated original', async () => {
  await files.writeText(getOriginalPath(await addPhoto(app, job, { stop: 'front' })), '');
  await files.remove(getOriginalPath(backPhoto));
  await expect(startSigning(workspace, { jobId: job.id })).rejects.toThrow(
    'Missing or damaged: Back photo, Front photo 2. Retake them first.'
  );
});

test('an original lost while the snapshot is open blocks the lock', async () => {
  await fillWaiver(app, job.id);
  await files.remove(getOriginalPath(backPhoto));
  await expect(signJob(app, job.id)).rejects.toThrow('Back photo. Retake it');
  expect((await readJob(workspace, job.id)).status).toBe('signing');
});

test('a missing notice original blocks the absence', async () => {
  await files.remove(getOriginalPath(await addNoticePhoto(app, job)));
  await expect(recordAbsent(app, job.id)).rejects.toThrow('Door notice photo');
});

test('retaking the missing photo allows signing', async () => {
  await files.remove(getOriginalPath(backPhoto));
  await addPhoto(app, job, { stop: 'back', retakeOf: backPhoto.id });
  expect((await signJob(app, job.id)).status).toBe('signed');
});

import { markNoAccess } from '@/jobs';
import { saveProfile } from '@/profile';
import { pickLogo } from '@/profile/actions/pick-logo.action';
import { startSigning } from '@/waivers';
import { readTemplates } from '@/waivers/api/templates.api';
import { addJob, launchApp, PROFILE, type TestApp } from '../../support/app';
import { makeBackup } from '../../support/backup';
import { addChemical } from '../../support/chemicals';
import { makeJpeg } from '../../support/jpeg';
import { addAfterPhoto, addPhoto } from '../../support/photos';
import { addPin } from '../../support/pins';
import { CONTRACTOR_SIGNATURE, signJob } from '../../support/waivers';

/** Adds a job with one pinned photo and no access to its other stops. Returns its route params. */
const addWalkedJob = async (app: TestApp, customerName: string) => {
  const job = await addJob(app, { customerName });
  const photo = await addPhoto(app, job);
  await addPin(app, job, photo);
  for (const stop of job.stops.slice(1)) {
    await markNoAccess(app.workspace, { jobId: job.id, stopId: stop.id, reason: 'Locked gate' });
  }
  return { jobId: job.id, photoId: photo.id, beforeId: photo.id };
};

/** Creates an install with a job in each state and a backup. Returns route params for each record. */
export const createInstall = async () => {
  const app = await launchApp();
  const { workspace, services } = app;
  services.imagePicker.setNextImage(await makeJpeg());
  const logo = await pickLogo(workspace);
  await saveProfile(workspace, { ...PROFILE, logo, signature: CONTRACTOR_SIGNATURE });

  const { id: jobId, stops } = await addJob(app);
  const draftJob = { jobId, stopId: stops[0].id };
  const walkedJob = await addWalkedJob(app, 'Birch residence');
  const signingJob = await addWalkedJob(app, 'Cedar residence');
  await startSigning(workspace, { jobId: signingJob.jobId });
  const signedJob = await addWalkedJob(app, 'Dogwood residence');
  await signJob(app, signedJob.jobId);
  await addAfterPhoto(app, { id: signedJob.jobId }, { id: signedJob.photoId });
  await addChemical(app, signedJob.jobId);

  const [{ id: templateId, clauses }] = await readTemplates(workspace);
  const template = { templateId, clauseKey: clauses[0].key };
  await makeBackup(app);
  await workspace.close();
  return { root: services.root, params: { draftJob, walkedJob, signingJob, signedJob, template } };
};

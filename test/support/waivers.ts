import { noticePhotoOf, readJob } from '@/jobs';
import {
  applyInitials,
  confirmPhotos,
  ensureInkImages,
  recordAbsence,
  saveInitials,
  saveSignature,
  saveSignerName,
  saveSignerRole,
  signWaiver,
  startSigning,
} from '@/waivers';
import type { TestApp } from './app';
import { INITIALS, SIGNATURE } from './ink';
import { addNoticePhoto, giveFix } from './photos';

export { CONTRACTOR_SIGNATURE, INITIALS, SIGNATURE } from './ink';

/** On a walked job, everything but the tap on "Sign". The first initials are drawn, the rest applied. */
export const fillWaiver = async (
  { workspace }: TestApp,
  jobId: string,
  { signerName = 'Sample Signer' } = {}
) => {
  const [first, ...rest] = (await startSigning(workspace, { jobId })).waiver.clauses;
  await saveInitials(workspace, { jobId, clauseKey: first.key, ink: INITIALS });
  for (const { key } of rest) await applyInitials(workspace, { jobId, clauseKey: key });
  await confirmPhotos(workspace, { jobId, seen: true });
  await saveSignerName(workspace, { jobId, signerName });
  await saveSignerRole(workspace, { jobId, signerRole: 'owner' });
  return saveSignature(workspace, { jobId, ink: SIGNATURE });
};

/** Signs a walked job with a good fix, and gives it once its ink images are drawn. */
export const signJob = async (app: TestApp, jobId: string, signer = {}) => {
  await fillWaiver(app, jobId, signer);
  giveFix(app);
  await signWaiver(app.workspace, { jobId });
  return ensureInkImages(app.workspace, jobId);
};

/** Locks a walked job as absent, photographing a notice unless it has one. */
export const recordAbsent = async (
  app: TestApp,
  jobId: string,
  reason = 'No answer at the door'
) => {
  if (!noticePhotoOf(await readJob(app.workspace, jobId))) await addNoticePhoto(app, { id: jobId });
  giveFix(app);
  await recordAbsence(app.workspace, { jobId, reason });
  return ensureInkImages(app.workspace, jobId);
};

import type { Job, Photo, Workspace } from '@/storage';
import { readJob } from '../api/jobs.api';
import { makeStamp } from '../api/stamp.api';
import { listJobs } from '../api/summaries.api';
import { isReadable } from '../helpers/summary.helper';
import { stampQueueOf } from '../store/stamp-queue.store';
import { expectedFixes, settleFix, settleFixes } from './settle-fixes.action';

/** The wait for a fix is outside the queue, so that it holds up no other photo. */
export const stampPhoto = async (workspace: Workspace, jobId: string, photo: Photo) => {
  if (photo.awaitingFix) await settleFix(workspace, jobId, photo.id);
  await stampQueueOf(workspace).add(photo.id, () => makeStamp(workspace, jobId, photo.id));
};

/**
 * Waits for a job's stamps, trying again those that failed. Only a photo whose original is missing,
 * altered or unreadable comes back without one. Any other failure, such as a full disk, rejects
 * unless `onPhotoError` handles it.
 */
export const finishStamps = async (
  workspace: Workspace,
  jobId: string,
  onPhotoError?: (error: unknown) => Promise<unknown>
): Promise<Job> => {
  const unstamped = (await readJob(workspace, jobId)).photos.filter(photo => !photo.stamp);
  await Promise.all(
    unstamped.map(photo => stampPhoto(workspace, jobId, photo).catch(onPhotoError))
  );
  return readJob(workspace, jobId);
};

const unfinishedJobs = async (workspace: Workspace) =>
  (await listJobs(workspace)).filter(job => isReadable(job) && job.unstampedPhotos > 0);

/** Takes up, in the background, what earlier launches left. An export reports what fails here. */
export const resumeStamping = (workspace: Workspace): void => {
  // Made now, so that the queue hears of a close that comes before its first stamp.
  stampQueueOf(workspace);
  unfinishedJobs(workspace)
    .then(jobs => Promise.all(jobs.map(job => finishStamps(workspace, job.id))))
    .catch(() => undefined);
};

/** Once this resolves, no stamp or late fix is written until its result is called. */
export const pauseStamping = async (workspace: Workspace): Promise<() => void> => {
  if (expectedFixes(workspace).size > 0) {
    const jobs = await unfinishedJobs(workspace);
    await Promise.allSettled(jobs.map(job => settleFixes(workspace, job.id)));
  }
  return stampQueueOf(workspace).hold();
};

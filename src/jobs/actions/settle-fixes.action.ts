import { perWorkspace, type Fix, type Job, type Workspace } from '@/storage';
import { readJob, updateJob } from '../api/jobs.api';
import { findPhoto, withPhotoChanged } from '../helpers/shot.helper';

/** By photo id. A photo of an earlier launch is not here, and so gets no fix. */
export const expectedFixes = perWorkspace(() => new Map<string, Promise<Fix | null>>());

export const settleFix = async (workspace: Workspace, jobId: string, photoId: string) => {
  const fix = (await expectedFixes(workspace).get(photoId)) ?? null;
  await updateJob(workspace, jobId, job =>
    findPhoto(job, photoId)?.awaitingFix
      ? withPhotoChanged(job, photoId, { fix, awaitingFix: false })
      : job
  );
  expectedFixes(workspace).delete(photoId);
};

/** Gives the job once none of its photos is waiting for a fix. */
export const settleFixes = async (workspace: Workspace, jobId: string): Promise<Job> => {
  const job = await readJob(workspace, jobId);
  const waiting = job.photos.filter(photo => photo.awaitingFix);
  if (waiting.length === 0) return job;
  await Promise.all(waiting.map(photo => settleFix(workspace, jobId, photo.id)));
  return settleFixes(workspace, jobId);
};

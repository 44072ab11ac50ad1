import type { Job, Workspace } from '@/storage';
import { updateJob } from '../api/jobs.api';
import { refuseIfLocked } from '../helpers/job-rules.helper';
import { beforePhotoIn } from '../helpers/shot.helper';

/** The earlier overview becomes the stop's first close-up. */
export const makeOverview = (
  workspace: Workspace,
  { jobId, photoId }: { jobId: string; photoId: string }
): Promise<Job> =>
  updateJob(workspace, jobId, job => {
    refuseIfLocked(job);
    const photo = beforePhotoIn(job, photoId);
    return { ...job, photos: [photo, ...job.photos.filter(other => other !== photo)] };
  });

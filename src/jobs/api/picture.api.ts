import { Refusal } from '@/helpers/errors.helper';
import type { Size } from '@/interfaces';
import type { Workspace } from '@/storage';
import { subjectOf } from '../helpers/band.helper';
import { photoIn } from '../helpers/shot.helper';
import { stampQueueOf } from '../store/stamp-queue.store';
import { jobFile } from './job-paths.api';
import { readJob } from './jobs.api';
import { isIntact, originalOf } from './photo-files.api';

interface Picture {
  path: string;
  /** Above the band, if the file has one. */
  size: Size;
  hasBand: boolean;
}

/**
 * An intact file to draw a photo from: its handover copy, which is far quicker to decode, or else
 * the original. It waits for a stamp that is on its way, but not for one that waits for GPS.
 */
export const pictureOf = async (
  workspace: Workspace,
  jobId: string,
  photoId: string
): Promise<Picture> => {
  await stampQueueOf(workspace).waitFor(photoId);
  const job = await readJob(workspace, jobId);
  const photo = photoIn(job, photoId);
  for (const file of [photo.stamp, { ...photo, ...originalOf(photo) }]) {
    if (!file || !(await isIntact(workspace, jobId, file))) continue;
    return {
      path: jobFile(workspace, jobId, file.path),
      size: { width: file.width, height: file.height },
      hasBand: file === photo.stamp,
    };
  }
  throw new Refusal(
    `The ${photo.phase} photo of ${subjectOf(job, photo)} is missing or has been altered.`
  );
};

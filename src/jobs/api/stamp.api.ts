import { stampFile } from '@/graphics';
import { messageOf, UNREADABLE_PICTURE } from '@/helpers/errors.helper';
import type { Workspace } from '@/storage';
import { bandText } from '../helpers/band.helper';
import { findPhoto, withPhotoChanged } from '../helpers/shot.helper';
import { jobFile } from './job-paths.api';
import { readJob, updateJob } from './jobs.api';
import {
  isIntact,
  keepInCache,
  originalOf,
  stampedPathOf,
  THUMBNAIL_EDGE,
  thumbnailPath,
  withDrafts,
} from './photo-files.api';

const drawStamp = async (workspace: Workspace, jobId: string, photoId: string) => {
  const { files } = workspace.services;
  const inJob = (path: string) => jobFile(workspace, jobId, path);
  const job = await readJob(workspace, jobId);
  const photo = findPhoto(job, photoId);
  // A band would vouch for whatever picture it was put under.
  if (!photo || photo.stamp || !(await isIntact(workspace, jobId, originalOf(photo)))) return;

  await withDrafts(files, jobId, async folder => {
    const [handover, thumbnail] = [`${folder}/handover.jpg`, `${folder}/thumbnail.jpg`];
    const size = await stampFile(workspace.services, {
      originalPath: inJob(photo.originalPath),
      handoverPath: handover,
      thumbnailPath: thumbnail,
      bandText: bandText(job, photo),
      thumbnailEdge: THUMBNAIL_EDGE,
    });
    const stamp = { path: stampedPathOf(photo), sha256: await files.sha256(handover), ...size };

    // Moved within the job's own turn, so that a photo or job deleted meanwhile gets no file back.
    await updateJob(workspace, jobId, async latest => {
      if (!findPhoto(latest, photoId)) return latest;
      await keepInCache(files, thumbnail, thumbnailPath(jobId, photoId));
      await files.makeFolder(inJob('stamped'));
      await files.remove(inJob(stamp.path));
      await files.move(handover, inJob(stamp.path));
      return withPhotoChanged(latest, photoId, { stamp });
    });
  });
};

/**
 * Makes a photo's handover copy and thumbnail from one decoding. A photo whose original is missing,
 * altered or unreadable stays unstamped; this rejects only where another try could succeed.
 */
export const makeStamp = (workspace: Workspace, jobId: string, photoId: string): Promise<void> =>
  drawStamp(workspace, jobId, photoId).catch(async (error: unknown) => {
    if (messageOf(error).includes(UNREADABLE_PICTURE)) return;
    if (findPhoto(await readJob(workspace, jobId), photoId)) throw error;
  });

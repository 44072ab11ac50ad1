import { newId } from '@/helpers/id.helper';
import type { FileService } from '@/interfaces';
import { checkFile, type HashedFile, type Job, type Photo, type Workspace } from '@/storage';
import { jobCacheFolder, jobFile } from './job-paths.api';
import { updateJob } from './jobs.api';

/** Sharp in a 120-point tile at three pixels a point. */
export const THUMBNAIL_EDGE = 480;

type Named = Pick<Photo, 'id' | 'originalPath'>;

export const stampedPathOf = (photo: Named): string =>
  photo.originalPath.replace('originals/', 'stamped/');

export const originalOf = (photo: Photo): HashedFile => ({
  path: photo.originalPath,
  sha256: photo.sha256,
});

/** For all that can be drawn again from this photo. */
export const photoCacheFolder = (jobId: string, photoId: string): string =>
  `${jobCacheFolder(jobId)}/${photoId}`;

export const thumbnailPath = (jobId: string, photoId: string): string =>
  `${photoCacheFolder(jobId, photoId)}/thumbnail.jpg`;

export const isIntact = async (workspace: Workspace, jobId: string, file: HashedFile) =>
  (await checkFile(workspace.services.files, jobFile(workspace, jobId, file.path), file.sha256)) ===
  'ok';

/** Lends `draw` a folder, so that a crash leaves no half-drawn picture under its real name. */
export const withDrafts = async (
  files: FileService,
  jobId: string,
  draw: (folder: string) => Promise<void>
): Promise<void> => {
  const folder = `${jobCacheFolder(jobId)}/draft-${newId()}`;
  await files.makeFolder(folder);
  try {
    await draw(folder);
  } finally {
    await Promise.allSettled([files.remove(folder)]);
  }
};

/** Gives a draft its name in the cache. If another drawing got there first, that one stays. */
export const keepInCache = async (files: FileService, draft: string, path: string) => {
  await files.makeFolder(path.slice(0, path.lastIndexOf('/')));
  try {
    await files.move(draft, path);
  } catch (error) {
    if (!(await files.exists(path))) throw error;
  }
};

/** For a photo that no record names. A file left behind harms nothing, so this never fails. */
export const removePhotoFiles = async (workspace: Workspace, jobId: string, photo: Named) => {
  const own = [photo.originalPath, `${photo.originalPath}.sha256`, stampedPathOf(photo)];
  await Promise.allSettled(
    [...own.map(path => jobFile(workspace, jobId, path)), photoCacheFolder(jobId, photo.id)].map(
      path => workspace.services.files.remove(path)
    )
  );
};

/** Saves a change, and only then removes the files of the photos that it dropped. */
export const updatePhotos = async (
  workspace: Workspace,
  jobId: string,
  change: (job: Job) => Job
): Promise<Job> => {
  let earlier: Photo[] = [];
  const saved = await updateJob(workspace, jobId, job => {
    earlier = job.photos;
    return change(job);
  });
  const kept = new Set(saved.photos.map(({ id }) => id));
  const dropped = earlier.filter(({ id }) => !kept.has(id));
  await Promise.all(dropped.map(photo => removePhotoFiles(workspace, jobId, photo)));
  return saved;
};

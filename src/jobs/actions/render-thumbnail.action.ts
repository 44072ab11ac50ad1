import { createQueue } from '@/helpers/queue.helper';
import { perWorkspace, type Workspace } from '@/storage';
import { keepInCache, THUMBNAIL_EDGE, thumbnailPath, withDrafts } from '../api/photo-files.api';
import { pictureOf } from '../api/picture.api';

interface Input {
  jobId: string;
  photoId: string;
  /** Aborted when nothing shows the thumbnail any more. */
  signal?: AbortSignal;
}

// They take turns here, so that a long list puts at most one drawing ahead of a new stamp.
const rebuilds = perWorkspace(createQueue);

/** The path of a photo's thumbnail. The stamp leaves one; without it, it is drawn here. */
export const renderThumbnail = async (
  workspace: Workspace,
  { jobId, photoId, signal }: Input
): Promise<string> => {
  const { files, graphics } = workspace.services;
  const path = thumbnailPath(jobId, photoId);
  if (await files.exists(path)) return path;

  await rebuilds(workspace)(async () => {
    if (signal?.aborted) throw new Error('The thumbnail is no longer wanted.');
    const picture = await pictureOf(workspace, jobId, photoId);
    if (await files.exists(path)) return;
    await withDrafts(files, jobId, async folder => {
      const draft = `${folder}/thumbnail.jpg`;
      await graphics.draw('shrink', {
        from: [picture.path],
        to: [draft],
        input: { longEdge: THUMBNAIL_EDGE, crop: picture.hasBand ? picture.size : undefined },
      });
      await keepInCache(files, draft, path);
    });
  });
  return path;
};

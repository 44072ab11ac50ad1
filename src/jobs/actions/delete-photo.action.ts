import type { Job, Workspace } from '@/storage';
import { updatePhotos } from '../api/photo-files.api';
import { photoIn, withoutPhoto } from '../helpers/shot.helper';

/** Takes its pins and its after shot with it. The stop's next photo becomes the overview. */
export const deletePhoto = (
  workspace: Workspace,
  { jobId, photoId }: { jobId: string; photoId: string }
): Promise<Job> =>
  updatePhotos(workspace, jobId, job => withoutPhoto(job, photoIn(job, photoId).id));

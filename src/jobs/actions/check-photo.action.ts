import { checkFile, type HashedFile, type Photo, type Workspace } from '@/storage';
import { jobFile } from '../api/job-paths.api';

/** Hashes a photo's files again. `handover` is null while that copy is still to be made. */
export const checkPhoto = async (
  workspace: Workspace,
  { jobId, photo }: { jobId: string; photo: Photo }
) => {
  const check = ({ path, sha256 }: HashedFile) =>
    checkFile(workspace.services.files, jobFile(workspace, jobId, path), sha256);
  return {
    original: await check({ path: photo.originalPath, sha256: photo.sha256 }),
    handover: photo.stamp && (await check(photo.stamp)),
  };
};

export type PhotoCheck = Awaited<ReturnType<typeof checkPhoto>>;

import { jobFile } from '@/jobs';
import { checkFile, type HashedFile, type Job, type Workspace } from '@/storage';
import { readRecord } from '@/waivers';
import { listPhotos } from '../helpers/photo-list.helper';
import { problemsOf } from '../helpers/problems.helper';
import { mapAFewAtATime } from '../helpers/steps.helper';
import type {
  CheckedEvidence,
  CheckedPhoto,
  StepOptions,
} from '../interfaces/export-source.interface';

/** Hashes a job's files again as they stand. It writes nothing, and waits for no stamp. */
export const checkEvidence = async (
  workspace: Workspace,
  job: Job,
  options: StepOptions = {}
): Promise<CheckedEvidence> => {
  const check = ({ path, sha256 }: HashedFile) =>
    checkFile(workspace.services.files, jobFile(workspace, job.id, path), sha256);

  const checked = await readRecord(workspace, job);
  const photos = await mapAFewAtATime(
    listPhotos(checked.record, job),
    async (photo): Promise<CheckedPhoto> => ({
      ...photo,
      originalStatus: await check({ path: photo.originalPath, sha256: photo.sha256 }),
      copyStatus: photo.stamp ? await check(photo.stamp) : 'missing',
    }),
    options
  );
  const inkImages = await mapAFewAtATime(
    job.inkImages,
    async image => ({ ...image, status: await check(image) }),
    { signal: options.signal }
  );

  const evidence = {
    ...checked,
    photos: new Map(photos.map(photo => [photo.id, photo])),
    inkImages,
  };
  return { ...evidence, problems: problemsOf(evidence) };
};

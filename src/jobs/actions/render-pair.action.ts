import { hasPlan, WATERMARK } from '@/billing';
import { UNSIGNED_SUFFIX } from '@/constants/file-names';
import { Refusal } from '@/helpers/errors.helper';
import { sha256OfText } from '@/helpers/hash.helper';
import { readProfile, settingsOf } from '@/profile';
import type { Workspace } from '@/storage';
import { readJob } from '../api/jobs.api';
import { keepInCache, photoCacheFolder, withDrafts } from '../api/photo-files.api';
import { pictureOf } from '../api/picture.api';
import { afterPhotoOf } from '../helpers/job.helper';
import { fileWordOf } from '../helpers/shot.helper';

/** The path of a pair's JPEG, in the chosen layout and ratio. The preview and the export share it. */
export const renderPair = async (
  workspace: Workspace,
  { jobId, beforeId }: { jobId: string; beforeId: string }
): Promise<string> => {
  const { files, graphics } = workspace.services;
  const { pairLayout: layout, pairRatio: ratio } = settingsOf(workspace);
  const job = await readJob(workspace, jobId);
  const afterShot = afterPhotoOf(job, beforeId);
  if (!afterShot) throw new Refusal('This photo has no after shot yet.');

  const look = {
    layout,
    ratio,
    businessName: (await readProfile(workspace)).name,
    watermark: (await hasPlan(workspace)) ? null : WATERMARK,
  };
  // The name changes with all that shows in the image. It tells no address: pairs are posted.
  const version = sha256OfText(JSON.stringify([afterShot.id, look])).slice(0, 8);
  const suffix = job.absence ? UNSIGNED_SUFFIX : '';
  const name = `${fileWordOf(job, afterShot)}-before-after-${version}${suffix}.jpg`;
  const path = `${photoCacheFolder(jobId, afterShot.id)}/${name}`;
  if (await files.exists(path)) return path;

  const [before, after] = await Promise.all([
    pictureOf(workspace, jobId, beforeId),
    pictureOf(workspace, jobId, afterShot.id),
  ]);
  await withDrafts(files, jobId, async folder => {
    await graphics.draw('pair', {
      from: [before.path, after.path],
      to: [`${folder}/${name}`],
      input: { before: before.size, after: after.size, ...look },
    });
    await keepInCache(files, `${folder}/${name}`, path);
  });
  return path;
};

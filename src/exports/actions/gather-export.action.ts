import { hasPlan, WATERMARK } from '@/billing';
import { stampFile } from '@/graphics';
import { bandText, finishStamps, jobFile, pairsOf } from '@/jobs';
import { settingsOf } from '@/profile';
import { isStorageFull, type Job, type Workspace } from '@/storage';
import { stopIfCanceled, unlessCanceled } from '../helpers/steps.helper';
import type {
  CheckedPhoto,
  ExportPhoto,
  ExportSource,
  StepOptions,
} from '../interfaces/export-source.interface';
import { checkEvidence } from './check-evidence.action';

/** Any other stamp failure affects one photo, which is then exported without a stamped copy. */
const rethrowIfStorageFull = async ({ services }: Workspace, error: unknown): Promise<null> => {
  if (await isStorageFull(services, error)) throw error;
  return null;
};

/** Waits for an attempt at each missing stamp. A photo whose attempt fails keeps `stamp: null`. */
export const attemptStamps = (workspace: Workspace, jobId: string): Promise<Job> =>
  finishStamps(workspace, jobId, error => rethrowIfStorageFull(workspace, error));

/** A damaged copy must not keep a sound original out of a report. The job's files stay as found. */
const copyToShow = async (
  workspace: Workspace,
  job: Job,
  photo: CheckedPhoto,
  workDirectory: string
): Promise<ExportPhoto['copy']> => {
  const stored = job.photos.find(({ id }) => id === photo.id);
  if (!stored?.stamp) return null;
  const { path: stampedPath, width, height, bandHeight } = stored.stamp;
  if (photo.copyStatus === 'ok') {
    return { path: jobFile(workspace, job.id, stampedPath), width, height, bandHeight };
  }
  if (photo.originalStatus !== 'ok') return null;

  const path = `${workDirectory}/${photo.id}.jpg`;
  await workspace.services.files.makeFolder(workDirectory);
  const size = await stampFile(workspace.services, {
    originalPath: jobFile(workspace, job.id, photo.originalPath),
    handoverPath: path,
    thumbnailPath: `${workDirectory}/${photo.id}-thumbnail.jpg`,
    bandText: bandText(job, { ...stored, ...photo }),
    thumbnailEdge: 64,
  }).catch((error: unknown) => rethrowIfStorageFull(workspace, error));
  return size && { path, ...size };
};

/** Waits for a job's stamps, checks every hash, and gives what the outputs are made from. */
export const gatherExport = async (
  workspace: Workspace,
  jobId: string,
  { workDirectory, ...options }: StepOptions & { workDirectory: string }
): Promise<ExportSource> => {
  const job = await unlessCanceled(attemptStamps(workspace, jobId), options.signal);
  const evidence = await checkEvidence(workspace, job, options);

  const photos = new Map<string, ExportPhoto>();
  for (const [id, photo] of evidence.photos) {
    stopIfCanceled(options.signal);
    photos.set(id, { ...photo, copy: await copyToShow(workspace, job, photo, workDirectory) });
  }
  const unstamped = [...photos.values()].filter(photo => !photo.stamp);

  return {
    ...evidence,
    workspace,
    job,
    photos,
    pairs: pairsOf(job).flatMap(pair => {
      const [before, after] = [photos.get(pair.before.id), photos.get(pair.after.id)];
      return before && after ? { before, after } : [];
    }),
    problems: [
      ...evidence.problems,
      ...unstamped.map(({ title }) => `${title}: no stamped copy could be made.`),
    ],
    settings: settingsOf(workspace),
    watermark: (await hasPlan(workspace)) ? null : WATERMARK,
    exportedAt: workspace.services.clock.now(),
  };
};

import { hasPlan, WATERMARK } from '@/billing';
import { stampFile } from '@/graphics';
import { bandText, finishStamps, jobFile, pairsOf } from '@/jobs';
import { settingsOf } from '@/profile';
import type { Job, Workspace } from '@/storage';
import { newRunFolders } from '../api/runs.api';
import { stopIfCanceled, unlessCanceled } from '../helpers/steps.helper';
import type {
  CheckedPhoto,
  ExportPhoto,
  ExportSource,
  StepOptions,
} from '../interfaces/export-source.interface';
import { checkEvidence } from './check-evidence.action';

/** A damaged copy must not keep a sound original out of a report. The job's files stay as found. */
const copyToShow = async (
  workspace: Workspace,
  job: Job,
  photo: CheckedPhoto,
  workFolder: string
): Promise<ExportPhoto['copy']> => {
  const stored = job.photos.find(({ id }) => id === photo.id);
  if (!stored?.stamp) return null;
  const { path: stampedPath, width, height, bandHeight } = stored.stamp;
  if (photo.copyStatus === 'ok') {
    return { path: jobFile(workspace, job.id, stampedPath), width, height, bandHeight };
  }
  if (photo.originalStatus !== 'ok') return null;

  const path = `${workFolder}/${photo.id}.jpg`;
  await workspace.services.files.makeFolder(workFolder);
  const size = await stampFile(workspace.services, {
    originalPath: jobFile(workspace, job.id, photo.originalPath),
    handoverPath: path,
    thumbnailPath: `${workFolder}/${photo.id}-thumbnail.jpg`,
    bandText: bandText(job, { ...stored, ...photo }),
    thumbnailEdge: 64,
  });
  return { path, ...size };
};

/** Waits for a job's stamps, checks every hash, and gives what the outputs are made from. */
export const gatherExport = async (
  workspace: Workspace,
  jobId: string,
  {
    workFolder = newRunFolders(workspace).work,
    ...options
  }: StepOptions & { workFolder?: string } = {}
): Promise<ExportSource> => {
  const job = await unlessCanceled(finishStamps(workspace, jobId), options.signal);
  const evidence = await checkEvidence(workspace, job, options);

  const photos = new Map<string, ExportPhoto>();
  for (const [id, photo] of evidence.photos) {
    stopIfCanceled(options.signal);
    photos.set(id, { ...photo, copy: await copyToShow(workspace, job, photo, workFolder) });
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

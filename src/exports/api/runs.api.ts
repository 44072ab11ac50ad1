import { momentOfId, newDatedId } from '@/helpers/id.helper';
import { millisOf } from '@/helpers/time.helper';
import { jobCacheFolder } from '@/jobs';
import { idSchema, type Workspace } from '@/storage';

/** Has one empty file per run, `<jobId>_<runId>`, so that cleanup does not visit every job. */
const RUN_INDEX_DIRECTORY = 'cache/exports';

/** The app that a file was shared to may still be reading it when this one is opened again. */
const RETENTION_MS = 3600e3;

/** Both are in the job's cache directory, which is removed with the job. */
const getRunDirectories = (jobId: string, runId: string) => {
  const outputDirectory = `${jobCacheFolder(jobId)}/exports/${runId}`;
  return { workDirectory: `${outputDirectory}.work`, outputDirectory };
};

/** A run writes to `workDirectory`, and moves its files to `outputDirectory` once all are complete. */
export const createRun = ({ services: { files, clock } }: Workspace, jobId: string) => {
  const runId = newDatedId(clock.now());
  const directories = getRunDirectories(jobId, runId);
  const createWorkDirectory = async () => {
    // The index entry comes first, so that a crash leaves no directory that cleanup cannot find.
    await files.makeFolder(RUN_INDEX_DIRECTORY);
    await files.writeText(`${RUN_INDEX_DIRECTORY}/${jobId}_${runId}`, '');
    await files.makeFolder(directories.workDirectory);
  };
  return { ...directories, createWorkDirectory };
};

const clearRun = async ({ services: { files, clock } }: Workspace, entryName: string) => {
  const [jobId, runId] = entryName.split('_').map(part => idSchema.safeParse(part).data);
  if (jobId && runId) {
    const { workDirectory, outputDirectory } = getRunDirectories(jobId, runId);
    await files.remove(workDirectory);
    const ageMs = Math.abs(millisOf(clock.now()) - millisOf(momentOfId(runId)));
    if (ageMs < RETENTION_MS) return;
    await files.remove(outputDirectory);
  }
  await files.remove(`${RUN_INDEX_DIRECTORY}/${entryName}`);
};

/** Removes, in the background, old runs and those that a crash cut short. */
export const clearOldRuns = (workspace: Workspace): void => {
  const clearRuns = async () => {
    const entries = await workspace.services.files.list(RUN_INDEX_DIRECTORY);
    for (const { name } of entries) await clearRun(workspace, name);
  };
  // What is not removed now is found again at the next launch.
  const cleared = clearRuns().catch(() => undefined);
  workspace.onClose(() => cleared);
};

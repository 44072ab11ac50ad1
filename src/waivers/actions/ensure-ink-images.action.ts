import { createQueue } from '@/helpers/queue.helper';
import { jobFile, readJob, updateJob } from '@/jobs';
import { perWorkspace, type HashedFile, type Job, type Workspace } from '@/storage';
import { inkFilesOf } from '../helpers/ink-files.helper';

const drawings = perWorkspace(workspace => {
  const enqueue = createQueue();
  workspace.onClose(() => enqueue(() => Promise.resolve()));
  return enqueue;
});

/** Draws a locked job's ink as `<base path>.png`, once, and records the files in one write. */
export const ensureInkImages = (workspace: Workspace, jobId: string): Promise<Job> =>
  drawings(workspace)(async () => {
    const { files, graphics } = workspace.services;
    const job = await readJob(workspace, jobId);
    const inks = inkFilesOf(job);
    if (job.inkImages.length > 0 || inks.length === 0) return job;

    const inkImages: HashedFile[] = [];
    for (const { basePath, ink } of inks) {
      // Rejects once the job is deleted, so that its folder is not made again.
      await readJob(workspace, jobId);
      const path = `${basePath}.png`;
      const file = jobFile(workspace, jobId, path);
      await files.makeFolder(file.slice(0, file.lastIndexOf('/')));
      await graphics.draw('ink', { from: [], to: [file], input: ink });
      inkImages.push({ path, sha256: await files.sha256(file) });
    }
    return updateJob(workspace, jobId, latest => ({ ...latest, inkImages }));
  });

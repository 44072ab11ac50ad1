import { createQueue } from '@/helpers/queue.helper';
import { perWorkspace, type Workspace } from '@/storage';

// Not under cache/, which the system empties just when a large ZIP has made space scarce. A task's
// folder exists only while it runs, so one that is found at launch tells of a crash.
export const SCRATCH = { backup: 'backing-up', restore: 'restoring' };

export const zipIn = (scratch: string) => `${scratch}/backup.zip`;

/** One task at a time, so that the clean-up of a canceled one can't remove the files of the next. */
export const transfers = perWorkspace(createQueue);

/** Removes in order, and stops at a failure: the next launch finds what is left. */
export const clearAway = async ({ services }: Workspace, ...paths: string[]): Promise<void> => {
  try {
    for (const path of paths) await services.files.remove(path);
  } catch {
    return;
  }
};

export const emptyFolder = async ({ services }: Workspace, folder: string): Promise<void> => {
  await services.files.remove(folder);
  await services.files.makeFolder(folder);
};

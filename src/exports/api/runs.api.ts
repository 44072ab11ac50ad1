import { momentOfId, newDatedId } from '@/helpers/id.helper';
import { millisOf } from '@/helpers/time.helper';
import { idSchema, type Workspace } from '@/storage';

const RUNS = 'cache/exports';

/** The app that a file was shared to may still be reading it when this one is opened again. */
const KEPT_MS = 3600e3;

/** A run makes its files in `work`, and moves them to `done` once all of them are whole. */
export const newRunFolders = (workspace: Workspace) => {
  const done = `${RUNS}/${newDatedId(workspace.services.clock.now())}`;
  return { work: `${done}.work`, done };
};

/** Removes, in the background, old runs and those that a crash cut short. */
export const clearOldRuns = (workspace: Workspace): void => {
  const { files, clock } = workspace.services;
  const isRecent = (name: string) =>
    idSchema.safeParse(name).success &&
    Math.abs(millisOf(clock.now()) - millisOf(momentOfId(name))) < KEPT_MS;

  const clear = async () => {
    for (const { name } of await files.list(RUNS)) {
      if (!isRecent(name)) await files.remove(`${RUNS}/${name}`);
    }
  };
  // What is not removed now is found again at the next launch.
  const cleared = clear().catch(() => undefined);
  workspace.onClose(() => cleared);
};

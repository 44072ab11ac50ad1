import { createEmitter, type Emitter } from '@/helpers/emitter.helper';
import type { Services } from '@/interfaces';
import {
  dataFolderOf,
  findDataFolders,
  indexFolderOf,
  markReady,
  removeDataFolder,
} from './data-folder';

/** Something that the user must be told although no tap of theirs is waiting for it. */
export interface Notice {
  title: string;
  message: string;
}

/** The device's services and the data folder that is open. Every action takes it first. */
export interface Workspace {
  services: Services;
  dataFolder: string;
  /** For what can be rebuilt from the data folder. It is in no backup. */
  indexFolder: string;
  /** Each saved document, under the key that screens query it by. */
  saved: Emitter<{ key: readonly string[]; data: unknown }>;
  /** Another data folder has taken over, and the app must open it. */
  replaced: Emitter<void>;
  tell(notice: Notice): void;
  /** Registers the way to stop a piece of background work. */
  onClose(stop: () => void | Promise<void>): void;
  close(): Promise<void>;
  /** Has `fill` make a new data folder, then switches to it. If it rejects, nothing changes. */
  replaceData(fill: (folder: string) => Promise<void>): Promise<void>;
}

export const openWorkspace = async (
  services: Services,
  tell: Workspace['tell']
): Promise<Workspace> => {
  const { files } = services;
  const { current, others } = await findDataFolders(files);
  await files.makeFolder(dataFolderOf(current));
  // What is not removed now is found again at the next launch.
  const cleared = Promise.allSettled(others.map(n => removeDataFolder(files, n)));
  const stops: (() => unknown)[] = [() => cleared];

  const workspace: Workspace = {
    services,
    dataFolder: dataFolderOf(current),
    indexFolder: indexFolderOf(current),
    saved: createEmitter(),
    replaced: createEmitter(),
    tell,
    onClose: stop => void stops.push(stop),
    close: async () => {
      while (stops.length > 0) await stops.pop()?.();
    },
    replaceData: async fill => {
      const next = current + 1;
      await cleared;
      await removeDataFolder(files, next);
      try {
        await files.makeFolder(dataFolderOf(next));
        await fill(dataFolderOf(next));
        await markReady(files, next);
      } catch (error) {
        await Promise.allSettled([removeDataFolder(files, next)]);
        throw error;
      }
      await Promise.allSettled([workspace.close()]);
      workspace.replaced.emit();
    },
  };
  return workspace;
};

/** State that is made on first use and lives as long as its workspace. */
export const perWorkspace = <State>(create: (workspace: Workspace) => State) => {
  const states = new WeakMap<Workspace, State>();
  return (workspace: Workspace): State => {
    const state = states.get(workspace) ?? create(workspace);
    states.set(workspace, state);
    return state;
  };
};

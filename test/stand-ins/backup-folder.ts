import { mkdtempSync, rmSync } from 'node:fs';
import { open, readdir, rename, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { codedError, codeOf, messageOf } from '@/helpers/errors.helper';
import type {
  BackupFolderFault,
  BackupFolderService,
  FileService,
  TransferOptions,
} from '@/interfaces';

const CHUNK_BYTES = 4 * 1024 * 1024;

interface FolderState {
  folder: 'ok' | 'gone' | 'full';
  /** What the user does in the system's picker. Choosing a folder ends 'gone'. */
  picker: 'chooses' | 'closes';
  chosen: boolean;
  /** The real folder. Give a second install the first one's `directory()` to share it. */
  directory?: string;
}

const fault = codedError<BackupFolderFault>;

const copy = async (from: string, to: string, { onProgress, signal }: TransferOptions = {}) => {
  const handles = [];
  try {
    const source = await open(from, 'r');
    handles.push(source);
    const target = await open(to, 'w');
    handles.push(target);
    const { size } = await source.stat();
    const chunk = new Uint8Array(Math.min(size, CHUNK_BYTES));
    for (let copied = 0; ;) {
      if (signal?.aborted) throw fault('cancelled', 'The copy was canceled.');
      const { bytesRead } = await source.read(chunk, 0, chunk.length);
      if (bytesRead === 0) return;
      await target.writeFile(chunk.subarray(0, bytesRead));
      copied += bytesRead;
      onProgress?.(copied / size);
    }
  } catch (error) {
    throw codeOf(error) === 'cancelled' ? error : fault('failed', messageOf(error));
  } finally {
    await Promise.all(handles.map(handle => handle.close()));
  }
};

/** A real folder outside the app, which a test steers with `set`. None is chosen at first. */
export const createBackupFolder = (files: Pick<FileService, 'uri'>) => {
  const state: FolderState = { folder: 'ok', picker: 'chooses', chosen: false };
  let own: string | undefined;

  const directory = () =>
    state.directory ?? (own ??= mkdtempSync(join(tmpdir(), 'asfound-backups-')));
  const onDisk = (path: string) => fileURLToPath(files.uri(path));
  const reach = () => {
    if (!state.chosen || state.folder === 'gone') throw fault('gone', 'The folder is gone.');
    return directory();
  };

  const service: BackupFolderService = {
    current: async () =>
      state.chosen ? { name: 'Backups', reachable: state.folder !== 'gone' } : null,
    choose: async () => {
      if (state.picker === 'closes') return false;
      state.chosen = true;
      if (state.folder === 'gone') state.folder = 'ok';
      return true;
    },
    list: async () => {
      const folder = reach();
      const entries = await readdir(folder, { withFileTypes: true });
      return Promise.all(
        entries
          .filter(entry => entry.isFile())
          .map(async ({ name }) => ({ name, size: (await stat(join(folder, name))).size }))
      );
    },
    put: async (path, name, options) => {
      const target = join(reach(), name);
      if (state.folder === 'full') throw fault('full', 'The folder has no room left.');
      const partial = `${target}.partial`;
      try {
        await copy(onDisk(path), partial, options);
        await rename(partial, target);
      } finally {
        await rm(partial, { force: true });
      }
    },
    take: async (name, path, options) => copy(join(reach(), name), onDisk(path), options),
    remove: async name => rm(join(reach(), name), { force: true }),
  };

  return {
    ...service,
    set: (change: Partial<FolderState>) => void Object.assign(state, change),
    directory,
    /** Removes the folder that this stand-in made. */
    dispose: () => void (own && rmSync(own, { recursive: true, force: true })),
  };
};

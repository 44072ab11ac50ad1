import { mkdtempSync, rmSync } from 'node:fs';
import { appendFile, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { codedError, messageOf } from '@/helpers/errors.helper';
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

const copyChunks = async (
  sourcePath: string,
  appendChunk: (chunk: Uint8Array) => Promise<void>,
  { onProgress, signal }: TransferOptions = {}
) => {
  let source;
  try {
    source = await open(sourcePath, 'r');
    const { size } = await source.stat();
    const chunk = new Uint8Array(Math.min(size, CHUNK_BYTES));
    let copiedBytes = 0;
    // Runs at least once, so that an empty source creates an empty target.
    do {
      if (signal?.aborted) break;
      const { bytesRead } = await source.read(chunk, 0, chunk.length);
      await appendChunk(chunk.subarray(0, bytesRead));
      copiedBytes += chunk.length;
      onProgress?.(Math.min(1, copiedBytes / (size || 1)));
    } while (copiedBytes < size);
  } catch (error) {
    throw fault(/no space left/i.test(messageOf(error)) ? 'full' : 'failed', messageOf(error));
  } finally {
    await source?.close();
  }
  if (signal?.aborted) throw fault('cancelled', 'The copy was canceled.');
};

/** A real folder outside the app, which a test steers with `set`. None is chosen at first. */
export const createBackupFolder = (files: FileService) => {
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
        await copyChunks(onDisk(path), chunk => appendFile(partial, chunk), options);
        await rename(partial, target);
      } finally {
        await rm(partial, { force: true });
      }
    },
    // Writes through `files`, so that injected crashes and a full disk apply to the copy.
    take: async (name, path, options) => {
      const sourcePath = join(reach(), name);
      await files.remove(path);
      await copyChunks(sourcePath, chunk => files.appendBytes(path, chunk), options);
    },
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

import { codedError, messageOf } from '@/helpers/errors.helper';
import type { BackupFolderFault, BackupFolderService, TransferOptions } from '@/interfaces';
import { controls } from '../controls';
import { files, readBlob, writeBlob } from './files';
import { whenMissing } from './private-files/handles';

/** Beside the app's own folder, so that backups outlive a reinstall as they do on a phone. */
const FOLDER = 'Asfound backups';
/** Inside the app's own folder, so that a reinstall forgets it. */
const GRANT = 'backup-folder.grant';

const fault = codedError<BackupFolderFault>;

const reach = async () => {
  if (controls.getState().folder === 'gone' || !(await files.exists(GRANT))) {
    throw fault('gone', 'The folder is gone.');
  }
  return (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER, { create: true });
};

const asFault = (error: unknown, { signal }: TransferOptions) => {
  if (signal?.aborted) return fault('cancelled', 'The copy was canceled.');
  const full = error instanceof DOMException && error.name === 'QuotaExceededError';
  return fault(full ? 'full' : 'failed', messageOf(error));
};

const withProgress = (blob: Blob, { onProgress }: TransferOptions) => {
  let copied = 0;
  return blob.stream().pipeThrough(
    new TransformStream({
      transform: (chunk, stream) => {
        stream.enqueue(chunk);
        copied += chunk.length;
        onProgress?.(copied / blob.size);
      },
    })
  );
};

export const backupFolder: BackupFolderService = {
  current: async () =>
    (await files.exists(GRANT))
      ? { name: FOLDER, reachable: controls.getState().folder !== 'gone' }
      : null,

  choose: async () => {
    await files.writeText(GRANT, FOLDER);
    controls.setState({ folder: 'ok' });
    return true;
  },

  list: async () => {
    const found = [];
    for await (const entry of (await reach()).values()) {
      if (entry instanceof FileSystemFileHandle) {
        found.push({ name: entry.name, size: (await entry.getFile()).size });
      }
    }
    return found;
  },

  put: async (path, name, options = {}) => {
    const folder = await reach();
    const target = await folder.getFileHandle(name, { create: true });
    try {
      const bytes = withProgress(await readBlob(path), options);
      await bytes.pipeTo(await target.createWritable(), { signal: options.signal });
    } catch (error) {
      await folder.removeEntry(name);
      throw asFault(error, options);
    }
  },

  take: async (name, path, options = {}) => {
    const folder = await reach();
    try {
      options.signal?.throwIfAborted();
      await writeBlob(path, await (await folder.getFileHandle(name)).getFile());
      options.signal?.throwIfAborted();
      options.onProgress?.(1);
    } catch (error) {
      throw asFault(error, options);
    }
  },

  remove: async name => (await reach()).removeEntry(name).catch(whenMissing(undefined)),
};

import { nativeFolder } from '@asfound/backup-folder';
import { codedError, codeOf, messageOf } from '@/helpers/errors.helper';
import { createQueue } from '@/helpers/queue.helper';
import type { BackupFolderFault, BackupFolderService, TransferOptions } from '@/interfaces';
import { absolutePath } from '../files/paths';

/** Always the same name, so that the next backup clears away what a crash left behind. */
const UNFINISHED = 'asfound-unfinished.partial';

const fault = codedError<BackupFolderFault>;
const cancelled = () => fault('cancelled', 'The copy was canceled.');
const inTurn = createQueue();

/** Each storage provider words a missing folder its own way, so ask whether it is still there. */
const rethrow = async (error: unknown): Promise<never> => {
  const code = codeOf(error);
  if (code === 'full' || code === 'cancelled') throw fault(code, messageOf(error));
  const folder = await nativeFolder.current();
  throw fault(folder?.reachable ? 'failed' : 'gone', messageOf(error));
};

const copy = async (start: () => Promise<void>, { onProgress, signal }: TransferOptions = {}) => {
  if (signal?.aborted) throw cancelled();
  const cancel = () => nativeFolder.cancelCopy();
  const progress = nativeFolder.onProgress(fraction => onProgress?.(fraction));
  signal?.addEventListener('abort', cancel);
  try {
    await start();
  } finally {
    progress.remove();
    signal?.removeEventListener('abort', cancel);
  }
  // Cancel can come after the last chunk, while the provider is still flushing.
  if (signal?.aborted) throw cancelled();
};

const write = async (path: string, name: string, options?: TransferOptions) => {
  await nativeFolder.removeFile(name);
  await copy(() => nativeFolder.exportFile(absolutePath(path), name), options);
};

const discard = (name: string) => async (error: unknown) => {
  // A folder that is gone fails this too, and the first failure is the one to report.
  await nativeFolder.removeFile(name).catch(() => undefined);
  throw error;
};

const writeThenName = async (path: string, name: string, options?: TransferOptions) => {
  await write(path, UNFINISHED, options);
  await nativeFolder.removeFile(name);
  if (await nativeFolder.renameFile(UNFINISHED, name)) return;
  await nativeFolder.removeFile(UNFINISHED);
  await write(path, name, options).catch(discard(name));
};

export const backupFolder: BackupFolderService = {
  // A native null can arrive as undefined.
  current: async () => (await nativeFolder.current()) ?? null,
  choose: () =>
    nativeFolder.choose().catch(error => Promise.reject(fault('failed', messageOf(error)))),
  list: () =>
    nativeFolder.list().then(files => files.filter(({ name }) => name !== UNFINISHED), rethrow),
  put: (path, name, options) =>
    inTurn(() => writeThenName(path, name, options).catch(discard(UNFINISHED))).catch(rethrow),
  take: (name, path, options) =>
    inTurn(() => copy(() => nativeFolder.importFile(name, absolutePath(path)), options)).catch(
      rethrow
    ),
  remove: name => inTurn(() => nativeFolder.removeFile(name)).catch(rethrow),
};

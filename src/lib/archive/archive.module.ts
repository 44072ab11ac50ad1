import * as native from 'react-native-zip-archive';
import { codedError } from '@/helpers/errors.helper';
import { createQueue } from '@/helpers/queue.helper';
import type { ArchiveService, TransferOptions } from '@/interfaces';
import { files } from '../files/files.module';
import { absolutePath } from '../files/paths';

/** The library has one stream of progress and one cancel flag for all its calls. */
const inTurn = createQueue();

// The library's own `signal` rejects while native code is still writing, so the caller's clean-up
// would race with it. This cancels, and waits for the work to end.
const transfer = async (work: () => Promise<unknown>, { onProgress, signal }: TransferOptions) => {
  const stopIfAborted = () => {
    if (signal?.aborted) throw codedError('cancelled', 'It was canceled.');
  };
  const cancel = () => void native.cancel();

  stopIfAborted();
  const progress = native.subscribe(event => onProgress?.(event.progress));
  signal?.addEventListener('abort', cancel);
  await work().finally(() => {
    progress.remove();
    signal?.removeEventListener('abort', cancel);
    stopIfAborted();
  });
};

const entriesOf = async (path: string) =>
  (await native.listContents(absolutePath(path))).map(entry => ({
    path: entry.path,
    size: entry.size,
    isFolder: entry.isDirectory,
  }));

/** iOS ignores failed writes. Nothing is compressed, so a whole archive outweighs its contents. */
const isWhole = async (path: string) => {
  const contents = (await entriesOf(path)).reduce((sum, entry) => sum + entry.size, 0);
  return (await files.size(path)) > contents;
};

export const archive: ArchiveService = {
  zip: (folder, path, options = {}) =>
    inTurn(async () => {
      // Android would add to an archive that is already there.
      await files.remove(path);
      await transfer(
        () => native.zip([absolutePath(folder)], absolutePath(path), native.NO_COMPRESSION),
        options
      );
      if (!(await isWhole(path).catch(() => false))) {
        throw new Error('The ZIP was cut short. The storage may be full.');
      }
    }),

  entries: path => inTurn(() => entriesOf(path)),

  unzip: (path, folder, options = {}) =>
    inTurn(async () => {
      await files.makeFolder(folder);
      await transfer(
        () => native.unzip(absolutePath(path), absolutePath(folder), { entries: options.only }),
        options
      );
    }),
};

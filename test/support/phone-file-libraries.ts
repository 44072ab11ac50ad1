import { isUtf8 } from 'node:buffer';
import { createHash } from 'node:crypto';
import * as disk from 'node:fs';
import { dirname, join } from 'node:path';
import { tempFolder } from './temp-folder';

/** The fs library and blob-util over a real folder, with the habits of each one's native source. */
export const createPhoneFileLibraries = (os: 'ios' | 'android') => {
  const home = tempFolder();
  const phone = { home, isFull: false, keptOutOfBackups: [] as string[] };
  const ios = os === 'ios';

  const refuseOnIos = (to: string) => {
    if (ios && disk.existsSync(to)) throw new Error('An item with the same name already exists.');
  };
  const withParent = (path: string) => {
    disk.mkdirSync(dirname(path), { recursive: true });
    return path;
  };

  const fs = {
    CachesDirectoryPath: join(home, 'Caches'),
    DocumentDirectoryPath: join(home, 'Documents'),
    LibraryDirectoryPath: join(home, 'Library'),
    exists: async (path: string) => disk.existsSync(path),
    stat: async (path: string) => disk.statSync(path),
    unlink: async (path: string) => disk.rmSync(path, { recursive: true }),
    readFile: async (path: string) => disk.readFileSync(path, 'utf8'),
    hash: async (path: string, algorithm: string) =>
      createHash(algorithm).update(disk.readFileSync(path)).digest('hex'),
    mkdir: async (path: string, options?: { NSURLIsExcludedFromBackupKey?: boolean }) => {
      disk.mkdirSync(path, { recursive: true });
      if (options?.NSURLIsExcludedFromBackupKey) phone.keptOutOfBackups.push(path);
    },
    readDir: async (path: string) =>
      disk.readdirSync(path).map(name => Object.assign(disk.statSync(join(path, name)), { name })),
    read: async (path: string, length: number, position: number) => {
      const rest = disk.readFileSync(path).subarray(position);
      if (!ios && length > 0 && rest.length === 0) throw new Error('Negative length.');
      return (ios && length === 0 ? rest : rest.subarray(0, length)).toString('base64');
    },
    write: async (path: string, base64: string, position: number) => {
      const descriptor = disk.openSync(path, disk.constants.O_RDWR | disk.constants.O_CREAT);
      disk.writeSync(descriptor, base64, position, 'base64');
      disk.closeSync(descriptor);
    },
    moveFile: async (from: string, to: string) => {
      refuseOnIos(to);
      disk.renameSync(from, to);
    },
    copyFile: async (from: string, to: string) => {
      refuseOnIos(to);
      disk.copyFileSync(from, to);
    },
  };

  const blobUtil = {
    fs: {
      readFile: async (path: string) => {
        const bytes = disk.readFileSync(path);
        return ios && !isUtf8(bytes) ? undefined : bytes.toString();
      },
      writeFile: async (path: string, text: string) => disk.writeFileSync(withParent(path), text),
      appendFile: async (path: string, data: string, encoding: 'base64' | 'uri') => {
        if (phone.isFull && ios && encoding === 'uri') return;
        if (phone.isFull) throw new Error('No space left on device.');
        const bytes = encoding === 'uri' ? disk.readFileSync(data) : Buffer.from(data, encoding);
        disk.appendFileSync(withParent(path), bytes);
      },
    },
  };

  return { phone, fs, blobUtil };
};

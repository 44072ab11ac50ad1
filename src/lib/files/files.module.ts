import * as fs from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import type { FileService } from '@/interfaces';
import { fromBase64, toBase64 } from './base64';
import { absolutePath, fileUri } from './paths';

const ROOTS = ['', 'cache'];

let rootIsMade = false;

const makeFolder = async (folder: string) => {
  if (!rootIsMade) {
    // The flag covers all that is inside, and keeps the records out of iCloud.
    await fs.mkdir(absolutePath(''), { NSURLIsExcludedFromBackupKey: true });
    rootIsMade = true;
  }
  await fs.mkdir(absolutePath(folder));
};

const exists = async (path: string) => ROOTS.includes(path) || fs.exists(absolutePath(path));

const size = async (path: string) => (await fs.stat(absolutePath(path))).size;

/** blob-util makes missing folders, which would let a late write bring back a deleted job. */
const writable = async (path: string) => {
  const folder = path.split('/').slice(0, -1).join('/');
  if (ROOTS.includes(folder)) await makeFolder(folder);
  else if (!(await exists(folder))) throw new Error(`The folder of ${path} does not exist.`);
  return absolutePath(path);
};

/** Android would overwrite. */
const vacant = async (path: string) => {
  if (await exists(path)) throw new Error(`${path} exists already.`);
  return writable(path);
};

// Text goes through blob-util, which converts it natively: the fs library does it in JavaScript.
export const files: FileService = {
  uri: fileUri,
  exists,
  size,
  makeFolder,

  list: async folder => {
    if (!(await fs.exists(absolutePath(folder)))) return [];
    return (await fs.readDir(absolutePath(folder))).map(entry => ({
      name: entry.name,
      isFolder: entry.isDirectory(),
      size: entry.isDirectory() ? 0 : entry.size,
    }));
  },

  readText: async path => {
    const text: unknown = await BlobUtil.fs.readFile(absolutePath(path), 'utf8');
    if (typeof text === 'string' && text !== '') return text;
    // On iOS, blob-util resolves to undefined for invalid UTF-8 and to '' for an I/O error. The fs
    // library decodes the former and rejects on the latter.
    return fs.readFile(absolutePath(path), 'utf8');
  },

  readBytes: async (path, position, length) => {
    // Android rejects a read at the end of the file, and to iOS a length of 0 means all of it.
    const available = Math.min(length, (await size(path)) - position);
    if (available <= 0) return new Uint8Array();
    return fromBase64(await fs.read(absolutePath(path), available, position, 'base64'));
  },

  writeText: async (path, text) => {
    await BlobUtil.fs.writeFile(await writable(path), text, 'utf8');
  },

  appendBytes: async (path, bytes) => {
    await BlobUtil.fs.appendFile(await writable(path), toBase64(bytes), 'base64');
  },

  overwriteBytes: async (path, position, bytes) => {
    // `fs.write` would create a missing file.
    if (!(await exists(path))) throw new Error(`${path} does not exist.`);
    await fs.write(absolutePath(path), toBase64(bytes), position, 'base64');
  },

  appendFile: async (path, source) => {
    const [before, added] = await Promise.all([size(path), size(source)]);
    await BlobUtil.fs.appendFile(absolutePath(path), absolutePath(source), 'uri');
    // In this mode alone, iOS ignores a failed write.
    if ((await size(path)) !== before + added) {
      throw new Error(`${path} was cut short. The storage may be full.`);
    }
  },

  move: async (from, to) => void (await fs.moveFile(absolutePath(from), await vacant(to))),

  copy: async (from, to) => void (await fs.copyFile(absolutePath(from), await vacant(to))),

  remove: async path => {
    try {
      await fs.unlink(absolutePath(path));
    } catch (error) {
      // The two systems have no common code for "not found".
      if (await fs.exists(absolutePath(path))) throw error;
    }
    if (path === '') rootIsMade = false;
  },

  sha256: async path => fs.hash(absolutePath(path), 'sha256'),
};

import { createHash } from 'node:crypto';
import {
  appendFileSync,
  closeSync,
  constants,
  createReadStream,
  existsSync,
  mkdirSync,
  openSync,
  readSync,
} from 'node:fs';
import * as fs from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { pathToFileURL } from 'node:url';
import type { FileService } from '@/interfaces';

const CHUNK_BYTES = 1024 * 1024;

const copyBuffer = Buffer.alloc(CHUNK_BYTES);

/** Reuses `copyBuffer`, since a phone appends natively and allocates no JavaScript memory. */
const appendFileContents = (targetPath: string, sourcePath: string) => {
  const descriptor = openSync(sourcePath, 'r');
  try {
    let byteCount = readSync(descriptor, copyBuffer);
    while (byteCount > 0) {
      appendFileSync(targetPath, copyBuffer.subarray(0, byteCount));
      byteCount = readSync(descriptor, copyBuffer);
    }
  } finally {
    closeSync(descriptor);
  }
};

/** A real folder, as strict as the stricter phone. A path lies at `join(root, path)`. */
export const createFiles = (root: string): FileService => {
  const at = (path: string) => {
    if (path.split('/').includes('..')) throw new Error(`${path} leaves the app's folder.`);
    return join(root, path);
  };
  const chunksOf = (path: string) => createReadStream(at(path), { highWaterMark: CHUNK_BYTES });
  const size = async (path: string) => (await fs.stat(at(path))).size;
  const makeRoots = () => mkdirSync(at('cache'), { recursive: true });
  makeRoots();

  return {
    uri: path => pathToFileURL(at(path)).href,
    exists: async path => existsSync(at(path)),
    size,
    list: async folder => {
      if (!existsSync(at(folder))) return [];
      const entries = await fs.readdir(at(folder), { withFileTypes: true });
      return Promise.all(
        entries
          // On a phone the cache lies elsewhere.
          .filter(({ name }) => folder !== '' || name !== 'cache')
          // Phones promise no order, so nothing may lean on an alphabetical one.
          .reverse()
          .map(async entry => ({
            name: entry.name,
            isFolder: entry.isDirectory(),
            size: entry.isDirectory() ? 0 : await size(`${folder}/${entry.name}`).catch(() => -1),
          }))
      ).then(listed => listed.filter(stillThere => stillThere.size >= 0));
    },
    makeFolder: async folder => void (await fs.mkdir(at(folder), { recursive: true })),
    readText: async path => fs.readFile(at(path), 'utf8'),
    readBytes: async (path, position, length) => {
      const file = await fs.open(at(path));
      try {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, position);
        return bytesRead === length ? buffer : buffer.slice(0, bytesRead);
      } finally {
        await file.close();
      }
    },
    writeText: async (path, text) => fs.writeFile(at(path), text),
    appendBytes: async (path, bytes) => fs.appendFile(at(path), bytes),
    overwriteBytes: async (path, position, bytes) => {
      const file = await fs.open(at(path), 'r+');
      try {
        await file.write(bytes, 0, bytes.length, position);
      } finally {
        await file.close();
      }
    },
    appendFile: async (path, source) => {
      await fs.access(at(path));
      appendFileContents(at(path), at(source));
    },
    move: async (from, to) => {
      if (existsSync(at(to))) throw new Error(`${to} exists already.`);
      if ((await fs.stat(at(from))).isDirectory()) throw new Error(`${from} is a folder.`);
      await fs.rename(at(from), at(to));
    },
    copy: async (from, to) => fs.copyFile(at(from), at(to), constants.COPYFILE_EXCL),
    remove: async path => {
      await fs.rm(at(path), { recursive: true, force: true });
      if (path === '' || path === 'cache') makeRoots();
    },
    sha256: async path => {
      const hash = createHash('sha256');
      await pipeline(chunksOf(path), hash);
      return hash.digest('hex');
    },
  };
};

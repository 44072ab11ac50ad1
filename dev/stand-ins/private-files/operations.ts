import { bytesToHex } from '@noble/hashes/utils.js';
import { messageOf } from '@/helpers/errors.helper';
import { createQueue } from '@/helpers/queue.helper';
import type { FileEntry } from '@/interfaces';
import { alwaysExists, fileAt, folderAt, split, whenMissing } from './handles';

declare global {
  interface FileSystemFileHandle {
    move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

const read = async (path: string) => (await fileAt(path)).getFile();

const exists = async (path: string): Promise<boolean> => {
  if (alwaysExists(path)) return true;
  const [file, folder] = await Promise.allSettled([
    fileAt(path),
    folderAt(split(path)[0]).then(parent => parent.getDirectoryHandle(split(path)[1])),
  ]);
  return file.status === 'fulfilled' || folder.status === 'fulfilled';
};

const refuseExisting = async (path: string) => {
  if (await exists(path)) throw new Error(`${path} exists already.`);
};

const CHUNK_BYTES = 8 * 1024 * 1024;

async function* chunksOf(blob: Blob) {
  for (let at = 0; at < blob.size; at += CHUNK_BYTES) {
    yield new Uint8Array(await blob.slice(at, at + CHUNK_BYTES).arrayBuffer());
  }
}

/** A sync access handle writes in place, where a writable stream would first copy the file. */
const write = async (path: string, data: Blob | Uint8Array, mode: 'replace' | 'append') => {
  const access = await (await fileAt(path, true)).createSyncAccessHandle();
  try {
    if (mode === 'replace') access.truncate(0);
    let at = access.getSize();
    for await (const chunk of data instanceof Blob ? chunksOf(data) : [data]) {
      if (access.write(chunk, { at }) !== chunk.length) throw new Error('The disk is full.');
      at += chunk.length;
    }
  } finally {
    access.close();
  }
};

const list = async (folder: string): Promise<FileEntry[]> => {
  const handles = [];
  for await (const handle of (await folderAt(folder)).values()) {
    // On a phone the cache lies elsewhere.
    if (folder !== '' || handle.name !== 'cache') handles.push(handle);
  }
  return Promise.all(
    handles.map(async handle => ({
      name: handle.name,
      isFolder: handle.kind === 'directory',
      size: handle instanceof FileSystemFileHandle ? (await handle.getFile()).size : 0,
    }))
  );
};

const operations = {
  read,
  write,
  exists,
  size: async (path: string) => (await read(path)).size,
  list: (folder: string) => list(folder).catch(whenMissing<FileEntry[]>([])),
  makeFolder: async (folder: string) => void (await folderAt(folder, true)),
  readText: async (path: string) =>
    new TextDecoder('utf-8', { ignoreBOM: true }).decode(await (await read(path)).arrayBuffer()),
  readBytes: async (path: string, position: number, length: number) =>
    new Uint8Array(await (await read(path)).slice(position, position + length).arrayBuffer()),
  overwriteBytes: async (path: string, position: number, bytes: Uint8Array) => {
    const access = await (await fileAt(path)).createSyncAccessHandle();
    try {
      access.write(bytes, { at: position });
    } finally {
      access.close();
    }
  },
  appendFile: async (path: string, source: string) => {
    await fileAt(path);
    await write(path, await read(source), 'append');
  },
  move: async (from: string, to: string) => {
    await refuseExisting(to);
    const [parent, name] = split(to);
    await (await fileAt(from)).move(await folderAt(parent), name);
  },
  copy: async (from: string, to: string) => {
    await refuseExisting(to);
    await write(to, await read(from), 'replace');
  },
  remove: async (path: string): Promise<void> => {
    if (alwaysExists(path)) {
      const folder = await folderAt(path);
      for (const { name } of await list(path)) await folder.removeEntry(name, { recursive: true });
      return;
    }
    const [parent, name] = split(path);
    await folderAt(parent)
      .then(folder => folder.removeEntry(name, { recursive: true }))
      .catch(whenMissing(undefined));
  },
  sha256: async (path: string) => {
    const digest = await crypto.subtle.digest('SHA-256', await (await read(path)).arrayBuffer());
    return bytesToHex(new Uint8Array(digest));
  },
};

export type Operations = typeof operations;

export interface Request {
  name: keyof Operations;
  args: unknown[];
}

// A file being written is locked, and one being read must not change, so they take turns.
const inTurn = createQueue();

/** Works only in a Worker, the one place that has sync access handles. */
export const perform = ({ name, args }: Request): Promise<unknown> =>
  inTurn(() => Reflect.apply(operations[name], undefined, args)).catch(error => {
    throw new Error(`${name} ${args[0]}: ${messageOf(error)}`);
  });

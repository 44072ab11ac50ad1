import type { FileService } from '@/interfaces';
import { connectToWorker } from './private-files/client';
import { perform, type Operations } from './private-files/operations';

const send = typeof window === 'undefined' ? perform : connectToWorker();

const operation = <Name extends keyof Operations>(name: Name) =>
  ((...args: unknown[]) => send({ name, args })) as Operations[Name];

const write = operation('write');

/** Read it before the file changes: it is a view of the file, not a copy. */
export const readBlob = operation('read');

/** Replaces the file. Its folder must exist. */
export const writeBlob = (path: string, data: Blob | Uint8Array) => write(path, data, 'replace');

/** The browser's private file system, as strict as the stricter phone. Works in a Worker too. */
export const files: FileService = {
  uri: path => `${location.origin}/private/${path.split('/').map(encodeURIComponent).join('/')}`,
  exists: operation('exists'),
  size: operation('size'),
  list: operation('list'),
  makeFolder: operation('makeFolder'),
  readText: operation('readText'),
  readBytes: operation('readBytes'),
  writeText: (path, text) => writeBlob(path, new TextEncoder().encode(text)),
  appendBytes: (path, bytes) => write(path, bytes, 'append'),
  overwriteBytes: operation('overwriteBytes'),
  appendFile: operation('appendFile'),
  move: operation('move'),
  copy: operation('copy'),
  remove: operation('remove'),
  sha256: operation('sha256'),
};

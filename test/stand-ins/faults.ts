import { truncate } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { FileService } from '@/interfaces';

type Operation = Exclude<keyof FileService, 'uri'>;

interface Write {
  path: string;
  bytes: number;
}

/** Wraps the Node file service so that a test can watch it, kill it or fill its disk. */
export const withFaults = (real: FileService) => {
  const calls: { operation: Operation; path: string }[] = [];
  let mutations = 0;
  let bytesWritten = 0;
  let untilDeath = Infinity;
  let room = Infinity;
  const isDead = () => untilDeath <= 0;

  const refuseIfDead = () => {
    if (isDead()) throw new Error('The process has died.');
  };

  const reading =
    <Rest extends unknown[], Result>(
      operation: Operation,
      run: (path: string, ...rest: Rest) => Promise<Result>
    ) =>
    async (path: string, ...rest: Rest) => {
      refuseIfDead();
      calls.push({ operation, path });
      return run(path, ...rest);
    };

  /** `run` learns whether the process dies during it, and then does only part of its work. */
  const mutating = <Rest extends unknown[]>(
    operation: Operation,
    run: (dying: boolean, path: string, ...rest: Rest) => Promise<void>
  ) =>
    reading(operation, async (path, ...rest: Rest) => {
      mutations += 1;
      untilDeath -= 1;
      await run(isDead(), path, ...rest);
      refuseIfDead();
    });

  const writing = <Rest extends unknown[]>(
    operation: Operation,
    run: (path: string, ...rest: Rest) => Promise<void>,
    measure: (path: string, ...rest: Rest) => Write | Promise<Write>
  ) =>
    mutating(operation, async (dying, first, ...rest: Rest) => {
      const { path, bytes } = await measure(first, ...rest);
      await run(first, ...rest);
      const kept = Math.min(dying ? Math.floor(bytes / 2) : bytes, room);
      room -= kept;
      bytesWritten += kept;
      if (kept === bytes) return;
      await truncate(fileURLToPath(real.uri(path)), (await real.size(path)) - (bytes - kept));
      refuseIfDead();
      throw new Error('No space left on device.');
    });

  const files: FileService = {
    uri: real.uri,
    exists: reading('exists', real.exists),
    size: reading('size', real.size),
    list: reading('list', real.list),
    readText: reading('readText', real.readText),
    readBytes: reading('readBytes', real.readBytes),
    sha256: reading('sha256', real.sha256),
    writeText: writing('writeText', real.writeText, (path, text) => ({
      path,
      bytes: Buffer.byteLength(text),
    })),
    appendBytes: writing('appendBytes', real.appendBytes, (path, { length }) => ({
      path,
      bytes: length,
    })),
    appendFile: writing('appendFile', real.appendFile, async (path, source) => ({
      path,
      bytes: await real.size(source),
    })),
    copy: writing('copy', real.copy, async (from, path) => ({
      path,
      bytes: await real.size(from),
    })),
    overwriteBytes: mutating(
      'overwriteBytes',
      async (dying, path, position: number, bytes: Uint8Array) => {
        if (!dying) await real.overwriteBytes(path, position, bytes);
      }
    ),
    makeFolder: mutating('makeFolder', async (dying, path) => {
      if (!dying) await real.makeFolder(path);
    }),
    move: mutating('move', async (dying, from, to: string) => {
      if (!dying) await real.move(from, to);
    }),
    remove: mutating('remove', async (dying, path) => {
      if (!dying) return real.remove(path);
      const inside = await real.list(path).catch(() => []);
      for (const { name } of inside.slice(inside.length / 2)) await real.remove(`${path}/${name}`);
    }),
  };

  const faults = {
    /** Every call since the last `resetCounts`, with its first path. */
    calls,
    /** How many of those calls change the disk. */
    mutations: () => mutations,
    getBytesWritten: () => bytesWritten,
    resetCounts: () => {
      calls.length = 0;
      mutations = 0;
      bytesWritten = 0;
    },
    /** The `nth` change from now (1 is the next) stops half-way, and every later call rejects. */
    dieAt: (nth: number) => void (untilDeath = nth),
    /** Ends the process now, so that its background work cannot touch a relaunch's files. */
    die: () => void (untilDeath = 0),
    isDead,
    refuseIfDead,
    /** The disk takes this many more bytes, and the write that passes them is cut short. */
    fillAfter: (bytes: number) => void (room = bytes),
  };

  return { files, faults };
};

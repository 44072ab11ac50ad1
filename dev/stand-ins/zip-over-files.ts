import { configure, Reader, ZipReader, ZipWriter } from '@zip.js/zip.js/index-native.js';
import type { ArchiveEntry, ArchiveService, FileService, TransferOptions } from '@/interfaces';

// Every chunk costs two calls to the file service, so they are large.
configure({ useWebWorkers: false, chunkSize: 1024 * 1024 });

class FileSource extends Reader<string> {
  constructor(
    private files: FileService,
    private path: string
  ) {
    super(path);
  }

  async init() {
    this.size = await this.files.size(this.path);
  }

  readUint8Array(position: number, length: number) {
    return this.files.readBytes(this.path, position, length);
  }
}

const sizeOf = (entries: { size: number }[]) => entries.reduce((sum, { size }) => sum + size, 0);

/** The options for one entry, which starts `done` bytes into the whole transfer. */
const tracking = ({ onProgress, signal }: TransferOptions, done: number, total: number) => ({
  signal,
  onprogress: (bytes: number) => onProgress?.(Math.min(1, (done + bytes) / (total || 1))),
});

/** Streams real ZIPs through any file service, so the dev app and the tests share it. */
export const createArchive = (files: FileService): ArchiveService => {
  const sinkTo = async (path: string) => {
    await files.writeText(path, '');
    return new WritableStream<Uint8Array>({ write: chunk => files.appendBytes(path, chunk) });
  };

  const walk = async (folder: string, prefix = ''): Promise<ArchiveEntry[]> => {
    const found: ArchiveEntry[][] = [];
    for (const { name, isFolder, size } of await files.list(folder)) {
      const path = prefix + name + (isFolder ? '/' : '');
      found.push([{ path, size, isFolder }], isFolder ? await walk(`${folder}/${name}`, path) : []);
    }
    return found.flat();
  };

  // Hostile names are listed as they are, as on a phone: refusing them is the app's job.
  const read = async (archive: string) => {
    const reader = new ZipReader(new FileSource(files, archive));
    const entries = await reader.getEntries({ filenameValidation: 'tolerant' });
    return entries.map(entry => ({ entry, path: entry.filename, size: entry.uncompressedSize }));
  };

  return {
    zip: async (folder, archive, options = {}) => {
      if (!(await files.exists(folder))) throw new Error(`${folder} does not exist.`);
      const entries = await walk(folder);
      const total = sizeOf(entries);
      const writer = new ZipWriter(await sinkTo(archive), { level: 0 });
      let done = 0;
      for (const { path, size, isFolder } of entries) {
        const source = isFolder ? undefined : new FileSource(files, `${folder}/${path}`);
        await writer.add(path, source, { directory: isFolder, ...tracking(options, done, total) });
        done += size;
      }
      options.signal?.throwIfAborted();
      await writer.close();
    },

    entries: async archive =>
      (await read(archive)).map(({ entry, ...rest }) => ({ ...rest, isFolder: entry.directory })),

    unzip: async (archive, folder, options = {}) => {
      const isWanted = ({ path }: { path: string }) =>
        options.only?.some(wanted => `${path}/`.startsWith(`${wanted}/`)) ?? true;
      const entries = (await read(archive)).filter(isWanted);
      const total = sizeOf(entries);
      let done = 0;
      for (const { entry, path, size } of entries) {
        if (path.split(/[\\/]/).includes('..')) throw new Error(`${path} leaves the folder.`);
        const names = [folder, ...path.split('/').filter(Boolean)];
        await files.makeFolder((entry.directory ? names : names.slice(0, -1)).join('/'));
        if (entry.directory) continue;
        await entry.getData(await sinkTo(names.join('/')), {
          checkCrc32: true,
          ...tracking(options, done, total),
        });
        done += size;
      }
      options.signal?.throwIfAborted();
    },
  };
};

import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { FileService, SharedFile } from '@/interfaces';

interface Handed extends SharedFile {
  name: string;
  read: () => Buffer;
}

export const createShare = (files: FileService) => {
  const shared: Handed[] = [];
  const opened: Handed[] = [];

  const accept = async ({ path, mimeType }: SharedFile): Promise<Handed> => {
    if (!/^cache\/[ -~]+$/.test(path)) throw new Error(`${path} is no ASCII path in cache/.`);
    if (!(await files.exists(path))) throw new Error(`${path} does not exist.`);
    const read = () => readFileSync(fileURLToPath(files.uri(path)));
    return { path, mimeType, name: basename(path), read };
  };

  return {
    /** Every file handed to the share sheet, oldest first. */
    shared,
    opened,
    share: async (list: SharedFile[]) => void shared.push(...(await Promise.all(list.map(accept)))),
    open: async (file: SharedFile) => void opened.push(await accept(file)),
  };
};

import type { FileService } from '@/interfaces';

export type FileStatus = 'ok' | 'altered' | 'missing';

/** Hashes the file again and compares it with the hash on record. */
export const checkFile = async (
  files: FileService,
  path: string,
  sha256: string
): Promise<FileStatus> => {
  if (!(await files.exists(path))) return 'missing';
  return (await files.sha256(path)) === sha256 ? 'ok' : 'altered';
};

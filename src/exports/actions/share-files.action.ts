import { Refusal } from '@/helpers/errors.helper';
import type { SharedFile } from '@/interfaces';
import type { Workspace } from '@/storage';

/** Exports are in the cache directory, which the OS may purge when storage is low. */
const assertFileExists = async ({ services }: Workspace, { path }: SharedFile) => {
  if (!(await services.files.exists(path))) {
    throw new Refusal('This file was cleared to free storage. Generate it again.');
  }
};

export const shareFiles = async (workspace: Workspace, files: SharedFile[]): Promise<void> => {
  await Promise.all(files.map(file => assertFileExists(workspace, file)));
  await workspace.services.share.share(files);
};

export const openFile = async (workspace: Workspace, file: SharedFile): Promise<void> => {
  await assertFileExists(workspace, file);
  await workspace.services.share.open(file);
};

import type { FileService } from '@/interfaces';

/** Every file under a folder, with its path from there. An aborted listing stops short. */
export const listTree = async (files: FileService, root: string, signal?: AbortSignal) => {
  const found: { path: string; size: number }[] = [];
  const visit = async (folder: string) => {
    for (const { name, isFolder, size } of await files.list(folder)) {
      if (!isFolder) found.push({ path: `${folder}/${name}`.slice(root.length + 1), size });
      else if (!signal?.aborted) await visit(`${folder}/${name}`);
    }
  };
  await visit(root);
  return found;
};

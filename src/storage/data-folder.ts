import type { FileService } from '@/interfaces';

// All records live in `data.<n>/`. A restore fills the next one and then writes `data.<n>.ready`
// beside it, which is the one step that switches over. The mark is outside the folder so that no
// backup can carry it. `index.<n>/` holds what can be rebuilt from `data.<n>/`.

export const dataFolderOf = (n: number) => `data.${n}`;
export const indexFolderOf = (n: number) => `index.${n}`;
const readyMarkOf = (n: number) => `data.${n}.ready`;

export const markReady = (files: FileService, n: number) => files.writeText(readyMarkOf(n), '');

export const removeDataFolder = async (files: FileService, n: number) => {
  for (const path of [readyMarkOf(n), indexFolderOf(n), dataFolderOf(n)]) await files.remove(path);
};

/** The current folder's number, and those of folders that were replaced or never finished. */
export const findDataFolders = async (files: FileService) => {
  const names = (await files.list('')).map(entry => entry.name);
  const numbers = names
    .flatMap(name => /^data\.(\d+)$/.exec(name)?.[1] ?? [])
    .map(Number)
    .sort((a, b) => b - a);
  const current = numbers.find(n => names.includes(readyMarkOf(n))) ?? numbers.at(-1) ?? 1;
  return { current, others: numbers.filter(n => n !== current) };
};

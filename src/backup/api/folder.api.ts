import type { Services, TransferOptions } from '@/interfaces';
import { STORAGE_FULL } from '@/storage';
import { timeInName } from '../helpers/name.helper';
import { explainFolderFault } from '../helpers/refusals.helper';

export interface StoredBackup {
  name: string;
  size: number;
  /** Null when its name doesn't say. */
  madeAt: string | null;
}

const FAT32_LIMIT = 2 ** 32;

const whenReading = explainFolderFault({
  full: STORAGE_FULL,
  failed: 'The backup folder could not be read.',
});

/** Newest first, and then the folder's other ZIPs, since a backup may have been renamed. */
export const listBackups = async ({ backupFolder }: Services): Promise<StoredBackup[]> => {
  const order = ({ madeAt, name }: StoredBackup) => `${madeAt ?? ''} ${name}`;
  return (await backupFolder.list().catch(whenReading))
    .filter(({ name }) => /^[^.].*\.zip$/i.test(name))
    .map(file => ({ ...file, madeAt: timeInName(file.name) }))
    .sort((a, b) => (order(a) < order(b) ? 1 : -1));
};

export const copyOut = async (
  { backupFolder, files }: Services,
  path: string,
  name: string,
  options: TransferOptions
): Promise<void> => {
  const advice =
    (await files.size(path)) >= FAT32_LIMIT
      ? ' A card or drive formatted as FAT32 takes no file over 4 GB.'
      : '';
  await backupFolder.put(path, name, options).catch(
    explainFolderFault({
      full: `The backup folder is full. Delete an old backup there, or choose another folder.${advice}`,
      failed: `The backup could not be written to the folder.${advice}`,
    })
  );
};

export const copyIn = (services: Services, name: string, path: string, options: TransferOptions) =>
  services.backupFolder.take(name, path, options).catch(whenReading);

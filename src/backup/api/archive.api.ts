import { Refusal } from '@/helpers/errors.helper';
import type { ArchiveService, FileService, Services, TransferOptions } from '@/interfaces';
import { checkFile, decodeDocument, isStorageFull, NewerFormat, STORAGE_FULL } from '@/storage';
import {
  firstDifference,
  MANIFEST,
  manifestSchema,
  type ListedFile,
  type Manifest,
} from '../helpers/manifest.helper';
import { inTurns, stopIfAborted } from '../helpers/progress.helper';
import { Damaged, Unusable } from '../helpers/refusals.helper';
import { zipIn } from './scratch.api';

/** It is read whole. This is room for a terabyte of photos. */
const LARGEST_MANIFEST = 128e6;

const foreign = () => new Unusable('This file is not an Asfound backup.');

const leavesItsFolder = (path: string) =>
  /^([\\/]|[a-z]:)/i.test(path) || path.split(/[\\/]/).includes('..');

export const unpack = async (
  services: Services,
  ...[zip, folder, options = {}]: Parameters<ArchiveService['unzip']>
): Promise<void> => {
  try {
    await services.archive.unzip(zip, folder, options);
  } catch (error) {
    stopIfAborted(options);
    if (await isStorageFull(services, error)) throw new Refusal(STORAGE_FULL);
    throw new Damaged('part of it can’t be unpacked');
  }
};

const filesInZip = async ({ archive, files }: Services, zip: string) => {
  // iOS can list a ZIP without its end as empty.
  const entries = await archive.entries(zip).catch(() => []);
  if (entries.length === 0) {
    const start = String.fromCharCode(...(await files.readBytes(zip, 0, 4)));
    throw 'PK\x03\x04'.startsWith(start) ? new Damaged('the file was cut short') : foreign();
  }
  if (entries.some(({ path }) => leavesItsFolder(path))) {
    throw new Unusable('This ZIP has paths that leave its folder, so it is not safe to unpack.');
  }
  return entries.filter(entry => !entry.isFolder);
};

/** Reads the manifest of the ZIP in `scratch`, and holds the ZIP's list of files to it. */
export const readManifest = async (services: Services, scratch: string): Promise<Manifest> => {
  const entries = await filesInZip(services, zipIn(scratch));
  const own = entries.find(({ path }) => path === MANIFEST);
  if (!own || own.size > LARGEST_MANIFEST) throw foreign();

  await unpack(services, zipIn(scratch), scratch, { only: [MANIFEST] });
  const manifest = await services.files
    .readText(`${scratch}/${MANIFEST}`)
    .then(text => decodeDocument('backup', manifestSchema, text).data)
    .catch((error: unknown) => {
      throw error instanceof NewerFormat
        ? error
        : new Damaged('its list of contents can’t be read');
    });

  const odd = firstDifference(
    manifest.files,
    entries.filter(entry => entry !== own)
  );
  if (odd !== undefined) throw new Damaged(`it differs from its list of contents at ${odd}`);
  return manifest;
};

/** Holds each unpacked file to the hash that it had when it was backed up. */
export const checkUnpacked = (
  files: FileService,
  folder: string,
  listed: ListedFile[],
  options: TransferOptions
): Promise<void> =>
  inTurns(listed, options, async ({ path, sha256 }) => {
    if ((await checkFile(files, `${folder}/${path}`, sha256)) === 'ok') return;
    throw new Damaged(`${path} is not as it was when it was backed up`);
  });

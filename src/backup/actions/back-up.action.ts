import { Refusal } from '@/helpers/errors.helper';
import type { Moment } from '@/interfaces';
import { finishDeletions, pauseStamping } from '@/jobs';
import { changeSettings, settingsOf } from '@/profile';
import { encodeDocument, listTree, type Workspace } from '@/storage';
import { checkUnpacked, readManifest, unpack } from '../api/archive.api';
import { copyIn, copyOut, listBackups } from '../api/folder.api';
import { surveyRecords } from '../api/records.api';
import { clearAway, emptyFolder, SCRATCH, transfers, zipIn } from '../api/scratch.api';
import { batchesOf, roomToCheck } from '../helpers/batches.helper';
import {
  firstDifference,
  getLastBackupSettings,
  MANIFEST,
  manifestSettingsSchema,
  type ListedFile,
  type Manifest,
  type SizedFile,
} from '../helpers/manifest.helper';
import { backupName } from '../helpers/name.helper';
import { inTurns, step, stopIfAborted, type Watcher } from '../helpers/progress.helper';
import { requireRoom, Unusable } from '../helpers/refusals.helper';

const ZIP = zipIn(SCRATCH.backup);
const ATTEMPTS = 3;

const listData = async ({ services, dataFolder }: Workspace, { signal }: Watcher) =>
  (await listTree(services.files, dataFolder, signal)).filter(({ path }) => path !== MANIFEST);

const pack = async (
  workspace: Workspace,
  found: SizedFile[],
  createdAt: Moment,
  watcher: Watcher
) => {
  const { dataFolder, services } = workspace;
  const files: ListedFile[] = [];
  await inTurns(found, step(watcher, 'Checking your records', 0, 12), async file =>
    files.push({ ...file, sha256: await services.files.sha256(`${dataFolder}/${file.path}`) })
  );
  const manifest: Manifest = {
    createdAt,
    appVersion: services.system.appVersion,
    settings: manifestSettingsSchema.parse({ ...settingsOf(workspace), lastBackupAt: createdAt }),
    ...(await surveyRecords(
      workspace,
      dataFolder,
      files,
      step(watcher, 'Checking your records', 12, 15)
    )),
    files,
  };
  await services.files.writeText(`${dataFolder}/${MANIFEST}`, encodeDocument(manifest, false));
  await services.archive.zip(dataFolder, ZIP, step(watcher, 'Packing the ZIP', 15, 40));
  return manifest;
};

/** A late GPS fix or a signature's picture can still be saved meanwhile. Then it starts over. */
const packAtRest = async (workspace: Workspace, createdAt: Moment, watcher: Watcher) => {
  const resume = await pauseStamping(workspace);
  try {
    await finishDeletions(workspace);
    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
      const before = await listData(workspace, watcher);
      await requireRoom(workspace.services, roomToCheck(before));
      const packed = pack(workspace, before, createdAt, watcher);
      await Promise.allSettled([packed]);
      const changed = firstDifference(before, await listData(workspace, watcher));
      stopIfAborted(watcher);
      if (changed === undefined) return await packed;
      await workspace.services.files.remove(ZIP);
    }
    throw new Refusal('Your jobs kept changing during the backup. Wait a moment and try again.');
  } finally {
    resume();
  }
};

/** Reads the folder's copy back and hashes every file in it, a batch at a time to spare the disk. */
const checkCopy = async (workspace: Workspace, name: string, made: Manifest, watcher: Watcher) => {
  const { services } = workspace;
  const { signal } = watcher;
  const unpacked = `${SCRATCH.backup}/unpacked`;
  await services.files.remove(ZIP);
  // Again, because the user's folder may be on this same disk.
  await requireRoom(services, roomToCheck(made.files));
  await copyIn(services, name, ZIP, step(watcher, 'Checking the copy', 60, 72));
  try {
    const { files } = await readManifest(services, SCRATCH.backup);
    await inTurns(batchesOf(files), step(watcher, 'Checking the copy', 72, 100), async batch => {
      await unpack(services, ZIP, unpacked, { only: batch.only, signal });
      await checkUnpacked(services.files, unpacked, batch.files, { signal });
      await services.files.remove(unpacked);
    });
  } catch (error) {
    if (!(error instanceof Unusable)) throw error;
    throw new Refusal(
      'The copy in the folder did not match your records. Try again, or choose another folder.'
    );
  }
};

/** Resolves only once the copy in the user's folder is known to be whole. */
export const backUp = (workspace: Workspace, watcher: Watcher = {}) =>
  transfers(workspace)(async () => {
    const { dataFolder, services } = workspace;
    const createdAt = services.clock.now();
    const name = backupName(
      createdAt,
      (await listBackups(services)).map(file => file.name)
    );
    try {
      await emptyFolder(workspace, SCRATCH.backup);
      const manifest = await packAtRest(workspace, createdAt, watcher);
      await copyOut(services, ZIP, name, step(watcher, 'Copying to the folder', 40, 60));
      try {
        await checkCopy(workspace, name, manifest, watcher);
      } catch (error) {
        // An unchecked copy would be trusted on the day that it is needed.
        await Promise.allSettled([services.backupFolder.remove(name)]);
        throw error;
      }
      await changeSettings(workspace, getLastBackupSettings(manifest));
      return { name, manifest };
    } finally {
      await clearAway(workspace, `${dataFolder}/${MANIFEST}`, SCRATCH.backup);
    }
  });

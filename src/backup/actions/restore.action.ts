import { pauseStamping } from '@/jobs';
import type { Workspace } from '@/storage';
import { checkUnpacked, readManifest, unpack } from '../api/archive.api';
import { copyIn, type StoredBackup } from '../api/folder.api';
import { findLosses, type Losses } from '../api/losses.api';
import { surveyRecords } from '../api/records.api';
import { clearAway, emptyFolder, SCRATCH, transfers, zipIn } from '../api/scratch.api';
import { bytesOf, JUST_RESTORED, MANIFEST, type Manifest } from '../helpers/manifest.helper';
import { step, stopIfAborted, type Watcher } from '../helpers/progress.helper';
import { Damaged, requireRoom } from '../helpers/refusals.helper';

const ZIP = zipIn(SCRATCH.restore);

export interface OpenedBackup {
  manifest: Manifest;
  losses: Losses;
}

/** Copies a backup in and says what it holds. `restoreBackup` or `closeBackup` must follow. */
export const openBackup = (
  workspace: Workspace,
  { name, size }: Pick<StoredBackup, 'name' | 'size'>,
  watcher: Watcher = {}
): Promise<OpenedBackup> =>
  transfers(workspace)(async () => {
    const { services } = workspace;
    try {
      await emptyFolder(workspace, SCRATCH.restore);
      // The ZIP and its contents, so that nobody waits for a copy that can't be unpacked.
      await requireRoom(services, 2 * size);
      await copyIn(services, name, ZIP, step(watcher, 'Reading the backup', 0, 90));
      const manifest = await readManifest(services, SCRATCH.restore);
      const comparing = step(watcher, 'Comparing with this phone', 90, 100);
      const losses = await findLosses(workspace, manifest, comparing);
      stopIfAborted(watcher);
      return { manifest, losses };
    } catch (error) {
      await clearAway(workspace, SCRATCH.restore);
      throw error;
    }
  });

export const closeBackup = (workspace: Workspace): Promise<void> =>
  transfers(workspace)(() => clearAway(workspace, SCRATCH.restore));

const fill = async (workspace: Workspace, folder: string, manifest: Manifest, watcher: Watcher) => {
  const { services } = workspace;
  await requireRoom(services, bytesOf(manifest.files));
  await unpack(services, ZIP, folder, step(watcher, 'Unpacking', 0, 60));
  await checkUnpacked(
    services.files,
    folder,
    manifest.files,
    step(watcher, 'Checking every file', 60, 92)
  );

  const reading = step(watcher, 'Checking every job', 92, 100);
  const { flaws } = await surveyRecords(workspace, folder, manifest.files, reading);
  const known = new Set(manifest.flaws.map(flaw => flaw.path));
  const unreadable = flaws.find(
    ({ path, problem }) => problem === 'unreadable' && !known.has(path)
  );
  if (unreadable) throw new Damaged(`the record in ${unreadable.path} can’t be read`);

  await services.files.remove(`${folder}/${MANIFEST}`);
  await services.files.writeText(
    `${folder}/${JUST_RESTORED}`,
    JSON.stringify({ ...manifest, flaws })
  );
  stopIfAborted(watcher);
};

/** Replaces all data with the opened backup's. If it rejects, nothing has changed. */
export const restoreBackup = (
  workspace: Workspace,
  { manifest }: OpenedBackup,
  watcher: Watcher = {}
): Promise<void> =>
  transfers(workspace)(async () => {
    const resume = await pauseStamping(workspace);
    try {
      // The launch that follows clears the ZIP away.
      await workspace.replaceData(folder => fill(workspace, folder, manifest, watcher));
    } catch (error) {
      await clearAway(workspace, SCRATCH.restore);
      resume();
      throw error;
    }
  });

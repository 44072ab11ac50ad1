import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync, zipSync } from 'fflate';
import { backUp, listBackups, openBackup, restoreBackup } from '@/backup';
import { listJobs, readJob } from '@/jobs';
import { listTree } from '@/storage';
import { launchApp, relaunch, type TestApp } from './app';

/** Chooses the folder and backs up. `zip` is where the copy lies on this computer. */
export const makeBackup = async ({ workspace, services }: TestApp, watcher = {}) => {
  await services.backupFolder.choose();
  const made = await backUp(workspace, watcher);
  return { ...made, zip: join(services.backupFolder.directory(), made.name) };
};

/** A fresh install that can see the other one's backups. */
export const newPhone = async (old: TestApp) => {
  const app = await launchApp();
  app.services.backupFolder.set({ directory: old.services.backupFolder.directory() });
  return app;
};

export const openNewest = async ({ workspace, services }: TestApp, watcher = {}) => {
  await services.backupFolder.choose();
  return openBackup(workspace, (await listBackups(services))[0], watcher);
};

/** Gives the app as it reopens afterward. */
export const restoreNewest = async (app: TestApp, watcher = {}) => {
  await restoreBackup(app.workspace, await openNewest(app, watcher), watcher);
  return relaunch(app);
};

export const readAllJobs = async ({ workspace }: TestApp) =>
  Promise.all((await listJobs(workspace)).map(({ id }) => readJob(workspace, id)));

/** The hash of every file in the data folder, by path. */
export const hashesOf = async ({ workspace: { dataFolder }, services: { files } }: TestApp) =>
  Object.fromEntries(
    await Promise.all(
      (await listTree(files, dataFolder)).map(async ({ path }) => [
        path,
        await files.sha256(`${dataFolder}/${path}`),
      ])
    )
  );

/** Packs a ZIP again with another tool, after `change` has edited its files. */
export const repack = (zip: string, change: (files: Record<string, Uint8Array>) => void) => {
  const files = unzipSync(readFileSync(zip));
  change(files);
  writeFileSync(zip, zipSync(files));
};

/** Taps Cancel as soon as this step begins. */
export const cancelingAt = (label: string) => {
  const abort = new AbortController();
  return { signal: abort.signal, onStep: step => step.label === label && abort.abort() };
};

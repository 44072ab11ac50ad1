import { cpSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { finishStamps, listJobs, readDamageTypes } from '@/jobs';
import { settingsOf } from '@/profile';
import { profileDocument } from '@/profile/api/profile.api';
import { launch } from '@/startup/launch';
import { ensureInkImages, readTemplates } from '@/waivers';
import { createTestServices } from '../stand-ins';
import { readAllJobs } from '../support/backup';
import { tempFolder } from '../support/temp-folder';

/** Launches the install at `root`, or a fresh one, on a disk with `freeBytes` left. */
export const startApp = async (root?: string, freeBytes = Infinity) => {
  const services = createTestServices({ root });
  services.faults.fillAfter(freeBytes);
  const app = { services, workspace: await launch(services, () => {}), isDataReplaced: false };
  app.workspace.replaced.on(() => (app.isDataReplaced = true));
  return app;
};

/** Rejects all further file operations, and waits for those in flight. */
export const killApp = async ({ services, workspace }) => {
  services.faults.die();
  await Promise.allSettled([workspace.close()]);
};

/** Copies the files, settings and backups of the install at `root`. Returns the copy's root. */
export const cloneInstall = (root: string) => {
  const directory = tempFolder();
  cpSync(dirname(root), directory, { recursive: true });
  return join(directory, 'app');
};

export const deleteInstall = (root: string) =>
  rmSync(dirname(root), { recursive: true, maxRetries: 3 });

/** Reopens the workspace after a restore, and renders pending stamps and ink images. */
export const finishBackgroundWork = async app => {
  if (app.isDataReplaced) app.workspace = await launch(app.services, () => {});
  app.isDataReplaced = false;
  for (const { id } of await listJobs(app.workspace)) {
    await finishStamps(app.workspace, id);
    await ensureInkImages(app.workspace, id);
  }
};

/** A UUID, or the UUID prefix in a photo's file name. */
const RANDOM_ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}|(?<=-)[0-9a-f]{8}(?=\.jpg)/g;

/** The user-visible state of the idle app, without random ids and `ignoredKeys`. */
export const readVisibleState = async (app, ignoredKeys = []) => {
  await finishBackgroundWork(app);
  const state = {
    profile: await profileDocument(app.workspace).read(),
    settings: settingsOf(app.workspace),
    templates: await readTemplates(app.workspace),
    damageTypes: await readDamageTypes(app.workspace),
    jobs: await readAllJobs(app),
  };
  const omitIgnoredKeys = (key, value) => (ignoredKeys.includes(key) ? undefined : value);
  return JSON.parse(JSON.stringify(state, omitIgnoredKeys).replace(RANDOM_ID, 'id'));
};

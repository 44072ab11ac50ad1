import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { finishStamps } from '@/jobs';
import { settingsOf } from '@/profile';
import { addJob, relaunch, setUpApp } from '../../../test/support/app';
import {
  cancelingAt,
  hashesOf,
  makeBackup,
  newPhone,
  readAllJobs,
  repack,
  restoreNewest,
} from '../../../test/support/backup';
import { addPhoto } from '../../../test/support/photos';
import { listBackups } from '../api/folder.api';
import { MANIFEST } from '../helpers/manifest.helper';
import { backUp } from './back-up.action';

const setUp = async () => {
  const app = await setUpApp();
  const job = await addJob(app);
  await addPhoto(app, job);
  return { ...app, job, folder: app.services.backupFolder };
};

const expectNoTrace = async ({ workspace, services, folder }) => {
  expect(readdirSync(folder.directory())).toEqual([]);
  expect(await services.files.exists('backing-up')).toBe(false);
  expect(await services.files.exists(`${workspace.dataFolder}/${MANIFEST}`)).toBe(false);
  expect(settingsOf(workspace).lastBackupAt).toBeNull();
};

/** Runs `then` each time a service's method has done its work. */
const after = (service, method, then) => {
  const real = service[method];
  service[method] = (...args) => real(...args).then(() => then(...args));
};

test('the ZIP is the data folder and its manifest, named for its time, with no plan in it', async () => {
  const app = await setUp();
  const before = await hashesOf(app);
  const fractions = [];
  const { name, zip } = await makeBackup(app, { onStep: step => fractions.push(step.fraction) });

  expect(name).toBe('Asfound-backup-2027-04-14-091244.zip');
  const { [MANIFEST]: manifest, ...rest } = unzipSync(readFileSync(zip), {
    filter: entry => !entry.name.endsWith('/'),
  });
  const hashes = Object.entries(rest).map(([path, bytes]) => [
    path,
    createHash('sha256').update(bytes).digest('hex'),
  ]);
  expect(Object.fromEntries(hashes)).toEqual(before);
  expect(await app.services.files.exists('entitlement')).toBe(true);
  expect(Buffer.from(manifest).toString()).not.toMatch(/entitlement|"plan"/);

  expect(await hashesOf(app)).toEqual(before);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
  const again = await relaunch(app);
  expect(settingsOf(again.workspace).lastBackupAt).toBe('2027-04-14T09:12:44.000-04:00');
  expect(again.notices).toEqual([]);
});

test('a backup replaces none from the same second, and the newest is listed first', async () => {
  const app = await setUp();
  await Promise.all([makeBackup(app), makeBackup(app)]);
  app.services.clock.advance(1000);
  await makeBackup(app);
  for (const name of ['spring.ZIP', 'notes.txt', '._spring.zip']) {
    writeFileSync(join(app.folder.directory(), name), '');
  }
  expect((await listBackups(app.services)).map(({ name }) => name)).toEqual([
    'Asfound-backup-2027-04-14-091245.zip',
    'Asfound-backup-2027-04-14-091244_2.zip',
    'Asfound-backup-2027-04-14-091244.zip',
    'spring.ZIP',
  ]);
});

test.each([
  ['is gone', app => app.folder.set({ folder: 'gone' }), /can’t be reached/],
  [
    'goes during the backup',
    app => after(app.services.archive, 'zip', () => app.folder.set({ folder: 'gone' })),
    /can’t be reached/,
  ],
  ['is full', app => app.folder.set({ folder: 'full' }), /backup folder is full/],
  [
    'takes the last of the phone’s space',
    app => after(app.folder, 'put', () => app.services.disk.set(30e6)),
    /too little space/,
  ],
])('a folder that %s is named as the cause', async (_, arrange, cause) => {
  const app = await setUp();
  await app.folder.choose();
  arrange(app);
  await expect(backUp(app.workspace)).rejects.toThrow(cause);
  await expectNoTrace(app);
});

test('too little space is refused before any photo is read', async () => {
  const app = await setUp();
  app.services.disk.set(40e6);
  app.services.faults.resetCounts();
  await expect(makeBackup(app)).rejects.toThrow('needs 50 MB free for this, and has 40 MB');
  expect(app.services.faults.calls.filter(call => call.operation === 'sha256')).toEqual([]);
  await expectNoTrace(app);
});

test.each([
  ['cut short', zip => truncateSync(zip, 3000)],
  [
    'changed by one bit',
    zip => {
      const bytes = readFileSync(zip);
      bytes[bytes.indexOf('Exif')] ^= 1;
      writeFileSync(zip, bytes);
    },
  ],
  [
    'a sound ZIP of the wrong bytes',
    zip =>
      repack(
        zip,
        files => (files[Object.keys(files).find(path => path.endsWith('.jpg'))][99] ^= 1)
      ),
  ],
])('a copy in the folder that is %s is no success, and is removed', async (_, spoil) => {
  const app = await setUp();
  after(app.folder, 'put', (_path, name) => spoil(join(app.folder.directory(), name)));
  await expect(makeBackup(app)).rejects.toThrow('did not match your records');
  await expectNoTrace(app);
});

test.each([
  'Checking your records',
  'Packing the ZIP',
  'Copying to the folder',
  'Checking the copy',
])('Cancel at "%s" leaves nothing behind, and stamping goes on', async label => {
  const app = await setUp();
  await expect(makeBackup(app, cancelingAt(label))).rejects.toThrow('canceled');
  await expectNoTrace(app);
  expect((await addPhoto(app, app.job)).stamp).not.toBeNull();
});

test('a save during the zipping starts it over, and is in the backup', async () => {
  const app = await setUp();
  const saves = [() => addPhoto(app, app.job, { stop: 'back', stamped: false })];
  after(app.services.archive, 'zip', () => saves.pop()?.());
  await makeBackup(app);

  const restored = await restoreNewest(await newPhone(app));
  const { photos } = await finishStamps(restored.workspace, app.job.id);
  expect(photos.map(photo => photo.stamp !== null)).toEqual([true, true]);
});

test('data that never stops changing is refused', async () => {
  const app = await setUp();
  after(app.services.archive, 'zip', () => addJob(app));
  await expect(makeBackup(app)).rejects.toThrow('kept changing');
  await expectNoTrace(app);
});

test('after a crash, the next launch says so and removes the temporary ZIP', async () => {
  const app = await setUp();
  const jobs = await readAllJobs(app);
  after(app.services.archive, 'zip', app.services.faults.die);
  await expect(makeBackup(app)).rejects.toThrow('died');
  expect(readdirSync(join(app.services.root, 'backing-up'))).toEqual(['backup.zip']);

  const again = await relaunch(app);
  expect(again.notices).toMatchObject([{ title: 'The backup did not finish' }]);
  await expectNoTrace({ ...again, folder: app.folder });
  expect(await readAllJobs(again)).toEqual(jobs);
});

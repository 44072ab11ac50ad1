import { readdirSync, readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { strFromU8, strToU8, zipSync } from 'fflate';
import { sha256OfText } from '@/helpers/hash.helper';
import { changeSettings, settingsOf } from '@/profile';
import { FORMAT_VERSION } from '@/storage';
import { addJob, relaunch, setUpApp } from '../../../test/support/app';
import {
  cancelingAt,
  hashesOf,
  makeBackup,
  openNewest,
  repack,
  restoreNewest,
} from '../../../test/support/backup';
import { addPhoto } from '../../../test/support/photos';
import { MANIFEST } from '../helpers/manifest.helper';
import { closeBackup, openBackup, restoreBackup } from './restore.action';

/** A phone that has moved on since its backup. */
const setUp = async () => {
  const app = await setUpApp();
  await addPhoto(app, await addJob(app));
  const { zip, name } = await makeBackup(app);
  const job = await addJob(app, { customerName: 'Corner Bakery' });
  await changeSettings(app.workspace, { theme: 'dark' });
  const before = await hashesOf(app);

  const expectWhole = async (now = app) => {
    expect(await hashesOf(now)).toEqual(before);
    expect(settingsOf(now.workspace).theme).toBe('dark');
    expect((await addPhoto(now, job)).stamp).not.toBeNull();
    await now.workspace.close();
    expect(readdirSync(now.services.root)).toEqual(['cache', 'data.1', 'entitlement', 'index.1']);
  };
  return { app, zip, name, expectWhole };
};

const original = files => Object.keys(files).find(path => /originals\/.*jpg$/.test(path));
const adding = path => zip => repack(zip, files => (files[path] = strToU8('{}')));
const editingManifest = edit => zip =>
  repack(zip, files => {
    const manifest = JSON.parse(strFromU8(files[MANIFEST]));
    edit(manifest, files);
    files[MANIFEST] = strToU8(JSON.stringify(manifest));
  });

const flipBit = zip => {
  const bytes = readFileSync(zip);
  bytes[bytes.indexOf('Exif')] ^= 1;
  writeFileSync(zip, bytes);
};

const emptyTheJob = editingManifest(({ data }, files) => {
  for (const file of data.files.filter(({ path }) => /job\.\d+\.json$/.test(path))) {
    files[file.path] = strToU8('{}');
    Object.assign(file, { size: 2, sha256: sha256OfText('{}') });
  }
});

test.each([
  ['cut in half', zip => truncateSync(zip, statSync(zip).size >> 1), /cut short/],
  ['of no bytes', zip => truncateSync(zip, 0), /cut short/],
  ['that is no ZIP', zip => writeFileSync(zip, 'Dear customer'), /not an Asfound backup/],
  [
    'of another app',
    zip => writeFileSync(zip, zipSync({ 'manifest.json': strToU8('{}') })),
    /not an Asfound backup/,
  ],
  [
    'of a newer format',
    editingManifest(manifest => Object.assign(manifest, { format: FORMAT_VERSION + 1, data: 0 })),
    /newer version of Asfound/,
  ],
  ['with a path that climbs out', adding('../data.1/profile/profile.9.json'), /leave its folder/],
  ['with a path that climbs by backslashes', adding('jobs\\..\\..\\x'), /leave its folder/],
  ['with an absolute path', adding('/data.2.ready'), /leave its folder/],
  ['with a flipped bit', flipBit, /damaged: part of it can’t be unpacked/],
  [
    'whose photo was changed afterward',
    zip => repack(zip, files => (files[original(files)][99] ^= 1)),
    /damaged: .*front-before.* is not as it was/,
  ],
  [
    'whose photo was taken out',
    zip => repack(zip, files => delete files[original(files)]),
    /damaged: .*front-before/,
  ],
  ['with a document added', adding('profile/profile.9.json'), /damaged: .*profile\.9\.json/],
  ['with a broken manifest', editingManifest(({ data }) => delete data.files), /list of contents/],
  ['with a job that no longer reads', emptyTheJob, /damaged: the record in jobs/],
])('a file %s is refused, and the current data stays whole', async (_, spoil, cause) => {
  const { app, zip, expectWhole } = await setUp();
  spoil(zip);
  await expect(restoreNewest(app)).rejects.toThrow(cause);
  await expectWhole();
});

test.each([
  ['too little space', services => services.disk.set(30e6), /too little space/],
  ['a folder that is gone', services => services.backupFolder.set({ folder: 'gone' }), /reached/],
])('%s stops the reading', async (_, arrange, cause) => {
  const { app, name, expectWhole } = await setUp();
  arrange(app.services);
  await expect(openBackup(app.workspace, { name, size: 0 })).rejects.toThrow(cause);
  await expectWhole();
});

test.each([
  ['too little space', services => services.disk.set(30e6), /too little space/],
  ['a disk that fills', services => services.faults.fillAfter(3000), /storage is full/],
])('%s stops the unpacking', async (_, arrange, cause) => {
  const { app, expectWhole } = await setUp();
  const opened = await openNewest(app);
  arrange(app.services);
  await expect(restoreBackup(app.workspace, opened)).rejects.toThrow(cause);
  app.services.faults.fillAfter(Infinity);
  await expectWhole();
});

test.each([
  'Reading the backup',
  'Comparing with this phone',
  'Unpacking',
  'Checking every file',
  'Checking every job',
])('Cancel at "%s" changes nothing', async label => {
  const { app, expectWhole } = await setUp();
  await expect(restoreNewest(app, cancelingAt(label))).rejects.toThrow('canceled');
  await expectWhole();
});

test('a backup that is only looked at changes nothing', async () => {
  const { app, expectWhole } = await setUp();
  await openNewest(app);
  await closeBackup(app.workspace);
  await expectWhole();
});

test('after a crash, the next launch says so and removes what was unpacked', async () => {
  const { app, expectWhole } = await setUp();
  const opened = await openNewest(app);
  app.services.faults.dieAt(15);
  await expect(restoreBackup(app.workspace, opened)).rejects.toThrow();
  expect(readdirSync(app.services.root)).toContain('data.2');

  const again = await relaunch(app);
  expect(again.notices).toMatchObject([{ title: 'The restore did not finish' }]);
  await expectWhole(again);
});

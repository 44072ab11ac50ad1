import { randomBytes } from 'node:crypto';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync, zipSync } from 'fflate';
import { tempFolder } from '../support/temp-folder';
import { createArchive } from './archive';
import { createFiles } from './files';

const setUp = async () => {
  const root = tempFolder();
  const files = createFiles(root);
  const photo = randomBytes(1_500_000);
  await files.makeFolder('job/photos');
  await files.writeText('job/café.json', '{}');
  await files.writeText('job/empty', '');
  await files.appendBytes('job/photos/a.jpg', photo);
  return { files, photo, archive: createArchive(files), zipPath: join(root, 'a.zip') };
};

test('another reader opens the ZIP, and unzipping gives the same bytes', async () => {
  const { files, photo, archive, zipPath } = await setUp();
  const progress = [];
  await archive.zip('job', 'a.zip', { onProgress: fraction => progress.push(fraction) });

  expect(photo.equals(unzipSync(readFileSync(zipPath))['photos/a.jpg'])).toBe(true);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.at(-1)).toBe(1);
  expect(await archive.entries('a.zip')).toContainEqual({
    path: 'café.json',
    size: 2,
    isFolder: false,
  });

  await archive.unzip('a.zip', 'out');
  for (const path of ['café.json', 'empty', 'photos/a.jpg']) {
    expect(await files.sha256(`out/${path}`)).toBe(await files.sha256(`job/${path}`));
  }
});

test.each([10, 1000, 1_000_000])('a ZIP that lacks its last %i bytes is refused', async lost => {
  const { files, archive, zipPath } = await setUp();
  await archive.zip('job', 'a.zip');
  truncateSync(zipPath, (await files.size('a.zip')) - lost);
  await expect(archive.entries('a.zip')).rejects.toThrow();
});

test('a changed byte fails the unzip', async () => {
  const { archive, zipPath } = await setUp();
  await archive.zip('job', 'a.zip');
  const bytes = readFileSync(zipPath);
  bytes[700_000] ^= 1;
  writeFileSync(zipPath, bytes);
  await expect(archive.unzip('a.zip', 'out')).rejects.toThrow();
});

test('a path that leaves the folder is listed and never unpacked', async () => {
  const { files, archive, zipPath } = await setUp();
  writeFileSync(zipPath, zipSync({ fine: new Uint8Array(900), '../escaped': new Uint8Array(3) }));
  expect((await archive.entries('a.zip')).map(({ path }) => path)).toContain('../escaped');
  await expect(archive.unzip('a.zip', 'out')).rejects.toThrow('leaves the folder');
  expect(await files.size('out/fine')).toBe(900);
  expect(await files.exists('escaped')).toBe(false);
});

test('aborting rejects', async () => {
  const { archive } = await setUp();
  const abort = new AbortController();
  const options = { signal: abort.signal, onProgress: () => abort.abort() };
  await expect(archive.zip('job', 'a.zip', options)).rejects.toMatchObject({ name: 'AbortError' });
});

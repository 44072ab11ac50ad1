import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { FILES_CONTRACT } from '../support/files-contract';
import { filesOf } from './support/files';
import { expect, goOffline, openApp, setStandIns, sharedFiles, test } from './support/fixtures';

const jpeg = () =>
  sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

const shownWidth = (page, path) =>
  page.evaluate(async stored => {
    const image = Object.assign(new Image(), { src: window.services.files.uri(stored) });
    await image.decode();
    return image.width;
  }, path);

test("the browser's file service keeps the contract", async ({ page }) => {
  await openApp(page);
  await page.getByRole('button').first().waitFor();
  const files = filesOf(page);
  for (const [promise, holds] of FILES_CONTRACT) {
    await files.remove('');
    await files.remove('cache');
    await test.step(promise, () => holds(files));
  }
});

test('a stored picture shows after a hard reload, and offline', async ({ page, context }) => {
  await openApp(page);
  await filesOf(page).appendBytes('a #1.jpg', new Uint8Array(await jpeg()));
  await filesOf(page).copy('a #1.jpg', 'b.jpg');

  const devtools = await context.newCDPSession(page);
  await Promise.all([
    page.waitForEvent('load'),
    devtools.send('Page.reload', { ignoreCache: true }),
  ]);
  await page.getByRole('button').first().waitFor();
  expect(await shownWidth(page, 'a #1.jpg')).toBe(40);

  await goOffline(page);
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  await openApp(page);
  expect(await shownWidth(page, 'b.jpg')).toBe(40);
  expect(await filesOf(page).exists('b.jpg')).toBe(true);
});

test('sharing downloads the real ZIP, which outlives the cache', async ({ page }) => {
  await openApp(page);
  const photo = new Uint8Array(await jpeg());
  await filesOf(page).makeFolder('job/photos');
  await filesOf(page).appendBytes('job/photos/front.jpg', photo);

  const download = page.waitForEvent('download');
  await page.evaluate(async () => {
    const { archive, share, files } = window.services;
    await archive.zip('job', 'cache/job.zip');
    await share.share([{ path: 'cache/job.zip', mimeType: 'application/zip' }]);
    await files.remove('cache');
  });

  const [shared] = await sharedFiles(page, 1);
  expect(shared.name).toBe('job.zip');
  expect(unzipSync(shared.bytes)['photos/front.jpg']).toEqual(photo);
  expect(readFileSync(await (await download).path())).toEqual(shared.bytes);
});

test('choices last for the tab, and the plan for every tab', async ({ page, context }) => {
  const seenBy = async tab => {
    await openApp(tab);
    return tab.evaluate(async () => {
      const { billing, camera } = window.services;
      return [(await billing.getPlan()).plan, await camera.permission()];
    });
  };
  await openApp(page);
  await setStandIns(page, { plan: 'yearly', camera: 'denied' });
  expect(await seenBy(page)).toEqual(['yearly', 'denied']);
  expect(await seenBy(await context.newPage())).toEqual(['yearly', 'granted']);
});

test('a browser that withholds its file system is told why', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.addInitScript(() => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException('', 'SecurityError'));
  });
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('private window');
});

test('opening the settings grants what was denied and brings the app forward', async ({ page }) => {
  await openApp(page);
  await setStandIns(page, { camera: 'denied' });
  const onReturn = await page.evaluate(() => {
    const { camera, system } = window.services;
    return new Promise(resolve => {
      system.onForeground(() => resolve(camera.permission()));
      system.openSettings();
    });
  });
  expect(onReturn).toBe('granted');
});

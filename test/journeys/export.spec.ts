import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import exifr from 'exifr';
import { unzipSync } from 'fflate';
import { makeJpeg } from '../support/jpeg';
import { readPdf } from '../support/pdf';
import { isBlue, isDark, isLight, readPixels } from '../support/pixels';
import { shoot, shootStops } from './steps/camera';
import {
  exportOutputs,
  getGenerateButton,
  getOutputCheckbox,
  openExport,
  selectOutputs,
} from './steps/export';
import { goBack, markNoAccess, startJob, stopCard } from './steps/jobs';
import { placePin } from './steps/pins';
import { setUpBusiness } from './steps/profile';
import { backToJob, signWaiver } from './steps/waiver';
import { filesOf } from './support/files';
import { expect, goOffline, setStandIns, sharedFiles, test } from './support/fixtures';

/** From the Jobs tab to the Job page of a new job with one photo. */
const createJobWithPhoto = async (page: Page, jpeg?: Buffer) => {
  await startJob(page);
  await shoot(page, 'Front', jpeg ?? (await makeJpeg()));
  await goBack(page);
  await expect(stopCard(page, 'Front')).toBeVisible();
  await goBack(page);
};

/** The path of the only original of the only job. */
const findOriginalPath = async (page: Page) => {
  const files = filesOf(page);
  const directories = [''];
  for (const directory of directories) {
    for (const { name, isFolder } of await files.list(directory)) {
      const path = directory ? `${directory}/${name}` : name;
      if (/\/originals\/.+\.jpg$/.test(path)) return path;
      if (isFolder) directories.push(path);
    }
  }
  throw new Error('No file matches originals/*.jpg.');
};

test.beforeEach(({ page }) => setUpBusiness(page));

test('acceptance 4: the ZIP has the untouched original, its hash and a stamped copy', async ({
  page,
}) => {
  const jpeg = await makeJpeg({ width: 800, height: 600 });
  await setStandIns(page, { plan: 'yearly' });
  await createJobWithPhoto(page, jpeg);
  await openExport(page);
  await expect(page.getByText('The original matches its hash')).toBeVisible();
  const [zip] = await exportOutputs(page, ['Evidence ZIP']);

  const entries = unzipSync(zip.bytes);
  const { files } = JSON.parse(Buffer.from(entries['manifest.json']).toString());
  const originalEntry = files.find(file => file.path.startsWith('originals/'));
  const original = Buffer.from(entries[originalEntry.path]);
  expect(originalEntry.sha256).toBe(createHash('sha256').update(original).digest('hex'));
  expect(original.equals(jpeg)).toBe(true);
  expect(await exifr.parse(original)).toMatchObject({ Model: 'Test camera', GPSLatitudeRef: 'N' });

  const stampedEntry = files.find(file => file.path.startsWith('stamped/'));
  const stamped = await readPixels(entries[stampedEntry.path]);
  const band = { x: 0, y: 600, width: 800, height: stamped.height - 600 };
  expect(stamped.find(isDark, band).count).toBeGreaterThan(0.7 * band.width * band.height);
  expect(stamped.find(isLight, band).count, 'text pixels in the band').toBeGreaterThan(1000);
});

test('acceptance 12: a whole job through to the full PDF in airplane mode', async ({ page }) => {
  await goOffline(page);
  await startJob(page, { services: ['Gutters'] });
  await markNoAccess(page, 'Right', 'Locked gate');
  const marks = [{ x: 0.75, y: 0.8, color: 'blue', radius: 0.1 }];
  await shoot(page, 'Front', await makeJpeg({ width: 800, height: 600, marks }));
  await placePin(page, { stop: 'Front', x: 0.2, y: 0.3, type: 'Cracked glass' });
  await shootStops(page, ['Back', 'Left', 'Gutters']);
  await signWaiver(page, 'Sample Signer');
  await backToJob(page);
  await openExport(page);
  const [report] = await exportOutputs(page, ['Full report PDF']);

  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  expect(report.name).toMatch(/^418-Alder-Court_\d{4}-\d\d-\d\d_\d{6}_report\.pdf$/);
  const pdf = await readPdf(report.bytes);
  for (const expected of ['Cracked glass', 'Locked gate', 'Exterior electrical', 'Sample Signer']) {
    expect(pdf.text).toContain(expected);
  }
  expect(pdf.text).not.toMatch(/not signed/i);

  // The Front photo is located by its blue mark; its band starts one mark radius below the mark.
  const rendered = await pdf.pages.find(({ text }) => /Front overview/i.test(text)).render(2);
  const mark = rendered.find(isBlue);
  const bandPixel = rendered.at(mark.middle.x, mark.bottom + mark.height / 2 + 4);
  expect(mark.count).toBeGreaterThan(100);
  expect(isDark(bandPixel)).toBe(true);
});

test('buying a plan removes the watermark and enables the ZIP', async ({ page }) => {
  await createJobWithPhoto(page);
  await openExport(page);
  await expect(getOutputCheckbox(page, 'Evidence ZIP')).toBeDisabled();
  const [preview] = await exportOutputs(page, ['Full report PDF']);
  expect((await readPdf(preview.bytes)).text).toContain('Preview');

  await page.getByRole('button', { name: 'See plans' }).click();
  await page.getByRole('button', { name: /^Buy Yearly/ }).click();
  await expect(page.getByText('Your plan: Yearly')).toBeVisible();
  await goBack(page);
  await expect(getOutputCheckbox(page, 'Evidence ZIP')).toBeEnabled();

  const [report, zip] = await exportOutputs(page, ['Full report PDF', 'Evidence ZIP']);
  expect((await readPdf(report.bytes)).text).not.toContain('Preview');
  expect(Object.keys(unzipSync(zip.bytes))).toContain('manifest.json');
});

test('an altered original is shared only after a warning', async ({ page }) => {
  await createJobWithPhoto(page);
  await openExport(page);
  await exportOutputs(page, ['Full report PDF']);
  await filesOf(page).writeText(await findOriginalPath(page), 'altered');

  await getGenerateButton(page).click();
  const dialog = page.getByRole('alertdialog');
  await expect(dialog).toContainText('Front overview: the original has been altered.');
  expect(await sharedFiles(page)).toHaveLength(1);
  await dialog.getByRole('button', { name: 'Share anyway' }).click();
  const [, report] = await sharedFiles(page, 2);
  expect((await readPdf(report.bytes)).text).toMatch(/altered/i);
  await expect(page.getByRole('alert')).toContainText('1 problem with this record');
});

test('a failed run shows its cause, and the earlier file still opens', async ({ page }) => {
  await createJobWithPhoto(page);
  await openExport(page);
  const [report] = await exportOutputs(page, ['Full report PDF']);

  await setStandIns(page, { freeMb: 5 });
  await getGenerateButton(page).click();
  await expect(page.getByRole('alert')).toContainText('5 MB is free');

  // Captures the URL that the share stand-in opens, since headless Chromium may lack a PDF viewer.
  const openedBytes = page.evaluate(async () => {
    const url = await new Promise<string>(resolve => Object.assign(window, { open: resolve }));
    return (await (await fetch(url)).blob()).size;
  });
  await page.getByRole('button', { name: 'Open Full report PDF' }).click();
  expect(await openedBytes).toBe(report.bytes.length);
});

test('Cancel stops a run without an error or a shared file', async ({ page }) => {
  await setStandIns(page, { plan: 'yearly' });
  await createJobWithPhoto(page);
  await openExport(page);
  // An archiver that runs until it is aborted.
  await page.evaluate(() => {
    window.services.archive.zip = (_directory, _path, { signal }) =>
      new Promise((_, reject) => {
        signal.throwIfAborted();
        signal.addEventListener('abort', () => reject(signal.reason));
      });
  });

  await selectOutputs(page, ['Evidence ZIP']);
  await getGenerateButton(page).click();
  await expect(page.getByRole('progressbar', { name: 'Packing the ZIP' })).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(getGenerateButton(page)).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await sharedFiles(page)).toEqual([]);
});

// Writes docs/images/*.png from the dev app and its sample jobs.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { exportOutputs, openExport } from '../test/journeys/steps/export';
import { openJob, stopCard } from '../test/journeys/steps/jobs';
import { pinMarker } from '../test/journeys/steps/pins';
import { openApp, setStandIns } from '../test/journeys/support/fixtures';
import { openDevApp, serveDevApp } from '../test/support/dev-app';
import { readPdf } from '../test/support/pdf';

const OUTPUT_DIRECTORY = join(__dirname, '../docs/images');
/** Long enough for transitions to end and images to decode. */
const SETTLE_TIMEOUT_MS = 1200;

const writeImage = (name: string, png: Buffer) =>
  sharp(png)
    .png({ palette: true })
    .toFile(join(OUTPUT_DIRECTORY, `${name}.png`));

const captureScreen = async (page: Page, name: string) => {
  await page.waitForTimeout(SETTLE_TIMEOUT_MS);
  await writeImage(name, await page.screenshot());
};

const clickButton = (page: Page, name: string) =>
  page.getByRole('button', { name }).first().click();

const captureWalkAround = async (page: Page) => {
  await captureScreen(page, 'jobs');
  await clickButton(page, 'Cedar Hill HOA');
  await captureScreen(page, 'walk-around');
  await stopCard(page, 'Front').getByRole('button').click();
  await captureScreen(page, 'photo');
  await pinMarker(page, 1).click();
  await captureScreen(page, 'pin');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await clickButton(page, 'Shoot: Left');
  await captureScreen(page, 'camera');
};

const captureSigning = async (page: Page) => {
  await clickButton(page, 'Birch residence');
  await clickButton(page, 'Continue signing');
  await captureScreen(page, 'signing');
};

const captureReport = async (page: Page) => {
  await openJob(page);
  await openExport(page);
  await captureScreen(page, 'export');
  const [report] = await exportOutputs(page, ['Full report']);
  const { pages } = await readPdf(report.bytes);
  await writeImage('report-cover', await pages[0].renderPng(1.5));
  await writeImage('report-pins', await pages[1].renderPng(1.5));
};

const captureTablet = async (page: Page) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await openJob(page);
  await captureScreen(page, 'tablet');
};

const makeScreenshots = async () => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const server = await serveDevApp();
  const page = await openDevApp(server.url, { query: 'sample', deviceScaleFactor: 2 });
  await page.getByText('5 jobs').waitFor();
  await setStandIns(page, { plan: 'yearly' });
  for (const capture of [captureWalkAround, captureSigning, captureReport, captureTablet]) {
    await openApp(page);
    await capture(page);
  }
  await page.context().close();
  await server.close();
};

void makeScreenshots();

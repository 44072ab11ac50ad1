import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { chromiumPath } from '../journeys/support/chromium';
import { openApp } from '../journeys/support/fixtures';
import { tempFolder } from './temp-folder';

const FILES_PER_BATCH = 500;

/** Builds the dev app with React's production build, and serves it on a free port. */
export const serveDevApp = async () => {
  const vite = await import('vite');
  const config = {
    configFile: join(__dirname, '../../dev/vite.config.mts'),
    logLevel: 'error' as const,
    build: { outDir: tempFolder() },
    preview: { port: 0 },
  };
  await vite.build(config);
  const server = await vite.preview(config);
  return { url: server.resolvedUrls.local[0], close: () => server.close() };
};

/** Opens a fresh install. The profile is persistent so that the app's files are on disk. */
export const openDevApp = async (url: string, { query = '', deviceScaleFactor = 1 } = {}) => {
  const context = await chromium.launchPersistentContext(tempFolder(), {
    executablePath: chromiumPath(),
    baseURL: url,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor,
  });
  const page = await context.newPage();
  page.setDefaultTimeout(180_000);
  await openApp(page, query);
  return page;
};

/** Copies every file under `root` into the app's storage, then relaunches the app. */
export const installFiles = async (page: Page, root: string) => {
  const entries = readdirSync(root, { recursive: true, withFileTypes: true }).filter(entry =>
    entry.isFile()
  );
  for (let startIndex = 0; startIndex < entries.length; startIndex += FILES_PER_BATCH) {
    const batch = entries.slice(startIndex, startIndex + FILES_PER_BATCH).map(entry => ({
      directory: relative(root, entry.parentPath),
      name: entry.name,
      bytes: new Uint8Array(readFileSync(join(entry.parentPath, entry.name))),
    }));
    await page.evaluate(async files => {
      for (const { directory, name, bytes } of files) {
        await window.services.files.makeFolder(directory);
        await window.services.files.remove(`${directory}/${name}`);
        await window.services.files.appendBytes(`${directory}/${name}`, bytes);
      }
    }, batch);
  }
  await openApp(page);
};

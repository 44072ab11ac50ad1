import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumPath } from './test/journeys/support/chromium';

const { APP_URL, CI, PORT = '4173' } = process.env;
const vite = (command: string) => `vite ${command} --config dev/vite.config.mts --mode development`;

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(CI),
  // Each journey keeps a page and its stamping Worker busy.
  workers: Math.max(2, Math.min(6, availableParallelism() - 1)),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
  // One bundle loads far sooner than the dev server's modules, and keeps React's warnings.
  webServer: APP_URL
    ? undefined
    : {
        command: `${vite('build --logLevel error')} && ${vite(`preview --port ${PORT} --strictPort`)}`,
        url: `http://localhost:${PORT}`,
        env: { NODE_ENV: 'development' },
        timeout: 180_000,
      },
});

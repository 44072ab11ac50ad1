import { test as base, expect, type Page } from '@playwright/test';
import type { Controls } from '../../../dev/controls';

export { expect };

export const test = base.extend<{ problems: string[] }>({
  /** Whatever is left in this list fails the test. One that provokes an error takes it out. */
  problems: [
    async ({ context, baseURL }, use) => {
      const problems: string[] = [];
      context.on('console', message => {
        const type = message.type();
        if (type === 'error' || type === 'warning') problems.push(`${type}: ${message.text()}`);
      });
      context.on('weberror', thrown =>
        problems.push(`uncaught: ${thrown.error().stack || thrown.error()}`)
      );
      context.on('request', request => {
        const { origin, protocol, href } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== new URL(String(baseURL)).origin) {
          problems.push(`outside request: ${href}`);
        }
      });
      await use(problems);
      expect(problems, 'console errors, warnings and outside requests').toEqual([]);
    },
    { auto: true },
  ],
});

/** Opens the app alone, at any window size, and waits until it has drawn. */
export const openApp = async (page: Page, query = '') => {
  await page.goto(`/?${['bare', query.replace(/^[?&]/, '')].filter(Boolean).join('&')}`);
  await page.locator('#app > *').first().waitFor({ state: 'attached' });
};

export const setStandIns = async (page: Page, values: Partial<Controls>) => {
  await page.waitForFunction(() => 'standIns' in window);
  await page.evaluate(chosen => window.standIns.set(chosen), values);
};

/** Every file handed to the share sheet, oldest first, once there are `atLeast` of them. */
export const sharedFiles = async (page: Page, atLeast = 0) => {
  await page.waitForFunction(count => window.standIns.shared.length >= count, atLeast);
  const links = await page.evaluate(() => window.standIns.shared);
  return Promise.all(
    links.map(async ({ name, url }) => {
      const dataUrl = await page.evaluate(async address => {
        const reader = new FileReader();
        reader.readAsDataURL(await (await fetch(address)).blob());
        await new Promise(resolve => reader.addEventListener('load', resolve));
        return String(reader.result);
      }, url);
      return { name, bytes: Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64') };
    })
  );
};

/**
 * Airplane mode. The browser loses its network, and the test hands it only what a phone has
 * installed with the app: code, fonts and pictures. Any other request fails, and so fails the test.
 */
export const goOffline = async (page: Page) => {
  const app = new URL(page.url()).origin;
  const installed = /^\/$|^\/@|\.(html|m?js|tsx?|json|css|wasm|ttf|woff|svg|png)$/;
  await page.context().route(
    ({ origin, pathname }) => origin === app && installed.test(pathname),
    async route => route.fulfill({ response: await route.fetch() })
  );
  // Under APP_URL, Vite's hot-reload socket would complain after a relaunch.
  await page.context().routeWebSocket(/\/\?token=/, () => {});
  await page.context().setOffline(true);
};

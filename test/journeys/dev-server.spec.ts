import { spawn } from 'node:child_process';
import { stripVTControlCharacters } from 'node:util';
import { expect, test as base } from './support/fixtures';

/** The README's own command, in place of the bundle that the other journeys load. */
const test = base.extend({
  baseURL: async ({ baseURL }, use) => {
    const port = String(Number(new URL(baseURL).port) + 1);
    const server = spawn('npm', ['run', 'dev', '--', '--port', port], { detached: true });
    let output = '';
    const address = await new Promise<string>((resolve, reject) => {
      const read = chunk => {
        output += stripVTControlCharacters(String(chunk));
        const [printed] = /http:\/\/localhost:\d+\//.exec(output) ?? [];
        if (printed) resolve(printed);
      };
      server.stdout.on('data', read);
      server.stderr.on('data', read);
      server.on('exit', () => reject(new Error(output)));
    });
    await use(address);
    process.kill(-server.pid);
    expect(output).not.toMatch(/error|warning|reloading/i);
  },
});

// An emulated color scheme would override the one that the iframe sets.
test.use({ viewport: { width: 1440, height: 900 }, colorScheme: null });

test('npm run dev frames the app beside a panel that works the stand-ins', async ({ page }) => {
  test.slow();
  const press = name => page.getByRole('button', { name, exact: true }).click();
  const root = page.frameLocator('iframe').locator('#app');
  const drawn = () => root.getByRole('button').first().waitFor({ timeout: 120_000 });
  const camera = page.getByRole('group', { name: 'Camera access' });

  await page.goto('/');
  await drawn();
  expect(await root.evaluate(() => innerWidth)).toBe(390);

  await test.step('the frame sets the size and the theme', async () => {
    await press('Tablet landscape');
    await press('Dark');
    await expect
      .poll(() =>
        root.evaluate(() => [innerWidth, matchMedia('(prefers-color-scheme: dark)').matches])
      )
      .toEqual([1180, true]);
    await expect(page.locator('iframe')).toBeInViewport({ ratio: 0.99 });
  });

  await test.step('the panel and the app share one set of controls', async () => {
    await camera.getByRole('button', { name: 'Denied' }).click();
    expect(await root.evaluate(() => window.services.camera.permission())).toBe('denied');
    await root.evaluate(() => window.standIns.set({ heading: 200 }));
    await expect(page.getByRole('slider', { name: 'Heading' })).toHaveValue('200');
  });

  await test.step('a shared file is listed', async () => {
    await root.evaluate(async () => {
      await window.services.files.writeText('cache/pins.csv', 'stop,type');
      await window.services.share.share([{ path: 'cache/pins.csv', mimeType: 'text/csv' }]);
    });
    await expect(page.getByRole('link', { name: 'pins.csv' })).toBeVisible();
  });

  await test.step('a reset gives a fresh install', async () => {
    await root.evaluate(() => window.services.files.writeText('kept', 'until a reset'));
    await Promise.all([page.waitForEvent('load'), press('Reset to fresh install')]);
    await drawn();
    expect(await root.evaluate(() => window.services.files.exists('kept'))).toBe(false);
    await expect(camera.getByRole('button', { pressed: true })).toHaveText('Granted');
  });

  await test.step('a narrow window shows the app alone', async () => {
    await page.setViewportSize({ width: 390, height: 844 });
    await page.reload();
    await expect(page.locator('#app').getByRole('button').first()).toBeVisible();
    await expect(page.locator('iframe')).toHaveCount(0);
  });
});

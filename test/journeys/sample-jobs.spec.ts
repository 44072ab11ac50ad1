import type { FrameLocator, Page } from '@playwright/test';
import { expect, openApp, test } from './support/fixtures';

const STATUSES = ['Draft', 'Walked', 'Signing', 'Signed', 'Absent'];
const LOAD_TIMEOUT_MS = 90_000;

const getStatusChips = (app: Page | FrameLocator) =>
  app.getByText(new RegExp(`^(${STATUSES.join('|')})$`));

test('"Load sample jobs" adds one job in each status', async ({ page }) => {
  await page.setViewportSize({ width: 1400, height: 1000 });
  await page.goto('/');
  await page.getByRole('button', { name: 'Load sample jobs' }).click();

  const chips = getStatusChips(page.frameLocator('iframe'));
  await expect(chips).toHaveText(STATUSES, { timeout: LOAD_TIMEOUT_MS });
});

test('?sample adds no more jobs on a reload', async ({ page }) => {
  await openApp(page, 'sample');
  await expect(getStatusChips(page)).toHaveText(STATUSES, { timeout: LOAD_TIMEOUT_MS });

  await page.reload();
  await expect(page.getByText('5 jobs', { exact: true })).toBeVisible();
});

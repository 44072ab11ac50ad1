import { getGenerateButton, openExport } from './steps/export';
import { goBack, markNoAccess, startJob } from './steps/jobs';
import { openSetting, setUpBusiness } from './steps/profile';
import { getButton } from './steps/waiver';
import { expect, test } from './support/fixtures';
import { resumeTasks, stallTasks } from './support/long-task';

const isKeptAwake = page => page.evaluate(() => window.isKeptAwake);

test.beforeEach(async ({ page }) => {
  await setUpBusiness(page);
  await page.evaluate(() => {
    window.services.system.setKeepAwake = isEnabled => (window.isKeptAwake = isEnabled);
  });
});

test('the screen stays awake until a backup ends', async ({ page }) => {
  await openSetting(page, 'Backup and restore');
  await stallTasks(page);
  await getButton(page, 'Back up now').click();
  await expect.poll(() => isKeptAwake(page)).toBe(true);

  await resumeTasks(page);
  await expect.poll(() => isKeptAwake(page)).toBe(false);
});

test('the screen stays awake until an export ends', async ({ page }) => {
  await startJob(page);
  await markNoAccess(page, 'Front');
  await goBack(page);
  await openExport(page);
  await stallTasks(page);
  await getGenerateButton(page).click();
  await expect.poll(() => isKeptAwake(page)).toBe(true);

  await resumeTasks(page);
  await expect.poll(() => isKeptAwake(page)).toBe(false);
});

import { getGenerateButton, openExport } from './steps/export';
import { goBack, markNoAccess, startJob } from './steps/jobs';
import { openSetting, setUpBusiness } from './steps/profile';
import { getButton } from './steps/waiver';
import { expect, test } from './support/fixtures';

const isKeptAwake = page => page.evaluate(() => window.isKeptAwake);

/** Records the keep-awake state, and stalls the next long task at its check of free space. */
const stallNextTask = page =>
  page.evaluate(() => {
    const { system, disk } = window.services;
    const { promise, resolve } = Promise.withResolvers();
    const { freeBytes } = disk;
    system.setKeepAwake = isEnabled => (window.isKeptAwake = isEnabled);
    disk.freeBytes = () => promise.then(freeBytes);
    window.resumeTask = resolve;
  });

const resumeTask = page => page.evaluate(() => window.resumeTask());

test.beforeEach(({ page }) => setUpBusiness(page));

test('the screen stays awake until a backup ends', async ({ page }) => {
  await openSetting(page, 'Backup and restore');
  await stallNextTask(page);
  await getButton(page, 'Back up now').click();
  await expect.poll(() => isKeptAwake(page)).toBe(true);

  await resumeTask(page);
  await expect.poll(() => isKeptAwake(page)).toBe(false);
});

test('the screen stays awake until an export ends', async ({ page }) => {
  await startJob(page);
  await markNoAccess(page, 'Front');
  await goBack(page);
  await openExport(page);
  await stallNextTask(page);
  await getGenerateButton(page).click();
  await expect.poll(() => isKeptAwake(page)).toBe(true);

  await resumeTask(page);
  await expect.poll(() => isKeptAwake(page)).toBe(false);
});

import type { Page } from '@playwright/test';
import { millisecondsInWeek } from 'date-fns/constants';
import { listTree } from '../../src/storage/list-tree';
import { backToJobs, goBack, openJob, skipStops, startJob } from './steps/jobs';
import { openSetting, setUpBusiness } from './steps/profile';
import { recordAbsence } from './steps/waiver';
import { filesOf } from './support/files';
import { expect, openApp, setStandIns, test } from './support/fixtures';
import { resumeTasks, stallTasks } from './support/long-task';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

const runBackup = async (page: Page) => {
  await clickButton(page, 'Back up now');
  await page.getByText('Backed up and checked').waitFor({ timeout: 90_000 });
};

/** The SHA-256 of every file under `directory`, by relative path. */
const hashDirectory = async (page: Page, directory: string) => {
  const files = filesOf(page);
  const entries = (await listTree(files, directory)).map(async ({ path }) => [
    path,
    await files.sha256(`${directory}/${path}`),
  ]);
  return Object.fromEntries(await Promise.all(entries));
};

/** The seals shown on the Job pages of the two locked sample jobs. Starts on the Jobs tab. */
const readSeals = async (page: Page) => {
  const seals = [];
  for (const customerName of ['Alder residence', 'Lakeview rental']) {
    await openJob(page, customerName);
    seals.push(await page.getByText(/Seal [0-9a-f]{4}/i).innerText());
    await goBack(page);
  }
  return seals;
};

/** Removes the app's files and settings. The backup directory lies outside them. */
const reinstallApp = async (page: Page) => {
  await filesOf(page).remove('');
  await page.evaluate(() => localStorage.clear());
  await openApp(page);
};

test('the sample jobs, restored onto a fresh install, have the same seals and hashes', async ({
  page,
}) => {
  test.slow();
  await openApp(page, 'sample');
  await page.getByRole('tab', { name: 'Jobs' }).waitFor({ timeout: 120_000 });
  const expectedSeals = await readSeals(page);
  await openSetting(page, 'Backup and restore');
  await runBackup(page);
  const expectedHashes = await hashDirectory(page, 'data.1');
  expect(Object.keys(expectedHashes)).toContainEqual(expect.stringMatching(/originals\/.*\.jpg$/));

  await reinstallApp(page);
  await clickButton(page, 'Restore');
  await clickButton(page, 'Choose folder');
  await clickButton(page, /Newest/);
  await expect(page.getByText('No job on this phone would be lost')).toBeVisible();
  await clickButton(page, 'Restore this backup');
  await clickButton(page, 'Restore');
  await page.getByText('Every photo and seal matches its hash.').waitFor({ timeout: 90_000 });
  await clickButton(page, 'OK');

  expect(await hashDirectory(page, 'data.2')).toEqual(expectedHashes);
  expect(await readSeals(page)).toEqual(expectedSeals);
});

test('a backup directory that is gone is asked for again', async ({ page }) => {
  await setUpBusiness(page);
  await openSetting(page, 'Backup and restore');
  await runBackup(page);

  await setStandIns(page, { folder: 'gone' });
  await clickButton(page, 'Back up now');
  await expect(page.getByText('It may have been moved, deleted or unplugged.')).toBeVisible();
  await clickButton(page, 'Choose folder');
  await expect(page.getByText('2 backups in this folder')).toBeVisible();
});

test('a canceled backup says that it was canceled', async ({ page }) => {
  await setUpBusiness(page);
  await openSetting(page, 'Backup and restore');
  // Stalls the copy to the backup directory until it is aborted.
  await page.evaluate(() => {
    ReadableStream.prototype.pipeThrough = () => new ReadableStream();
  });
  await clickButton(page, 'Back up now');
  await clickButton(page, 'Cancel');
  await expect(page.getByText('The backup was canceled.')).toBeVisible();
});

test('a restore that loses a job names it and requires an acknowledgment', async ({ page }) => {
  await setUpBusiness(page);
  await openSetting(page, 'Backup and restore');
  await runBackup(page);
  await goBack(page);
  await startJob(page);
  await backToJobs(page);

  await openSetting(page, 'Backup and restore');
  await clickButton(page, /^Restore 1 backup/);
  await clickButton(page, /Newest/);
  await expect(page.getByRole('listitem')).toHaveText('Alder residence, 418 Alder Court');
  await clickButton(page, 'Restore this backup');
  await expect(page.getByRole('button', { name: 'Replace and restore' })).toBeDisabled();
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await clickButton(page, 'Replace and restore');
  await clickButton(page, 'OK');
  await expect(page.getByText('No jobs yet')).toBeVisible();
});

test('the reminder shows from a week after a lock until the next backup', async ({ page }) => {
  await setUpBusiness(page);
  await startJob(page);
  await skipStops(page);
  await recordAbsence(page);
  await backToJobs(page);
  const reminder = page.getByRole('button', { name: 'Time for a backup' });
  await expect(reminder).toBeHidden();

  await page.clock.setSystemTime(Date.now() + millisecondsInWeek);
  await page.reload();
  await expect(reminder).toContainText('1 locked job is only on this phone');
  await reminder.click();
  await runBackup(page);
  await backToJobs(page);
  await expect(page.getByRole('button', { name: 'Alder residence' })).toBeVisible();
  await expect(reminder).toBeHidden();
});

test('a retried backup no longer says that it was canceled', async ({ page }) => {
  await setUpBusiness(page);
  await openSetting(page, 'Backup and restore');
  await stallTasks(page);
  await clickButton(page, 'Back up now');
  await clickButton(page, 'Cancel');
  await resumeTasks(page);
  const canceledToast = page.getByText('The backup was canceled');
  await canceledToast.waitFor();

  await runBackup(page);
  expect(await canceledToast.count()).toBe(0);
});

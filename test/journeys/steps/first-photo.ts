import type { Page } from '@playwright/test';
import { shoot } from './camera';
import { startJob } from './jobs';
import { setUpBusiness } from './profile';

/** From a fresh install to the Photo page of a new job's front. */
export const openFirstPhoto = async (page: Page, jpeg?: Buffer) => {
  await setUpBusiness(page);
  await startJob(page);
  await shoot(page, 'Front', jpeg);
};

/** Reloads the app and navigates to the same Photo page. */
export const reopenFirstPhoto = async (page: Page) => {
  await page.reload();
  await page.getByRole('button', { name: 'Alder residence' }).click();
  await page.getByRole('button', { name: /^Front/ }).click();
};

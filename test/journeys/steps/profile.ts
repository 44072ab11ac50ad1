import type { Page } from '@playwright/test';
import { expect, openApp } from '../support/fixtures';

/** From a fresh install to the empty job list. */
export const setUpBusiness = async (page: Page, name = 'Clearline Exterior Cleaning') => {
  await openApp(page);
  await page.getByLabel('Business name').fill(name);
  await page.getByLabel('Liability policy').fill('GL-0048213');
  await page.getByRole('button', { name: 'Save profile' }).click();
  await expect(page.getByRole('tab', { name: 'Jobs' })).toBeVisible();
};

/** Opens a row of the Settings tab, from any tab. */
export const openSetting = async (page: Page, title: string) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
};

import { expect, type Page } from '@playwright/test';

/** From the Jobs tab to a new job's Walk-around. Services go by the names on the screen. */
export const startJob = async (
  page: Page,
  {
    customer = 'Alder residence',
    site = '418 Alder Court',
    services = ['House wash', 'Gutters'],
  } = {}
) => {
  await page.getByRole('button', { name: 'New job', exact: true }).first().click();
  await page.getByRole('textbox', { name: 'Customer name' }).fill(customer);
  await page.getByRole('textbox', { name: 'Site address' }).fill(site);
  for (const name of [...services, 'Vinyl', 'Brick']) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await page.getByRole('button', { name: 'Start walk-around' }).click();
  await expect(page.getByRole('button', { name: 'Shoot: Front' })).toBeVisible();
};

/** A stop's card on the Walk-around. */
export const stopCard = (page: Page, stop: string) =>
  page.getByRole('group', { name: stop, exact: true });

/** On the Walk-around, for a stop that is missing. */
export const markNoAccess = async (page: Page, stop: string, reason = 'Locked gate') => {
  await stopCard(page, stop).getByRole('button', { name: 'No access', exact: true }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await page.getByRole('button', { name: 'Save reason' }).click();
  await expect(stopCard(page, stop)).toContainText(reason.trim());
};

/** From the Jobs tab to the Job page, which lies under the next step of a job not yet locked. */
export const openJob = async (page: Page, customer = 'Alder residence') => {
  const card = page.getByRole('button', { name: customer }).first();
  await card.waitFor();
  const isLocked = (await card.getByText(/^(Signed|Absent)$/).count()) > 0;
  await card.click();
  if (!isLocked) {
    await page
      .getByRole('heading', { name: /^(Walk-around|Waiver)/ })
      .first()
      .waitFor();
    await goBack(page);
  }
  await expect(page.getByRole('button', { name: 'Chemical log' })).toBeVisible();
};

/** Marks each of `stops` as no access, which resolves them without opening the camera. */
export const skipStops = async (
  page: Page,
  stops = ['Front', 'Right', 'Back', 'Left', 'House wash', 'Gutters']
) => {
  for (const stop of stops) await markNoAccess(page, stop);
};

const getBackButton = (page: Page) => page.getByRole('button', { name: 'Back', exact: true });

export const goBack = (page: Page) => getBackButton(page).click();

/** Pops the stack until the Jobs tab shows. Phone layout only. */
export const backToJobs = async (page: Page) => {
  const tab = page.getByRole('tab', { name: 'Jobs' });
  while (!(await tab.isVisible())) {
    await goBack(page);
    await tab.or(getBackButton(page)).waitFor();
  }
};

export const chooseFromMenu = async (page: Page, name: string) => {
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name }).click();
};

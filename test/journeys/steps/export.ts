import { expect, type Page } from '@playwright/test';
import { sharedFiles } from '../support/fixtures';

export const getGenerateButton = (page: Page) =>
  page.getByRole('button', { name: 'Generate and share' });

export const getOutputCheckbox = (page: Page, outputName: string) =>
  page.getByRole('checkbox', { name: outputName });

/** From the Job page to the Export page. */
export const openExport = async (page: Page) => {
  await page.getByRole('button', { name: /^Export/ }).click();
  await expect(getGenerateButton(page)).toBeVisible();
};

/** On the Export page: checks exactly the rows whose titles are in `outputNames`. */
export const selectOutputs = async (page: Page, outputNames: string[]) => {
  for (const checkbox of await page.getByRole('checkbox').all()) {
    const label = await checkbox.innerText();
    await checkbox.setChecked(outputNames.some(name => label.includes(name)));
  }
};

/** On the Export page: generates `outputNames`, and returns the files that this run shared. */
export const exportOutputs = async (page: Page, outputNames: string[]) => {
  const previousCount = await page.evaluate(() => window.standIns.shared.length);
  await selectOutputs(page, outputNames);
  await getGenerateButton(page).click();
  return (await sharedFiles(page, previousCount + 1)).slice(previousCount);
};

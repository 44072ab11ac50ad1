import { expect, type Page } from '@playwright/test';

const LABELS = {
  product: 'Product',
  concentration: 'Base concentration',
  partsProduct: 'Parts product',
  partsWater: 'Parts water',
  volume: 'Volume of mix',
  surface: 'Surface',
  dwell: 'Dwell time',
  airTemp: 'Air temperature',
  date: 'Date',
};
type Typed = Partial<typeof LABELS>;

export const entryField = (page: Page, field: keyof Typed) =>
  page.getByRole('textbox', { name: LABELS[field], exact: true });

export const fillEntry = async (page: Page, typed: Typed) => {
  for (const [field, text] of Object.entries(typed)) {
    await entryField(page, field as keyof Typed).fill(text);
  }
};

/** From the Job page. */
export const openChemicalLog = (page: Page) =>
  page.getByRole('button', { name: 'Chemical log' }).click();

/** On a job's Chemical log: 10 L of 12.5% sodium hypochlorite at 1:4, unless told otherwise. */
export const logChemical = async (page: Page, typed: Typed = {}) => {
  await page.getByRole('button', { name: 'Add entry' }).click();
  await fillEntry(page, {
    product: 'Sodium hypochlorite',
    concentration: '12.5',
    partsWater: '4',
    volume: '10',
    surface: 'Vinyl',
    dwell: '10',
    ...typed,
  });
  await page.getByRole('radio', { name: 'Rinsed', exact: true }).click();
  await page.getByRole('button', { name: 'Save entry' }).click();
  await expect(page.getByRole('button', { name: 'Add entry' })).toBeVisible();
};

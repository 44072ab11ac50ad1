import { entryField, fillEntry, logChemical, openChemicalLog } from './steps/chemicals';
import { backToJobs, goBack, startJob } from './steps/jobs';
import { setUpBusiness } from './steps/profile';
import { getButton } from './steps/waiver';
import { expect, test } from './support/fixtures';

const getProductCard = page => page.getByRole('button', { name: 'Sodium hypochlorite' });

test.beforeEach(async ({ page }) => {
  await setUpBusiness(page);
  await startJob(page);
  await goBack(page);
  await openChemicalLog(page);
});

test('acceptance 11: 10 L and 5 L of one product in March total 15 L', async ({ page }) => {
  await logChemical(page, { volume: '10', date: '03/02/2026' });
  await logChemical(page, { product: ' sodium  HYPOCHLORITE', volume: '5', date: 'Mar 31, 2026' });
  await logChemical(page, { volume: '7', date: '2026-04-01' });
  await backToJobs(page);

  await page.getByRole('tab', { name: 'Chemicals' }).click();
  await expect(getButton(page, 'April 2026')).toBeVisible();
  await getButton(page, 'Previous month').click();
  await expect(getButton(page, 'March 2026')).toBeVisible();
  await expect(getProductCard(page)).toHaveAccessibleName(/0\.38 L concentrate 15 L 3\.96 gal/);
  await expect(page.getByRole('img', { name: 'Mix applied' })).toHaveText('15 L');
});

test('the month picker leads to an old entry’s log', async ({ page }) => {
  await logChemical(page, { date: '06/15/2024' });
  await logChemical(page, { product: 'Degreaser', date: '2025-04-01' });
  await backToJobs(page);

  await page.getByRole('tab', { name: 'Chemicals' }).click();
  await getButton(page, 'April 2025').click();
  await page.getByRole('radio', { name: 'June 2024' }).click();
  await getProductCard(page).click();
  await page.getByRole('button', { name: '06/15/2024' }).click();
  await expect(getButton(page, 'Add entry')).toBeVisible();
});

test('the form previews valid input and explains invalid input', async ({ page }) => {
  await getButton(page, 'Add entry').click();
  await fillEntry(page, {
    product: 'Bleach',
    concentration: '12,5 %',
    partsWater: '4',
    dwell: '5',
  });
  await expect(page.getByText('2.5% on the surface')).toBeVisible();

  await page.getByRole('radio', { name: 'Not rinsed' }).click();
  await fillEntry(page, { concentration: '125', volume: '1,250', date: '02/30/2026' });
  await getButton(page, 'Save entry').click();
  await expect(page.getByRole('alert')).toHaveText([/up to 100%/, /1250 or 1\.25/, /no day 30/]);

  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await expect(page.getByText('no day 30')).toBeHidden();
});

test('a new entry reuses the product’s last mix and the last unit', async ({ page }) => {
  await logChemical(page, { partsWater: '10' });
  await getButton(page, 'Add entry').click();
  await page.getByRole('radio', { name: 'gal' }).click();
  await fillEntry(page, { product: 'hypo', dwell: '3' });
  await getProductCard(page).click();
  await expect(entryField(page, 'partsWater')).toHaveValue('10');
  await expect(entryField(page, 'volume')).toBeFocused();
  await fillEntry(page, { volume: '2 1/2' });
  await page.getByRole('radio', { name: 'Not rinsed' }).click();
  await getButton(page, 'Save entry').click();
  await expect(getProductCard(page)).toHaveText([/2\.5 gal9\.46 L.*3 min dwell/, /2\.64 gal10 L/]);

  await getButton(page, 'Add entry').click();
  await expect(page.getByRole('radio', { name: 'gal' })).toBeChecked();
});

test('an entry is not saved until the rinse is chosen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await getButton(page, 'Add entry').click();
  await fillEntry(page, {
    dwell: '5',
    volume: '10',
    partsWater: '4',
    concentration: '6',
    product: 'Bleach',
  });
  await getButton(page, 'Save entry').click();
  await expect(page.getByText('Choose “Rinsed” or “Not rinsed”.').last()).toBeInViewport();

  await page.getByRole('radio', { name: 'Not rinsed' }).click();
  await getButton(page, 'Save entry').click();
  await expect(page.getByRole('button', { name: 'Bleach' })).toContainText('Not rinsed');
});

test('the chart has a column for each of three products on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await logChemical(page, { volume: '30' });
  await logChemical(page, { product: 'Degreaser', volume: '20' });
  await logChemical(page, { product: 'Oxalic acid', volume: '5' });
  await backToJobs(page);

  await page.getByRole('tab', { name: 'Chemicals' }).click();
  await expect(page.getByRole('img', { name: 'Mix applied' })).toHaveText('30 L20 L5 L');
});

test('an entry is edited, deleted and restored', async ({ page }) => {
  await logChemical(page, { airTemp: '71' });
  await getProductCard(page).click();
  await fillEntry(page, { dwell: '15 min' });
  await getButton(page, 'Save entry').click();
  await expect(getProductCard(page)).toHaveText(/15 min dwell.*71°F/);

  await getProductCard(page).click();
  await getButton(page, 'Delete entry').click();
  await expect(page.getByText('No entries yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getProductCard(page)).toHaveText(/15 min dwell.*71°F/);
});

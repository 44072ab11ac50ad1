import { openSetting, setUpBusiness } from './steps/profile';
import { expect, setStandIns, test } from './support/fixtures';

test.beforeEach(({ page }) => setUpBusiness(page));

test('a refused, then pending, then approved purchase', async ({ page }) => {
  await openSetting(page, 'Plan');
  await page.getByRole('radio', { name: /^Weekly/ }).click();
  const buy = page.getByRole('button', { name: 'Buy Weekly for $4.99' });

  await setStandIns(page, { store: 'refuses' });
  await buy.click();
  await expect(page.getByText('The store declined the request.')).toBeVisible();

  await setStandIns(page, { store: 'pending' });
  await buy.click();
  await expect(page.getByText('Your purchase is waiting for approval')).toBeVisible();

  await setStandIns(page, { store: 'ok' });
  await expect(page.getByText('Your plan: Weekly')).toBeVisible();
  await expect(page.getByText('Your purchase is waiting for approval')).toBeHidden();
});

test('a purchase replaces the toast of a declined attempt', async ({ page }) => {
  await openSetting(page, 'Plan');
  const buy = page.getByRole('button', { name: 'Buy Yearly for $59.99' });
  await expect(buy).toBeVisible();
  await setStandIns(page, { store: 'refuses' });
  await buy.click();
  await expect(page.getByText('The store declined the request.')).toBeVisible();

  await setStandIns(page, { store: 'ok' });
  await buy.click();
  await expect(page.getByText('Yearly plan started.')).toBeVisible();
  await expect(page.getByText('The store declined the request.')).toBeHidden();
});

test('after a purchase no plan is selected, and Done leaves the page', async ({ page }) => {
  await openSetting(page, 'Plan');
  await page.getByRole('button', { name: 'Buy Yearly for $59.99' }).click();
  await expect(page.getByText('Your plan: Yearly')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Plan Yearly' })).toBeVisible();
});

test('a slow store shows progress and leaves the app usable', async ({ page }) => {
  await openSetting(page, 'Plan');
  const buy = page.getByRole('button', { name: 'Buy Yearly for $59.99' });
  await expect(buy).toBeVisible();
  await setStandIns(page, { store: 'slow' });
  await buy.click();
  await expect(page.getByRole('button', { name: 'Waiting for the store' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Plan Yearly' })).toBeVisible();
});

test('with the store out of reach the last plan applies', async ({ page }) => {
  await setStandIns(page, { plan: 'yearly' });
  await openSetting(page, 'Plan Yearly');
  await setStandIns(page, { store: 'unreachable' });
  await page.reload();
  await openSetting(page, 'Plan Yearly');
  await expect(page.getByText('No prices from the store')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.getByRole('button', { name: 'Restore purchase' }).click();
  await expect(page.getByRole('alert')).toContainText('The store can’t be reached');
  await expect(page.getByText('Your plan: Yearly')).toBeVisible();
});

import { makeJpeg } from '../support/jpeg';
import { openSetting, setUpBusiness } from './steps/profile';
import { expect, openApp, setStandIns, test } from './support/fixtures';

test('acceptance 1: a fresh install asks for the profile, then shows "No jobs yet"', async ({
  page,
}) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Save profile' }).click();
  await expect(page.getByText('Enter your business name.')).toBeVisible();
  await page.getByLabel('Business name').fill('Clearline Exterior Cleaning');
  await page.getByRole('button', { name: 'Save profile' }).click();
  await expect(page.getByText('No jobs yet')).toBeVisible();
  await page.reload();
  await expect(page.getByText('No jobs yet')).toBeVisible();
});

test('the logo and signature are kept, and leaving without saving asks', async ({ page }) => {
  await setUpBusiness(page);
  await openSetting(page, 'Business profile');
  await setStandIns(page, {
    nextLogo: (await makeJpeg({ width: 600, height: 600 })).toString('base64'),
  });
  await page.getByRole('button', { name: /^Logo/ }).click();
  await expect(page.getByText('Printed beside your name')).toBeVisible();

  await page.getByRole('button', { name: /^Your signature/ }).click();
  const pad = page.getByLabel('Signature', { exact: true });
  await pad.click();
  await expect(page.getByRole('button', { name: 'Use this signature' })).toBeDisabled();
  await pad.dragTo(pad, {
    sourcePosition: { x: 30, y: 90 },
    targetPosition: { x: 250, y: 40 },
    steps: 5,
  });
  await page.getByRole('button', { name: 'Use this signature' }).click();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save profile' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

  await page.reload();
  await openSetting(page, 'Business profile');
  await expect(page.getByText('Printed beside your name')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Drawn' })).toBeVisible();
  await expect(page.getByLabel('Liability policy')).toHaveValue('GL-0048213');
});

test('units, date order and theme apply at once and outlast a reload', async ({ page }) => {
  await setUpBusiness(page);
  await openSetting(page, 'Units and dates');
  for (const name of ['Meters', 'Celsius', 'Day first'])
    await page.getByRole('radio', { name }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await openSetting(page, 'Theme');
  await page.getByRole('radio', { name: 'Dark' }).click();
  const heading = page.getByRole('heading', { name: 'Settings' });
  await expect(heading).toHaveCSS('color', 'rgb(241, 245, 249)');

  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Meters · °C · 14/04/2027')).toBeVisible();
  await expect(heading).toHaveCSS('color', 'rgb(241, 245, 249)');
});

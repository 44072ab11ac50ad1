import type { Page } from '@playwright/test';
import { chooseFromMenu, goBack } from './steps/jobs';
import { setUpBusiness } from './steps/profile';
import { clauseCard, getButton } from './steps/waiver';
import { filesOf } from './support/files';
import { expect, openApp, test } from './support/fixtures';

const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name }).fill(text);

const openTemplate = (page: Page, name: string) => page.getByRole('button', { name }).click();

test.beforeEach(async ({ page }) => {
  await setUpBusiness(page);
  await page.getByRole('tab', { name: 'Templates' }).click();
  await expect(page.getByText('Not legal advice')).toBeVisible();
});

test('the list reflects created, duplicated, renamed and deleted templates', async ({ page }) => {
  await getButton(page, 'New template').click();
  await fillField(page, 'Template name', 'Roofs');
  await getButton(page, 'Create template').click();

  await chooseFromMenu(page, 'Duplicate');
  await getButton(page, 'Create copy').click();
  await expect(page.getByRole('heading', { name: 'Roofs copy' })).toBeVisible();
  await chooseFromMenu(page, 'Rename');
  await fillField(page, 'Template name', 'Storefronts');
  await getButton(page, 'Save name').click();
  await page.getByRole('button', { name: 'Make this the default' }).click();
  await goBack(page);

  await openTemplate(page, 'Roofs');
  await chooseFromMenu(page, 'Delete');
  await getButton(page, 'Delete template').click();
  await expect(page.getByRole('button', { name: 'clauses on' })).toHaveText([
    /Storefronts.*Default/,
    /Standard waiver/,
  ]);
});

test('"Reset block to default" restores a clause’s wording and switch', async ({ page }) => {
  const plantsCard = clauseCard(page, 'Plants');
  await openTemplate(page, 'Standard waiver');
  await plantsCard.getByRole('switch').click();
  await expect(plantsCard.getByRole('switch')).not.toBeChecked();
  await getButton(page, 'Edit Plants').click();
  await fillField(page, 'Wording', 'Cover your own roses.');
  await getButton(page, 'Save clause').click();
  await expect(plantsCard).toContainText(/Cover your own roses.*Reworded/);

  await getButton(page, 'Edit Plants').click();
  await getButton(page, 'Reset block to default').click();
  await getButton(page, 'Reset clause').click();
  await expect(plantsCard).toContainText('The crew wets and rinses');
  await expect(plantsCard.getByRole('switch')).toBeChecked();
});

test('a custom clause is added with its services, then deleted', async ({ page }) => {
  await openTemplate(page, 'Standard waiver');
  await getButton(page, 'Add a clause').click();
  await fillField(page, 'Title', 'Solar panels');
  await fillField(page, 'Wording', 'Panels are rinsed with water only.');
  await page.getByRole('checkbox', { name: 'Gutters' }).click();
  await getButton(page, 'Save clause').click();
  await expect(clauseCard(page, 'Solar panels')).toContainText(
    'Your own · All services but Gutters'
  );

  await getButton(page, 'Edit Solar panels').click();
  await getButton(page, 'Delete clause').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete clause' }).click();
  await expect(page.getByRole('switch')).toHaveCount(13);
});

test('"New job" offers the standard waiver when the templates are unreadable', async ({ page }) => {
  await filesOf(page).makeFolder('data.1/templates');
  await filesOf(page).writeText('data.1/templates/templates.1.json', '{');
  await openApp(page);
  await getButton(page, 'New job').first().click();
  await getButton(page, 'Use the standard waiver').click();
  await getButton(page, 'Start over').click();
  await expect(page.getByRole('textbox', { name: 'Customer name' })).toBeVisible();
});

test.describe('rotating a tablet with a new template’s name typed', () => {
  const getNameField = page => page.getByRole('textbox', { name: 'Template name' });
  const rotateToLandscape = async page => {
    await page.setViewportSize({ width: 1180, height: 820 });
    await page.getByText('No template open').waitFor();
  };

  test.use({ viewport: { width: 820, height: 1180 } });
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'New template').click();
    await getNameField(page).fill('Store');
  });

  test('lets the typing continue', async ({ page }) => {
    await rotateToLandscape(page);
    await expect(getNameField(page)).toBeFocused();
    await page.keyboard.type('fronts');
    await expect(getNameField(page)).toHaveValue('Storefronts');
  });

  test('keeps the discard question above the sheet', async ({ page }) => {
    await getButton(page, 'Close').click();
    await page.getByRole('alertdialog').waitFor();
    await rotateToLandscape(page);
    await getButton(page, 'Keep editing').click();
    await expect(getNameField(page)).toHaveValue('Store');
  });
});

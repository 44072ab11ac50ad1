import { shoot, takePhoto } from './steps/camera';
import {
  backToJobs,
  chooseFromMenu,
  goBack,
  openJob,
  skipStops,
  startJob,
  stopCard,
} from './steps/jobs';
import { setUpBusiness } from './steps/profile';
import { backToJob, getButton, holdToExit, recordAbsence, startSigning } from './steps/waiver';
import { filesOf } from './support/files';
import { expect, test } from './support/fixtures';

const getCard = (page, name) => page.getByRole('button', { name });
const getField = (page, name) => page.getByRole('textbox', { name });
const getCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true });

test.beforeEach(({ page }) => setUpBusiness(page));

test('an empty job form shows an error for each required field', async ({ page }) => {
  await getButton(page, 'New job').first().click();
  await getButton(page, 'Start walk-around').click();
  await expect(page.getByRole('alert')).toHaveText([
    /customer’s name/,
    /site address/,
    /one service/,
  ]);
});

test('“New job at this address” creates one copy, even on a double tap', async ({ page }) => {
  await startJob(page);
  await skipStops(page, ['Front']);
  await goBack(page);

  await chooseFromMenu(page, 'New job at this address');
  await getButton(page, 'Start walk-around').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(getButton(page, 'Shoot: Front')).toBeVisible();
  await backToJobs(page);
  await expect(getCard(page, '418 Alder Court')).toHaveCount(2);
  await expect(getCard(page, '0 of 6 stops')).toHaveCount(1);
});

test('search filters the list and can be cleared', async ({ page }) => {
  await startJob(page);
  await backToJobs(page);
  await startJob(page, { customer: 'Café Olé', site: '12 Market Street' });
  await backToJobs(page);

  await getField(page, 'Search').fill('MARKET cafe');
  await expect(getCard(page, 'Draft')).toHaveText([/Café Olé/]);
  await getField(page, 'Search').fill('birch');
  await getButton(page, 'Show all jobs').click();
  await expect(getCard(page, 'Draft')).toHaveCount(2);
});

test('removing a service that has photos asks first', async ({ page }) => {
  await startJob(page);
  await getCard(stopCard(page, 'Gutters'), 'Gutters').click();
  await takePhoto(page);
  await backToJobs(page);
  await openJob(page);

  await chooseFromMenu(page, 'Edit job');
  await getCheckbox(page, 'Gutters').click();
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('alertdialog')).toContainText('Gutters (1 photo)');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Remove and save').click();
  await expect(getButton(page, 'Walk-around 0 of 5 stops')).toBeVisible();
});

test('changing the site asks to discard an open waiver', async ({ page }) => {
  await startJob(page);
  await skipStops(page);
  await startSigning(page);
  await holdToExit(page);
  await backToJobs(page);
  await openJob(page);
  await expect(getButton(page, 'Continue signing')).toBeVisible();

  await chooseFromMenu(page, 'Edit job');
  await getField(page, 'Site address').fill('420 Alder Court');
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Discard and save').click();
  await expect(getButton(page, 'Open waiver')).toBeVisible();
});

test('deleting a locked job needs an acknowledgement', async ({ page }) => {
  await startJob(page);
  await shoot(page, 'Front');
  await goBack(page);
  await skipStops(page, ['Right', 'Back', 'Left', 'House wash', 'Gutters']);
  await recordAbsence(page);
  await backToJob(page);

  await chooseFromMenu(page, 'Delete job');
  await expect(getButton(page, 'Delete job')).toBeDisabled();
  await getCheckbox(page, 'I no longer need this record').click();
  await getButton(page, 'Delete job').click();
  await expect(page.getByText('No jobs yet')).toBeVisible();
});

test('an unreadable job is reported and hides no other job', async ({ page }) => {
  await startJob(page);
  await backToJobs(page);
  const files = filesOf(page);
  const getOnlyChild = async directory => `${directory}/${(await files.list(directory))[0].name}`;
  const jobDirectory = await getOnlyChild(await getOnlyChild('data.1/jobs'));
  await startJob(page, { customer: 'Corner Bakery' });
  // The reload cancels the pending summary flush, which would rewrite the index removed below.
  await page.reload();
  await expect(page.getByText('2 jobs')).toBeVisible();
  for (const { name } of await files.list(jobDirectory)) {
    await files.writeText(`${jobDirectory}/${name}`, '{');
  }
  await files.remove('index.1');
  await page.reload();

  await expect(getCard(page, 'Corner Bakery')).toBeVisible();
  await getCard(page, 'This job can’t be read').click();
  await expect(page.getByText('Its files have been kept')).toBeVisible();
  await goBack(page);
  await page.getByRole('tab', { name: 'Chemicals' }).click();
  await expect(page.getByText('leave out 1 job')).toBeVisible();
});

test('a wide screen keeps the list beside the open job', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await startJob(page);
  await startJob(page, { customer: 'Corner Bakery', services: ['Commercial'] });
  await skipStops(page, ['Front']);
  await expect(getCard(page, 'Corner Bakery')).toContainText('1 of 5 stops');

  await getCard(page, 'Alder residence').click();
  await expect(stopCard(page, 'Gutters')).toBeVisible();
});

test('a search survives a tablet rotation', async ({ page }) => {
  await startJob(page);
  await backToJobs(page);
  await page.setViewportSize({ width: 820, height: 1180 });
  await getField(page, 'Search customer or address').fill('alder');

  await page.setViewportSize({ width: 1180, height: 820 });
  await page.getByText('No job open').waitFor();
  await expect(getField(page, 'Search customer or address')).toHaveValue('alder');
});

test('an earlier search does not hide a new job on a wide screen', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await startJob(page);
  await getField(page, 'Search customer or address').fill('residence');

  await startJob(page, { customer: 'Corner Bakery' });
  await expect(getCard(page, 'Corner Bakery')).toBeVisible();
});

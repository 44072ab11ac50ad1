import { shoot, takePhoto } from './steps/camera';
import { goBack, markNoAccess, skipStops, startJob, stopCard } from './steps/jobs';
import { photoOf } from './steps/pins';
import { setUpBusiness } from './steps/profile';
import { backToJob, getButton, recordAbsence } from './steps/waiver';
import { expect, setStandIns, test } from './support/fixtures';

const getReasonField = page => page.getByRole('textbox', { name: 'Reason' });

test.beforeEach(({ page }) => setUpBusiness(page));

test('acceptance 2: house wash and gutters make six stops, starting at the front', async ({
  page,
}) => {
  await startJob(page, { services: ['Gutters', 'House wash'] });

  await expect(page.getByRole('group')).toHaveText(
    ['Front', 'Right', 'Back', 'Left', 'House wash', 'Gutters'].map(stop =>
      RegExp(`${stop}Missing`)
    )
  );
  await expect(getButton(page, 'Shoot: Front')).toBeEnabled();
  await expect(getButton(page, 'Open waiver')).toBeDisabled();
  await expect(getButton(page, 'Open waiver')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('GPS ±13 ft')).toBeVisible();
});

test('acceptance 3: no access needs a reason, and advances the main button', async ({ page }) => {
  await startJob(page);
  await shoot(page, 'Front');
  await goBack(page);
  await expect(stopCard(page, 'Front')).toContainText('Photographed');

  await getButton(stopCard(page, 'Right'), 'No access').click();
  await getButton(page, 'Save reason').click();
  await expect(page.getByRole('alert')).toContainText('at least 3 characters');
  await getReasonField(page).fill('locked gate');
  await getButton(page, 'Save reason').click();
  await expect(getButton(page, 'Shoot: Back')).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: '2 of 6 stops' }).click();
  await expect(stopCard(page, 'Right')).toContainText('locked gate');
  await expect(getButton(page, 'Shoot: Back')).toBeVisible();
});

test('a reason can be edited, cleared, restored and replaced by a photo', async ({ page }) => {
  await startJob(page);
  await markNoAccess(page, 'Front');
  const frontCard = stopCard(page, 'Front');

  await frontCard.click();
  await page.getByRole('radio', { name: 'Dog in yard' }).click();
  await getButton(page, 'Save reason').click();
  await expect(frontCard).toContainText('Dog in yard');

  await frontCard.click();
  await getButton(page, 'Undo no access').click();
  await expect(getButton(page, 'Shoot: Front')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(frontCard).toContainText('Dog in yard');

  await frontCard.click();
  await getButton(page, 'Shoot it now').click();
  await takePhoto(page);
  await goBack(page);
  await expect(frontCard).toContainText('Photographed');
  await expect(frontCard).not.toContainText('Dog in yard');
});

test('a typed reason survives a tap on Close or on a chip', async ({ page }) => {
  await startJob(page);
  await getButton(stopCard(page, 'Front'), 'No access').click();
  await getReasonField(page).fill('Scaffolding');

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await page.getByRole('radio', { name: 'Dog in yard' }).click();
  await page.getByRole('radio', { name: 'Scaffolding' }).click();
  await expect(getReasonField(page)).toHaveValue('Scaffolding');
});

test('the list keeps the next stop in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startJob(page);
  await skipStops(page, ['Front', 'Right', 'Back']);
  await expect(stopCard(page, 'Left')).toBeInViewport({ ratio: 1 });

  await shoot(page, 'Left');
  await goBack(page);
  await expect(stopCard(page, 'House wash')).toBeInViewport({ ratio: 1 });
});

test('the walk-around of a locked job is read-only', async ({ page }) => {
  await startJob(page);
  await shoot(page, 'Front');
  await goBack(page);
  await skipStops(page, ['Right', 'Back', 'Left', 'Gutters']);
  await expect(getButton(page, 'Open waiver')).toBeDisabled();
  await markNoAccess(page, 'House wash');
  await recordAbsence(page);
  await backToJob(page);
  await expect(
    page.getByRole('button', { name: /^Absent .* No answer at the door/ })
  ).toBeVisible();

  await page.getByRole('button', { name: 'Walk-around' }).click();
  await expect(stopCard(page, 'Right')).toContainText('Locked gate');
  await expect(page.getByRole('button')).toHaveCount(2);
  await stopCard(page, 'Front').click();
  await expect(photoOf(page, 'Front')).toBeVisible();
});

test('denied location shows a warning and does not block capture', async ({ page }) => {
  await setStandIns(page, { location: 'denied' });
  await startJob(page);
  await expect(page.getByText('Each photo will say “No GPS fix”')).toBeVisible();
  await shoot(page, 'Front');
});

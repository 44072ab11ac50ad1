import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import { makeJpeg } from '../support/jpeg';
import { pairImage, shoot, takePhoto } from './steps/camera';
import { openFirstPhoto, reopenFirstPhoto } from './steps/first-photo';
import { chooseFromMenu, goBack, skipStops } from './steps/jobs';
import { expectPinAt, photoOf, pinMarker, placePin, tapPhoto } from './steps/pins';
import { backToJob, getButton, recordAbsence } from './steps/waiver';
import { filesOf } from './support/files';
import { expect, test } from './support/fixtures';

const stop = 'Front';
const PIN = { stop, x: 0.3, y: 0.4, type: 'Cracked glass' };

const getThumbnails = (page: Page) => page.getByRole('button', { name: /^(Overview|Photo \d)/ });
const getWalkAroundHeading = (page: Page) => page.getByRole('heading', { name: 'Walk-around' });

const takeCloseUp = async (page: Page) => {
  await getButton(page, 'Close-up').click();
  await takePhoto(page);
  await expect(getButton(page, 'Photo 2, open')).toBeVisible();
};

test('making a close-up the overview renumbers the pins', async ({ page }) => {
  await openFirstPhoto(page);
  await placePin(page, PIN);
  await takeCloseUp(page);
  await placePin(page, { ...PIN, type: 'Rotted wood' });
  await expect(getButton(page, '2 Rotted wood')).toBeVisible();
  await chooseFromMenu(page, 'Make overview');
  await expect(getButton(page, '1 Rotted wood')).toBeVisible();
  await getButton(page, 'Photo 2').click();
  await expect(getButton(page, '2 Cracked glass')).toBeVisible();
});

test('Back returns to the Walk-around after a close-up and a second stop', async ({ page }) => {
  await openFirstPhoto(page);
  await takeCloseUp(page);
  await shoot(page, 'Right');
  await goBack(page);
  await expect(getWalkAroundHeading(page)).toBeVisible();
});

test('a retake deletes pins only after confirmation and a new capture', async ({ page }) => {
  await openFirstPhoto(page);
  await placePin(page, PIN);
  await chooseFromMenu(page, 'Retake');
  await expect(page.getByRole('alertdialog')).toContainText('its 1 pin will be deleted');
  await getButton(page, 'Retake photo').click();
  await getButton(page, 'Close').click();
  await expect(pinMarker(page, 1)).toBeVisible();

  await chooseFromMenu(page, 'Retake');
  await getButton(page, 'Retake photo').click();
  await takePhoto(page);
  await expect(page.getByText('No damage pinned')).toBeVisible();
  await expect(getThumbnails(page)).toHaveCount(1);
});

test('deleting a photo shows the next one, or the Walk-around after the last', async ({ page }) => {
  await openFirstPhoto(page);
  await takeCloseUp(page);
  await placePin(page, PIN);
  await getButton(page, 'Overview').click();
  await chooseFromMenu(page, 'Delete photo');
  await getButton(page, 'Delete photo').click();
  await expect(getButton(page, '1 Cracked glass')).toBeVisible();
  await expect(getThumbnails(page)).toHaveAccessibleName('Overview, open');

  await chooseFromMenu(page, 'Delete photo');
  await expect(page.getByRole('alertdialog')).toContainText('Front will need a photo again');
  await getButton(page, 'Delete photo').click();
  await expect(getWalkAroundHeading(page)).toBeVisible();
  await expect(getButton(page, 'Shoot: Front')).toBeVisible();
});

test('a washed stop offers no new before photo, and Delete names its after shot', async ({
  page,
}) => {
  await openFirstPhoto(page);
  await placePin(page, PIN);
  await goBack(page);
  await goBack(page);
  await page.getByRole('button', { name: 'After shots' }).click();
  await getButton(page, 'Shoot after: Front').first().click();
  await takePhoto(page);
  await pairImage(page).waitFor();
  await reopenFirstPhoto(page);

  await getButton(page, 'More').click();
  await expect(getButton(page, 'Delete photo')).toBeVisible();
  await expect(page.getByText(/^(Retake|Close-up)$/)).toHaveCount(0);
  await getButton(page, 'Delete photo').click();
  await expect(page.getByRole('alertdialog')).toContainText(
    'This photo, its 1 pin and its after shot will be deleted'
  );
});

test('the details sheet shows the capture record and opens the handover copy', async ({ page }) => {
  const jpeg = await makeJpeg();
  const expectedHash = createHash('sha256').update(jpeg).digest('hex');
  await openFirstPhoto(page, jpeg);
  await page.getByRole('button', { name: expectedHash.slice(0, 8) }).click();

  const sheet = page.getByRole('dialog', { name: 'Photo details' });
  await expect(sheet).toContainText(expectedHash);
  await expect(sheet).toContainText(/\d\d:\d\d:\d\d UTC−[45]/);
  await expect(sheet).toContainText('35.22709, -80.84313 ±13 ft');
  await expect(sheet).toContainText('90°');
  await getButton(page, 'Handover copy').click();
  await expect(page.getByRole('img', { name: 'The photo with its band' })).toBeInViewport({
    ratio: 1,
  });
});

test('an intact, altered or missing original is reported as such', async ({ page, problems }) => {
  await openFirstPhoto(page);
  const originalUrl = await photoOf(page, stop).locator('img').getAttribute('src');
  const originalPath = originalUrl.split('/private/')[1];
  // The thumbnail appears once stamping has finished reading the original.
  await getThumbnails(page).locator('img').waitFor({ state: 'attached' });
  const expectHashResult = async (expected: string) => {
    await getButton(page, 'Check hash').click();
    await expect(page.getByRole('dialog')).toContainText(expected);
  };

  await chooseFromMenu(page, 'Photo details');
  await expectHashResult('The original matches its hash');
  await filesOf(page).writeText(originalPath, 'changed');
  await expectHashResult('The original is altered');
  await filesOf(page).remove(originalPath);
  await expectHashResult('The original is missing');

  await reopenFirstPhoto(page);
  await expect(page.getByRole('alert')).toContainText('file can’t be opened');
  expect(problems.splice(0).filter(problem => !problem.includes('404'))).toEqual([]);
});

test('the pins of a locked job are read-only', async ({ page }) => {
  await openFirstPhoto(page);
  await placePin(page, PIN);
  await goBack(page);
  await skipStops(page, ['Right', 'Back', 'Left', 'House wash', 'Gutters']);
  await recordAbsence(page);
  await backToJob(page);
  await page.getByRole('button', { name: /^Walk-around/ }).click();
  await page.getByRole('button', { name: /^Front/ }).click();
  await expect(
    page.getByText(/^Customer absent [\d/]{10} [\d:]{8}/).filter({ visible: true })
  ).toBeInViewport();

  await tapPhoto(page, { stop, x: 0.7, y: 0.7 });
  await pinMarker(page, 1).dragTo(photoOf(page, stop), { steps: 5 });
  await expectPinAt(page, 1, PIN);
  await expect(page.getByRole('button', { name: /^(More|Close-up|Add a pin|Shoot)/ })).toHaveCount(
    0
  );

  await pinMarker(page, 1).click();
  const sheet = page.getByRole('dialog', { name: 'Cracked glass' });
  await expect(sheet.getByRole('button')).toHaveAccessibleName('Close');
  await expect(sheet.getByRole('textbox')).toHaveCount(0);
});

test('an overlong note keeps its error and the talk button in view', async ({ page }) => {
  await openFirstPhoto(page);
  await placePin(page, PIN);
  await pinMarker(page, 1).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Long note. '.repeat(200));
  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(getButton(page, 'Hold to talk')).toBeInViewport();

  await getButton(page, 'Done').click();
  await expect(page.getByRole('alertdialog')).toContainText('2000 characters');
});

test('the first pin row is in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openFirstPhoto(page);
  await placePin(page, PIN);
  await expect(getButton(page, '1 Cracked glass')).toBeInViewport({ ratio: 1 });
});

test('the photo fills the width of a portrait tablet', async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await openFirstPhoto(page, await makeJpeg({ width: 1200, height: 900 }));
  await expect.poll(() => photoOf(page, stop).boundingBox()).toMatchObject({ width: 820 });
});

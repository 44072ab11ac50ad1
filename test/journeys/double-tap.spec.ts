import type { Locator } from '@playwright/test';
import { shoot, shutter, takePhoto } from './steps/camera';
import { skipStops, startJob } from './steps/jobs';
import { photoOf } from './steps/pins';
import { openSetting, setUpBusiness } from './steps/profile';
import { getButton } from './steps/waiver';
import { tapWithClockPaused } from './support/clock';
import { expect, setStandIns, test } from './support/fixtures';

/**
 * Taps `control`, and taps the same position once `replacement` shows. The page's timers are paused
 * in between, so the second tap is within the double-tap timeout on any machine.
 */
const tapTwice = async (control: Locator, replacement: Locator) => {
  const page = control.page();
  await tapWithClockPaused(control, replacement);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
};

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await setUpBusiness(page);
});

test('a double tap on "Shoot" takes no photo', async ({ page }) => {
  await startJob(page);
  await shoot(page, 'Front');
  const enabledShutter = page.getByRole('button', { name: 'Take photo', disabled: false });
  await tapTwice(getButton(page, 'Shoot: Right'), enabledShutter);

  // A photo from the second tap would have the initial heading of 90°.
  await setStandIns(page, { heading: 200 });
  await page.getByText('200°').waitFor();
  await takePhoto(page);
  await expect(page.getByText(/^Right.·.Before/)).toContainText('200°');
});

test('a double tap on the shutter stays on the photo', async ({ page }) => {
  await startJob(page);
  await getButton(page, 'Shoot: Front').click();
  await tapTwice(shutter(page), getButton(page, 'Shoot: Right'));

  await expect(photoOf(page, 'Front')).toBeVisible();
});

test('a double tap on "Open waiver" does not start signing', async ({ page }) => {
  await startJob(page);
  await skipStops(page);
  await tapTwice(getButton(page, 'Open waiver'), getButton(page, 'Start signing'));

  await page.getByRole('switch', { name: 'Plants' }).click();
  await expect(getButton(page, 'Start signing')).toBeEnabled();
});

test('a double tap on "Back up now" does not cancel the backup', async ({ page }) => {
  await openSetting(page, 'Backup and restore');
  const confirmation = page.getByText('Backed up and checked');
  await tapTwice(getButton(page, 'Back up now'), getButton(page, 'Cancel').or(confirmation));

  await expect(confirmation).toBeVisible();
});

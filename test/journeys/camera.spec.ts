import { makeJpeg } from '../support/jpeg';
import { getViewfinder, shootStops, shutter, takePhoto } from './steps/camera';
import { goBack, startJob, stopCard } from './steps/jobs';
import { photoOf } from './steps/pins';
import { setUpBusiness } from './steps/profile';
import { expect, setStandIns, test } from './support/fixtures';

const openCamera = page => page.getByRole('button', { name: 'Shoot: Front' }).click();
const closeCamera = page => page.getByRole('button', { name: 'Close', exact: true }).click();

const captureTruncatedJpeg = async page => {
  const truncatedJpeg = (await makeJpeg()).subarray(0, -100);
  await setStandIns(page, { nextPhoto: truncatedJpeg.toString('base64') });
  await shutter(page).click();
};

test.beforeEach(async ({ page }) => {
  await setUpBusiness(page);
  await startJob(page);
});

test('a denied camera links to the system settings, and works on return', async ({ page }) => {
  await setStandIns(page, { camera: 'denied' });
  await openCamera(page);
  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await expect(shutter(page)).toBeHidden();

  await page.getByRole('button', { name: 'Open settings' }).click();
  await takePhoto(page);
  await expect(photoOf(page, 'Front')).toBeVisible();
});

test('with location denied, the photo is saved and its band says "No GPS fix"', async ({
  page,
}) => {
  await setStandIns(page, { location: 'denied' });
  await openCamera(page);
  await expect(page.getByText('Location off', { exact: true })).toBeVisible();

  await takePhoto(page);
  await expect(page.getByText(/Front\s·\sBefore\s·.*·\sNo\sGPS\sfix\s·\s90°/)).toBeVisible();
});

test('under 200 MB, the camera warns before the shot and still takes it', async ({ page }) => {
  await setStandIns(page, { freeMb: 199 });
  await openCamera(page);
  await expect(page.getByRole('alert')).toContainText('Storage is low: 199 MB left.');

  await takePhoto(page);
  await expect(photoOf(page, 'Front')).toBeVisible();
});

test('a double tap makes one photo', async ({ page }) => {
  await openCamera(page);
  await expect(shutter(page)).toBeEnabled();
  // Both clicks run in one task, before a render can disable the shutter.
  await shutter(page).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(photoOf(page, 'Front')).toBeVisible();

  await goBack(page);
  await expect(stopCard(page, 'Front')).toContainText('1 photo');
});

test('a failed save says so, and the stop stays missing', async ({ page }) => {
  await openCamera(page);
  await captureTruncatedJpeg(page);
  await expect(page.getByRole('alert')).toContainText(
    'Photo not saved. The camera’s file is incomplete.'
  );

  await closeCamera(page);
  await expect(stopCard(page, 'Front')).toContainText('Missing');
});

test('a successful retry replaces the message of the failed save', async ({ page }) => {
  await openCamera(page);
  await captureTruncatedJpeg(page);
  await expect(page.getByText('Photo not saved.')).toBeVisible();

  await Promise.all([page.getByText('Photo saved.').waitFor(), takePhoto(page)]);
  await expect(photoOf(page, 'Front')).toBeVisible();
});

test('Back returns to the Walk-around, not through every shot', async ({ page }) => {
  await shootStops(page, ['Front', 'Right']);
  await page.getByRole('button', { name: 'Close-up' }).click();
  await takePhoto(page);

  await goBack(page);
  await expect(stopCard(page, 'Right')).toContainText('2 photos');
});

test('No access from the camera saves the reason and shoots the next stop', async ({ page }) => {
  await openCamera(page);
  await page.getByRole('button', { name: 'No access' }).click();
  await page.getByRole('radio', { name: 'Dog in yard' }).click();
  await page.getByRole('button', { name: 'Save reason' }).click();
  await expect(page.getByRole('heading', { name: 'Right' })).toBeVisible();
  await takePhoto(page);

  await goBack(page);
  await expect(stopCard(page, 'Front')).toContainText('Dog in yard');
  await expect(stopCard(page, 'Right')).toContainText('1 photo');
});

test('an interruption shows its cause and disables the shutter until it ends', async ({ page }) => {
  await openCamera(page);
  await setStandIns(page, { cameraState: 'overheated' });
  await expect(page.getByRole('alert')).toContainText('Too hot for the camera.');
  await expect(shutter(page)).toBeDisabled();

  await setStandIns(page, { cameraState: 'ok' });
  await expect(shutter(page)).toBeEnabled();
});

test('a failed camera restarts on "Try again"', async ({ page }) => {
  await setStandIns(page, { cameraState: 'failed' });
  await openCamera(page);
  await expect(page.getByRole('heading', { name: 'The camera isn’t working' })).toBeVisible();

  await setStandIns(page, { cameraState: 'ok' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(shutter(page)).toBeEnabled();
});

test('touches reach the viewfinder: a tap focuses and a pinch zooms', async ({ page }) => {
  await openCamera(page);
  await expect(shutter(page)).toBeEnabled();
  const box = await getViewfinder(page).boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await Promise.all([page.getByTestId('focus-ring').waitFor(), page.mouse.click(x, y)]);

  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type, offset) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [
        { x, y: y - offset },
        { x, y: y + offset },
      ],
    });
  await dispatchTouches('touchStart', 200);
  for (const offset of [180, 160, 140, 100, 60, 30]) await dispatchTouches('touchMove', offset);
  await expect(page.getByRole('radio', { checked: true })).toHaveText('0.5×');
});

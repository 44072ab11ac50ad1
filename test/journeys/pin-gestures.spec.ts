import type { Page } from '@playwright/test';
import { makeJpeg } from '../support/jpeg';
import { isBlue, readPixels } from '../support/pixels';
import { takePhoto } from './steps/camera';
import { openFirstPhoto, reopenFirstPhoto } from './steps/first-photo';
import { expectPinAt, photoOf, pinMarker, placePin, pointOf, typePicker } from './steps/pins';
import { getButton } from './steps/waiver';
import { expect, test } from './support/fixtures';
import { dragTouches, pinchToZoom } from './support/touch';

test.use({ hasTouch: true });

const stop = 'Front';
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };
const FEATURE = { stop, x: 0.25, y: 0.1 };

const getDistance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const offsetPoint = (point, dx, dy) => ({ x: point.x + dx, y: point.y + dy });
const getPhotoWidth = async (page: Page) => (await photoOf(page, stop).boundingBox()).width;

const getMarkerCenter = async (page: Page) => {
  const { x, y, width, height } = await pinMarker(page, 1).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

/** Finds the blue disc in a screenshot, asserts that it is at `FEATURE`, and returns its center. */
const locateFeature = async (page: Page) => {
  let center;
  await expect(async () => {
    const expected = await pointOf(page, FEATURE);
    const clip = await photoOf(page, stop).locator('..').boundingBox();
    const { middle } = (await readPixels(await page.screenshot({ clip }))).find(isBlue);
    center = offsetPoint(middle, clip.x, clip.y);
    expect(getDistance(center, expected)).toBeLessThan(1.5);
  }).toPass({ timeout: 20_000 });
  return center;
};

const pinFeature = async (page: Page, expectedNumber: number) => {
  const { x, y } = await locateFeature(page);
  await page.touchscreen.tap(x, y);
  await typePicker(page).getByRole('button', { name: 'Cracked glass' }).tap();
  await expectPinAt(page, expectedNumber, FEATURE);
};

test('a tap that drifts within the touch slop pins its start point', async ({ page }) => {
  await openFirstPhoto(page);
  const spot = { stop, x: 0.5, y: 0.9 };
  const start = await pointOf(page, spot);
  await dragTouches(page, [start, offsetPoint(start, 10, -10)]);
  await getButton(page, 'Cracked glass').tap();
  await expectPinAt(page, 1, spot);
});

test('pinch, pan and the zoom buttons move the photo with its pin', async ({ page }) => {
  await openFirstPhoto(page, await makeJpeg({ width: 1600, height: 1200 }));
  const spot = { stop, x: 0.3, y: 0.6 };
  await placePin(page, { ...spot, type: 'Cracked glass' });
  const unzoomedBox = await photoOf(page, stop).boundingBox();

  await test.step('the buttons zoom by a factor of 2', async () => {
    await getButton(page, 'Zoom in').tap();
    await expect.poll(() => getPhotoWidth(page)).toBeCloseTo(unzoomedBox.width * 2);
    await getButton(page, 'Zoom out').tap();
    await expect.poll(() => getPhotoWidth(page)).toBeCloseTo(unzoomedBox.width);
  });

  const focalPoint = await getMarkerCenter(page);
  const focalSpot = { ...spot, y: (focalPoint.y - unzoomedBox.y) / unzoomedBox.height };

  await test.step('a pinch that starts on the marker zooms about its focal point', async () => {
    await pinchToZoom(page, focalPoint);
    expect(getDistance(await pointOf(page, focalSpot), focalPoint)).toBeLessThan(8);
    expect(await getPhotoWidth(page)).toBeGreaterThan(unzoomedBox.width * 2);
    await expectPinAt(page, 1, spot);
  });

  await test.step('a drag beside the marker pans', async () => {
    const start = offsetPoint(focalPoint, 100, 0);
    await dragTouches(page, [start, offsetPoint(start, 70, 0)]);
    expect((await pointOf(page, focalSpot)).x).toBeGreaterThan(focalPoint.x + 30);
    await expectPinAt(page, 1, spot);
  });
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('dragging a pin saves its new position, within the photo, and can be undone', async ({
  page,
}) => {
  await openFirstPhoto(page);
  await placePin(page, { stop, x: 0.3, y: 0.3, type: 'Cracked glass' });
  const { width, height } = await photoOf(page, stop).boundingBox();
  const dragPin = async (dx: number, dy: number) => {
    const start = await getMarkerCenter(page);
    await dragTouches(page, [start, offsetPoint(start, dx * width, dy * height)]);
    await expect(page.getByText('Pin 1 moved')).toBeVisible();
  };

  await dragPin(0.1, 0.9);
  await expectPinAt(page, 1, { stop, x: 0.4, y: 1 });
  await getButton(page, 'Undo').tap();
  await expectPinAt(page, 1, { stop, x: 0.3, y: 0.3 });
  await dragPin(0.4, 0.2);
  await reopenFirstPhoto(page);
  await expectPinAt(page, 1, { stop, x: 0.7, y: 0.5 });
});

test('a pin is on the same feature in all 8 EXIF orientations, zoomed or not, on phone and tablet', async ({
  page,
}) => {
  test.slow();
  await openFirstPhoto(page);

  for (let orientation = 1; orientation <= 8; orientation++) {
    await test.step(`orientation ${orientation}`, async () => {
      // Every file stores 4000 × 3000 pixels. Orientations 5 to 8 swap the upright dimensions.
      const [width, height] = orientation <= 4 ? [4000, 3000] : [3000, 4000];
      const marks = [{ ...FEATURE, color: 'blue' }];
      await getButton(page, 'Close-up').tap();
      await takePhoto(page, await makeJpeg({ width, height, orientation, marks }));
      // Each earlier photo keeps one pin, so this photo's pin has the orientation's number.
      await pinFeature(page, orientation);

      // The devices alternate, so that each takes both zoomed and unzoomed pins.
      await page.setViewportSize(orientation % 2 === 1 ? TABLET : PHONE);
      await expectPinAt(page, orientation, FEATURE);
      await pinMarker(page, orientation).tap();
      await getButton(page, 'Delete pin').tap();

      await pinchToZoom(page, await locateFeature(page));
      await expect(getButton(page, 'Zoom out')).toBeEnabled();
      await pinFeature(page, orientation);
    });
  }
});

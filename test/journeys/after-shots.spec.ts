import sharp from 'sharp';
import { makeJpeg } from '../support/jpeg';
import { getViewfinder, pairImage, shoot, shootAfter, shutter, takePhoto } from './steps/camera';
import { goBack, startJob } from './steps/jobs';
import { setUpBusiness } from './steps/profile';
import { expect, setStandIns, sharedFiles, test } from './support/fixtures';

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const getGhost = page => page.getByRole('img', { name: 'Ghost of the before photo' });

/** Starts on a Photo page. */
const openAfterShots = async page => {
  await goBack(page);
  await page.getByRole('heading', { name: 'Walk-around' }).waitFor();
  await goBack(page);
  await page.getByRole('button', { name: /^After shots/ }).click();
};

const openAfterCamera = async page => {
  await openAfterShots(page);
  await clickButton(page, 'Shoot after: Front');
};

const expectCueAt = async (page, heading, expected) => {
  await setStandIns(page, { heading });
  await expect(page.getByText(expected, { exact: true })).toBeVisible();
};

/** Gray levels of the viewfinder's area, with the ghost's slider at 0 or 100 percent. */
const readViewfinderPixels = async (page, ghostPercent) => {
  const slider = page.getByRole('slider', { name: 'Ghost opacity' });
  await slider.hover();
  await page.mouse.down();
  const { y } = await slider.boundingBox();
  await page.mouse.move(((page.viewportSize().width - 1) * ghostPercent) / 100, y, { steps: 2 });
  await page.mouse.up();
  await expect(getGhost(page)).toHaveCSS('opacity', String(ghostPercent / 100));
  return sharp(await getViewfinder(page).screenshot())
    .grayscale()
    .raw()
    .toBuffer();
};

/** The fraction of pixels that differ by more than the before photo's dirt accounts for. */
const measureGhostMismatch = async page => {
  const live = await readViewfinderPixels(page, 0);
  const ghost = await readViewfinderPixels(page, 100);
  return live.filter((level, index) => Math.abs(level - ghost[index]) > 90).length / live.length;
};

const expectGhostAligned = async page => {
  // A heading error of 1° gives a mismatch of 0.017 or more.
  await expect.poll(() => measureGhostMismatch(page)).toBeLessThan(0.005);
  expect(await getGhost(page).boundingBox()).toEqual(await getViewfinder(page).boundingBox());
};

test.beforeEach(async ({ page }) => {
  await setUpBusiness(page);
  await startJob(page);
  await setStandIns(page, { heading: 90 });
});

test('acceptance 10: for a target of 90°, 100° shows 10° and 92° is on target', async ({
  page,
}) => {
  await shoot(page, 'Front');
  await openAfterCamera(page);

  await expectCueAt(page, 100, 'Turn left 10°');
  await expect(shutter(page)).toBeEnabled();
  await expectCueAt(page, 92, 'On target');
});

test('arriving on target gives one haptic tick, although the hand shakes', async ({ page }) => {
  await shoot(page, 'Front');
  await setStandIns(page, { heading: 100 });
  const ticks = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    window.services.haptics.tick = () => counter.count++;
    return counter;
  });
  await openAfterCamera(page);

  await expectCueAt(page, 80, 'Turn right 10°');
  await expectCueAt(page, 92, 'On target');
  await expectCueAt(page, 94, 'Turn left 4°');
  await expectCueAt(page, 90, 'On target');
  await expectCueAt(page, 85, 'Turn right 5°');
  expect(await ticks.jsonValue()).toEqual({ count: 1 });
});

test('a missing bearing is named, and does not block the shutter', async ({ page }) => {
  await shoot(page, 'Front');
  await setStandIns(page, { heading: null });
  await shoot(page, 'Right');
  await openAfterCamera(page);
  await expect(page.getByText('No compass reading')).toBeVisible();
  await takePhoto(page);

  await clickButton(page, 'Shoot after: Right');
  await expectCueAt(page, 90, 'The before photo has no bearing');
  await expect(shutter(page)).toBeEnabled();
});

test('the ghost matches the viewfinder in each before shot’s zoom and orientation', async ({
  page,
}) => {
  await shoot(page, 'Front');
  await clickButton(page, 'Shoot: Right');
  await setStandIns(page, { turn: 90 });
  await page.getByRole('radio', { name: '2×' }).click();
  await takePhoto(page);
  await setStandIns(page, { turn: 0 });
  await openAfterCamera(page);
  await expectGhostAligned(page);

  await clickButton(page, 'Skip');
  await expect(page.getByText('Hold the camera sideways')).toBeVisible();
  await setStandIns(page, { turn: 270 });
  await expect(page.getByText('Hold the camera sideways')).toBeHidden();
  await expectGhostAligned(page);
});

test('a retake replaces the after shot in the shared pair', async ({ page }) => {
  const redJpeg = await makeJpeg({ marks: [{ x: 0.5, y: 0.5, color: 'red', radius: 1 }] });
  await shoot(page, 'Front');
  await openAfterShots(page);
  await shootAfter(page, 'Front');

  await clickButton(page, 'Retake');
  await takePhoto(page, redJpeg);
  await expect(pairImage(page)).toBeVisible();
  await clickButton(page, 'Share');
  const [{ bytes }] = await sharedFiles(page, 1);
  const afterPixel = { left: 1080, top: 1100, width: 1, height: 1 };
  const [red, green] = await sharp(bytes).extract(afterPixel).raw().toBuffer();
  expect(red - green).toBeGreaterThan(240);

  await clickButton(page, 'Done');
  await expect(page.getByText('1 of 1 paired')).toBeVisible();
});

import type { CDPSession, Page } from '@playwright/test';
import { INITIALS } from '../support/ink';
import { photoOf, pinMarker, placePin } from './steps/pins';
import { setUpBusiness } from './steps/profile';
import {
  clauseCard,
  createWalkedJob,
  draw,
  fillWaiver,
  getButton,
  getVisibleText,
  holdToExit,
  initialsPads,
  resumeSigning,
  signaturePad,
  startSigning,
} from './steps/waiver';
import { expect, openApp, test } from './support/fixtures';

const LETTER_H = [
  [120, 15, 120, 90],
  [170, 90, 170, 15],
  [120, 50, 170, 50],
];
const LETTER_X = [
  [100, 60, 140, 100],
  [140, 60, 100, 100],
];
const TOUCH_STEP_COUNT = 10;

/** Sends touch events, because a mouse drag never scrolls. `line` is in pixels from `origin`. */
const dragFinger = async (
  session: CDPSession,
  origin: { x: number; y: number },
  line: number[]
) => {
  const [startX, startY, endX, endY] = line;
  for (let step = 0; step <= TOUCH_STEP_COUNT; step++) {
    const x = origin.x + startX + ((endX - startX) * step) / TOUCH_STEP_COUNT;
    const y = origin.y + startY + ((endY - startY) * step) / TOUCH_STEP_COUNT;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
};

/** The SVG path of each set of initials, and its horizontal scale over its vertical scale. */
const readRenderedInitials = (page: Page) =>
  initialsPads(page)
    .locator('path:not([d=""])')
    .evaluateAll(paths =>
      paths.map(path => {
        const { a: scaleX, d: scaleY } = path.getScreenCTM();
        return { path: path.getAttribute('d'), scaleRatio: (scaleX / scaleY).toFixed(3) };
      })
    );

test.beforeEach(async ({ page }) => {
  await setUpBusiness(page);
  await createWalkedJob(page);
});

test('only holding "Hold to exit" leaves signing, before and after the signature', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await startSigning(page);
  const navigationControls = page
    .getByRole('tab')
    .or(getButton(page, 'Back'))
    .or(page.getByRole('button', { name: 'Alder residence' }));
  await expect(navigationControls).toHaveCount(0);

  await fillWaiver(page);
  await getButton(page, 'Sign').click();
  await expect(page.getByRole('heading', { name: 'Signed. Thank you.' })).toBeVisible();
  await getButton(page, 'Hold to exit').dispatchEvent('click');
  await expect(page.getByRole('alert')).toContainText('presses and holds');
  await expect(navigationControls).toHaveCount(0);

  await holdToExit(page);
  await expect(page.getByRole('tab', { name: 'Jobs' })).toBeVisible();
});

test('the customer sees the no-access stops and each photo with its pins', async ({ page }) => {
  await placePin(page, { stop: 'Front', type: 'Cracked glass', x: 0.4, y: 0.5 });
  await startSigning(page);
  await expect(getVisibleText(page, 'Right: Locked gate')).toBeVisible();

  await getButton(page, 'Front photo, 1 pin').click();
  await expect(photoOf(page, 'Front')).toBeVisible();
  await expect(pinMarker(page, 1)).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Hold to exit')).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('an H on the seventh pad is three strokes, and the page does not scroll', async ({
    page,
  }) => {
    await startSigning(page);
    const pad = initialsPads(page).nth(6);
    await pad.evaluate(element => element.scrollIntoView({ block: 'center' }));
    // Scroll anchoring would hide a layout shift above the pad. Native scroll views have none.
    await page.addStyleTag({ content: '* { overflow-anchor: none }' });
    const padBounds = await pad.boundingBox();
    const session = await page.context().newCDPSession(page);

    const scrollSwipe = [250, 60, 240, -120];
    await dragFinger(session, padBounds, scrollSwipe);
    await expect(pad).toContainText('To scroll, swipe outside this box');

    for (const line of LETTER_H) {
      await dragFinger(session, padBounds, line);
      await expect(getVisibleText(page, '1 of 8 initialed')).toBeVisible();
      expect(await pad.boundingBox()).toEqual(padBounds);
    }
    await expect(pad.locator('path')).toHaveAttribute('d', /^(M[^M]+){3}$/);
  });
});

test('"Use my initials" scrolls to the next clause', async ({ page }) => {
  await startSigning(page);
  await draw(initialsPads(page).first(), INITIALS.strokes);
  const applyButton = clauseCard(page, 'Failing coatings').getByRole('button', {
    name: 'Use my initials',
  });
  await applyButton.evaluate(element => element.scrollIntoView({ block: 'end' }));
  await expect(clauseCard(page, 'Failed seals')).not.toBeInViewport();

  await applyButton.click();
  await expect(clauseCard(page, 'Failed seals')).toBeInViewport({ ratio: 1 });
});

test('five initials survive a rotation and a relaunch undistorted', async ({ page }) => {
  await startSigning(page);
  for (let index = 0; index < 5; index++) {
    await draw(initialsPads(page).nth(index), [INITIALS.strokes[index % 2]]);
  }
  await expect(getVisibleText(page, '5 of 8 initialed')).toBeVisible();
  const expectedInitials = await readRenderedInitials(page);
  expect(expectedInitials.map(({ scaleRatio }) => scaleRatio)).toEqual(Array(5).fill('1.000'));

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => readRenderedInitials(page)).toEqual(expectedInitials);

  await openApp(page);
  await resumeSigning(page);
  await expect.poll(() => readRenderedInitials(page)).toEqual(expectedInitials);
});

test('a dot is rejected as a signature and an X is accepted', async ({ page }) => {
  await startSigning(page);
  await fillWaiver(page);
  await getButton(page, 'Clear').click();

  await draw(signaturePad(page), [[160, 80]]);
  await expect(getVisibleText(page, 'Draw a little larger.')).toBeVisible();
  await expect(getVisibleText(page, 'Still needed: signature')).toBeVisible();
  await expect(getButton(page, 'Sign')).toBeDisabled();

  await draw(signaturePad(page), LETTER_X);
  await expect(getButton(page, 'Sign')).toBeEnabled();
});

test('"Continue signing" opens at the first unfinished step', async ({ page }) => {
  await startSigning(page);
  await fillWaiver(page);
  await getButton(page, 'Clear').click();
  await holdToExit(page);
  await getButton(page, 'Continue signing').click();
  await expect(signaturePad(page)).toBeInViewport({ ratio: 1 });
});

test('"Still needed" scrolls to the first unfinished step', async ({ page }) => {
  await startSigning(page);
  await draw(initialsPads(page).first(), INITIALS.strokes);
  await getButton(page, 'Customer absent').scrollIntoViewIfNeeded();
  await expect(clauseCard(page, 'Failing coatings')).not.toBeInViewport();

  await getButton(page, 'Still needed: 7 initials, photo review, name, signature').click();
  await expect(clauseCard(page, 'Failing coatings')).toBeInViewport({ ratio: 1 });
});

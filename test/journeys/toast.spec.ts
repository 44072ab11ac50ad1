import { markNoAccess, startJob, stopCard } from './steps/jobs';
import { openSetting, setUpBusiness } from './steps/profile';
import { getButton } from './steps/waiver';
import { tapWithClockPaused } from './support/clock';
import { expect, test } from './support/fixtures';

const FRAME_MS = 16;
const ENTRY_FRAME_COUNT = 40;

/** Whether a tap on the center of `locator` would hit a toast. */
const hitsToast = locator =>
  locator.evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const target = document.elementFromPoint(x + width / 2, y + height / 2);
    return target.closest('[data-testid="toastAnimatedContainer"]') !== null;
  });

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await setUpBusiness(page);
});

test('a toast takes no tap from the main button on any frame of its entry', async ({ page }) => {
  await startJob(page);
  await markNoAccess(page, 'Front');
  await stopCard(page, 'Front').click();
  await tapWithClockPaused(getButton(page, 'Undo no access'), getButton(page, 'Undo'));

  const hits = [];
  for (let frame = 0; frame < ENTRY_FRAME_COUNT; frame++) {
    hits.push(await hitsToast(getButton(page, 'Shoot: Front')));
    await page.clock.runFor(FRAME_MS);
  }
  expect(hits).not.toContain(true);
});

test('a toast without a button lets taps through', async ({ page }) => {
  await openSetting(page, 'Plan');
  const message = page.getByText('Yearly plan started.');
  await tapWithClockPaused(getButton(page, 'Buy Yearly for $59.99'), message);
  await page.clock.runFor(ENTRY_FRAME_COUNT * FRAME_MS);

  await expect(message).toBeInViewport({ ratio: 1 });
  expect(await hitsToast(message)).toBe(false);
});

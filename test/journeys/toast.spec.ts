import { markNoAccess, startJob, stopCard } from './steps/jobs';
import { openSetting, setUpBusiness } from './steps/profile';
import { getButton } from './steps/waiver';
import { tapWithClockPaused } from './support/clock';
import { expect, setStandIns, test } from './support/fixtures';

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

test.describe('a toast over the list of plans', () => {
  const getToast = page => page.getByText('The store declined the request.');

  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(async ({ page }) => {
    await openSetting(page, 'Plan');
    await setStandIns(page, { store: 'refuses' });
    await getButton(page, 'Buy Yearly for $59.99').click();
  });

  test('is dismissed by a tap', async ({ page }) => {
    await getToast(page).click();
    expect(await getToast(page).count()).toBe(0);
  });

  test('keeps a double tap from selecting the plan beneath it', async ({ page }) => {
    await getToast(page).dblclick();
    await expect(page.getByRole('radio', { name: /^Yearly/ })).toBeChecked();
  });
});

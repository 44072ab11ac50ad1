import { expect, type Locator } from '@playwright/test';

/**
 * Pauses the page's timers, taps `control`, and advances them 1 ms at a time until `result` shows.
 * It leaves them paused. The test must have called `page.clock.install()`.
 */
export const tapWithClockPaused = async (control: Locator, result: Locator) => {
  const page = control.page();
  await control.hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.mouse.down();
  await page.mouse.up();
  await expect
    .poll(
      async () => {
        await page.clock.runFor(1);
        return result.isVisible();
      },
      { intervals: [100] }
    )
    .toBe(true);
};

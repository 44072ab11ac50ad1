import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { SCREEN_TOURS } from './steps/screen-tours';
import { expect, test } from './support/fixtures';

const VARIANTS = {
  'phone, light': { viewport: { width: 390, height: 844 }, colorScheme: 'light' },
  'tablet, dark': { viewport: { width: 1180, height: 820 }, colorScheme: 'dark' },
} as const;

const findSeriousViolations = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
};

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use(options);

    for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
      test(`axe finds no serious violation: ${tourName}`, async ({ page }) => {
        test.slow();
        // Polls, because contrast is too low while a sheet fades in.
        await runTour(page, screenName =>
          expect.poll(() => findSeriousViolations(page), screenName).toEqual([])
        );
      });
    }
  });
}

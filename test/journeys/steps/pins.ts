import { expect, type Page } from '@playwright/test';

interface Spot {
  /** The stop's name: "Front". */
  stop: string;
  /** Fractions of the upright picture. */
  x: number;
  y: number;
}

export const photoOf = (page: Page, stop: string) =>
  page.getByRole('img', { name: `Photo of ${stop}`, exact: true });

export const typePicker = (page: Page) => page.getByRole('dialog', { name: 'What is the damage?' });

/** The marker on the photo, as opposed to the row in the list. */
export const pinMarker = (page: Page, number: number) =>
  page.getByRole('button', { name: `Pin ${number}`, exact: true });

/** Where a spot of the open photo is in the window, once the photo is at rest. */
export const pointOf = async (page: Page, { stop, x, y }: Spot) => {
  const photo = await photoOf(page, stop).elementHandle();
  await photo.waitForElementState('stable');
  await page.getByTestId('double-tap-shield').waitFor({ state: 'detached' });
  const box = await photo.boundingBox();
  return { x: box.x + x * box.width, y: box.y + y * box.height };
};

export const tapPhoto = async (page: Page, spot: Spot) => {
  const { x, y } = await pointOf(page, spot);
  await page.mouse.click(x, y);
};

/** Two taps on the open Photo page: the spot, then the type. */
export const placePin = async (page: Page, { type, ...spot }: Spot & { type: string }) => {
  await photoOf(page, spot.stop).waitFor();
  const markers = page.getByRole('button', { name: /^Pin \d+$/ });
  const before = await markers.count();
  await tapPhoto(page, spot);
  await typePicker(page).getByRole('button', { name: type }).click();
  await expect(markers).toHaveCount(before + 1);
};

/** The window coordinates of a marker's tip, after the marker's rotation. */
const getMarkerTip = (page: Page, number: number) =>
  pinMarker(page, number)
    .locator('svg')
    .evaluate((svg: SVGSVGElement) => {
      const bottomCenter = new DOMPoint(svg.clientWidth / 2, svg.clientHeight);
      const { x, y } = bottomCenter.matrixTransform(svg.getScreenCTM());
      return { x, y };
    });

/** Waits until pin `number` points at `spot`, within 1.5 CSS pixels. */
export const expectPinAt = (page: Page, number: number, spot: Spot) =>
  expect
    .poll(async () => {
      const expected = await pointOf(page, spot);
      const actual = await getMarkerTip(page, number);
      return Math.hypot(actual.x - expected.x, actual.y - expected.y);
    })
    .toBeLessThan(1.5);

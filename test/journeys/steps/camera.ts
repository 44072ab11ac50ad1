import { expect, type Page } from '@playwright/test';
import { setStandIns } from '../support/fixtures';
import { photoOf } from './pins';

export const shutter = (page: Page) => page.getByRole('button', { name: 'Take photo' });

/** In any open camera: takes the scene, or exactly these bytes, and waits for the camera to close. */
export const takePhoto = async (page: Page, jpeg?: Buffer) => {
  if (jpeg) await setStandIns(page, { nextPhoto: jpeg.toString('base64') });
  await shutter(page).click();
  await expect(shutter(page)).toBeHidden();
};

/** Two taps, from a page whose main button is "Shoot: <stop>" to that stop's Photo page. */
export const shoot = async (page: Page, stop: string, jpeg?: Buffer) => {
  await page.getByRole('button', { name: `Shoot: ${stop}` }).click();
  await takePhoto(page, jpeg);
  await expect(photoOf(page, stop)).toBeVisible();
};

/** Shoots these stops in turn, and ends on the last one's Photo page. */
export const shootStops = async (
  page: Page,
  stops = ['Front', 'Right', 'Back', 'Left', 'House wash', 'Gutters']
) => {
  for (const stop of stops) await shoot(page, stop);
};

export const pairImage = (page: Page) => page.getByRole('img', { name: /^Before and after of / });

/** From After shots, or the pair before it, to this stop's pair. */
export const shootAfter = async (page: Page, stop: string, jpeg?: Buffer) => {
  await page.getByRole('button', { name: `Shoot after: ${stop}` }).click();
  await takePhoto(page, jpeg);
  await expect(pairImage(page)).toBeVisible();
};

export const getViewfinder = (page: Page) => page.getByRole('img', { name: /^Viewfinder/ });

import { expect, type Locator, type Page } from '@playwright/test';
import { INITIALS, SIGNATURE } from '../../support/ink';
import { shoot, takePhoto } from './camera';
import { skipStops, startJob } from './jobs';

export const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

/** Excludes the pages that stay mounted lower in the stack. */
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const clauseCard = (page: Page, title: string) =>
  page.getByRole('group', { name: title, exact: true });

/** Each clause's pad, or the initials that have taken its place. */
export const initialsPads = (page: Page) => page.getByRole('img', { name: /^Initials for / });

export const signaturePad = (page: Page) =>
  page.getByRole('img', { name: 'Signature', exact: true });

/** Draws strokes given in the pad's own points, which are 320 across. */
export const draw = async (pad: Locator, strokes: number[][]) => {
  const { mouse } = pad.page();
  await pad.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await pad.page().getByTestId('double-tap-shield').waitFor({ state: 'detached' });
  await pad.hover();
  const box = await pad.boundingBox();
  const scale = box.width / 320;
  for (const stroke of strokes) {
    for (let i = 0; i < stroke.length; i += 2) {
      const steps = i > 0 && stroke.length <= 4 ? 4 : 1;
      await mouse.move(box.x + stroke[i] * scale, box.y + stroke[i + 1] * scale, { steps });
      if (i === 0) await mouse.down();
    }
    await mouse.up();
  }
};

/** Creates a house wash job (eight clauses) with one photo, and ends on that Photo page. */
export const createWalkedJob = async (page: Page) => {
  await startJob(page, { services: ['House wash'] });
  await skipStops(page, ['Right', 'Back', 'Left', 'House wash']);
  await shoot(page, 'Front');
};

/** Two taps, from a page whose main button is "Open waiver" to the customer's page. */
export const startSigning = async (page: Page) => {
  await getButton(page, 'Open waiver').click();
  await getButton(page, 'Start signing').click();
  await expect(getButton(page, 'Hold to exit')).toBeVisible();
};

/** From the Jobs tab to the signing page of the job that has an open snapshot. */
export const resumeSigning = async (page: Page) => {
  await page.getByRole('button', { name: 'Alder residence' }).click();
  await getButton(page, 'Continue signing').click();
  await expect(getButton(page, 'Hold to exit')).toBeVisible();
};

/** On the customer's page, everything but the tap on "Sign". */
export const fillWaiver = async (page: Page, name = 'Sample Signer') => {
  await draw(initialsPads(page).first(), INITIALS.strokes);
  const applyButtons = getButton(page, 'Use my initials');
  const clauseCount = await initialsPads(page).count();
  for (let remainingCount = clauseCount - 1; remainingCount > 0; remainingCount--) {
    await expect(applyButtons).toHaveCount(remainingCount);
    await applyButtons.first().click();
  }
  await expect(applyButtons).toHaveCount(0);
  await page.getByRole('checkbox', { name: 'I have seen the pre-wash photos' }).click();
  await page.getByRole('textbox', { name: 'Full name' }).fill(name);
  await draw(signaturePad(page), SIGNATURE.strokes);
};

/** From the customer's page to the Waiver page. */
export const holdToExit = async (page: Page) => {
  await getButton(page, 'Hold to exit').hover();
  await page.mouse.down();
  await expect(getButton(page, 'Hold to exit')).toBeHidden();
  await page.mouse.up();
};

/** From a page whose main button is "Open waiver" to the signed Waiver page. */
export const signWaiver = async (page: Page, name?: string) => {
  await startSigning(page);
  await fillWaiver(page, name);
  await getButton(page, 'Sign').click();
  await expect(page.getByRole('heading', { name: 'Signed. Thank you.' })).toBeVisible();
  await holdToExit(page);
};

/** From a page whose main button is "Open waiver" to the Waiver page of a job locked as absent. */
export const recordAbsence = async (page: Page, reason = 'No answer at the door') => {
  await getButton(page, 'Open waiver').click();
  await getButton(page, 'Customer absent').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await getButton(page, 'Photograph the notice').click();
  await takePhoto(page);
  await getButton(page, 'Record absence').click();
  await getButton(page, 'Lock as not signed').click();
  await expect(getButton(page, 'Send the customer a copy')).toBeVisible();
};

/** From a locked job's Waiver page to its Job page. */
export const backToJob = async (page: Page) => {
  await getButton(page, 'Go to the job').click();
  await expect(page.getByRole('button', { name: 'Chemical log' })).toBeVisible();
};

import type { Page } from '@playwright/test';
import { readPdf } from '../support/pdf';
import { shoot, shootStops, takePhoto } from './steps/camera';
import { backToJobs, goBack, skipStops, startJob } from './steps/jobs';
import { pinMarker, placePin, tapPhoto, typePicker } from './steps/pins';
import { setUpBusiness } from './steps/profile';
import {
  clauseCard,
  createWalkedJob,
  fillWaiver,
  getButton,
  getVisibleText,
  holdToExit,
  initialsPads,
  resumeSigning,
  signWaiver,
  startSigning,
} from './steps/waiver';
import { filesOf } from './support/files';
import { expect, openApp, setStandIns, sharedFiles, test } from './support/fixtures';

/** Lists each pointer-down outside a text field: the ink pad's label, or 'tap' anywhere else. */
const recordPointerTargets = async (page: Page) => {
  const targets: string[] = [];
  await page.exposeFunction('recordTarget', (target: string) => targets.push(target));
  await page.evaluate(() => {
    const handlePointerDown = ({ target }) => {
      const pad = target.closest('[aria-label^="Initials for"], [aria-label="Signature"]');
      if (!target.closest('input, textarea')) window.recordTarget(pad?.ariaLabel ?? 'tap');
    };
    addEventListener('pointerdown', handlePointerDown, { capture: true });
  });
  return targets;
};

/** The concatenated text of the only job's saved generations. */
const readJobDocuments = async (page: Page) => {
  const files = filesOf(page);
  const [month] = await files.list('data.1/jobs');
  const [job] = (await files.list(`data.1/jobs/${month.name}`)).filter(entry => entry.isFolder);
  const directory = `data.1/jobs/${month.name}/${job.name}`;
  const documents = (await files.list(directory)).filter(({ name }) => name.endsWith('.json'));
  return (
    await Promise.all(documents.map(({ name }) => files.readText(`${directory}/${name}`)))
  ).join();
};

test.beforeEach(({ page }) => setUpBusiness(page));

test('acceptance 6: a driveway job shows neither the roof nor the fleet clause', async ({
  page,
}) => {
  await startJob(page, { services: ['Driveway and concrete'] });
  await skipStops(page, ['Front', 'Right', 'Back', 'Left', 'Driveway and concrete']);
  await getButton(page, 'Open waiver').click();

  await expect(page.getByRole('switch', { name: 'Concrete and pavers' })).toBeChecked();
  await expect(page.getByRole('switch')).toHaveCount(7);
  await expect(getVisibleText(page, /Roof soft wash|Fleet surfaces/)).toHaveCount(0);
  await expect(getVisibleText(page, 'Not legal advice')).toBeVisible();
});

test('acceptance 7: an open waiver keeps its wording until it is discarded', async ({ page }) => {
  await createWalkedJob(page);
  await startSigning(page);
  await holdToExit(page);

  await backToJobs(page);
  await page.getByRole('tab', { name: 'Templates' }).click();
  await page.getByRole('button', { name: 'Standard waiver' }).click();
  await getButton(page, 'Edit Plants').click();
  await page.getByRole('textbox', { name: 'Wording' }).fill('Cover your own roses.');
  await getButton(page, 'Save clause').click();
  await expect(clauseCard(page, 'Plants')).toContainText('Cover your own roses.');

  await goBack(page);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await resumeSigning(page);
  await expect(clauseCard(page, 'Plants')).toContainText('The crew wets and rinses plants');

  await holdToExit(page);
  await getButton(page, 'Discard and start over').click();
  await getButton(page, 'Discard waiver').click();
  await getButton(page, 'Start signing').click();
  await expect(getButton(page, 'Hold to exit')).toBeVisible();
  await expect(clauseCard(page, 'Plants')).toContainText('Cover your own roses.');
});

test('acceptance 8: a signed job rejects a pin and shows its time and coordinates', async ({
  page,
}) => {
  await createWalkedJob(page);
  await setStandIns(page, { fix: { lat: 35.5, lon: -80.25, accuracyM: 4 } });
  await signWaiver(page);
  await expect(page.getByRole('heading', { name: 'Signed by Sample Signer' })).toBeVisible();
  await expect(getVisibleText(page, '35.50000, -80.25000')).toBeVisible();
  const timestamp = await getVisibleText(page, /^[\d/]{10} [\d:]{8} UTC−\d$/).innerText();
  const [signedAt] = timestamp.split(' UTC');

  await page.getByRole('button', { name: 'Front photo' }).click();
  await tapPhoto(page, { stop: 'Front', x: 0.5, y: 0.5 });
  await expect(getVisibleText(page, `Signed ${signedAt}`)).toBeVisible();
  await expect(getVisibleText(page, '35.50000, -80.25000')).toBeVisible();
  await expect(typePicker(page)).toBeHidden();
  await expect(pinMarker(page, 1)).toBeHidden();
});

test('acceptance 9: an absence is blocked until the notice is photographed, then locks', async ({
  page,
}) => {
  await createWalkedJob(page);
  await getButton(page, 'Open waiver').click();
  await getButton(page, 'Customer absent').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('At work until six');
  await getButton(page, 'Record absence').click();
  await expect(page.getByRole('alert')).toContainText('Photograph the notice');
  await expect(getButton(page, 'Lock as not signed')).toBeHidden();

  await getButton(page, 'Photograph the notice').click();
  await takePhoto(page);
  await getButton(page, 'Record absence').click();
  await getButton(page, 'Lock as not signed').click();
  await expect(page.getByRole('heading', { name: 'Not signed', exact: true })).toBeVisible();
  await expect(getVisibleText(page, 'At work until six')).toBeVisible();

  await page.getByRole('button', { name: 'Door notice' }).click();
  await expect(getVisibleText(page, 'Locked: can’t be edited')).toBeVisible();
  await backToJobs(page);
  await expect(page.getByRole('button', { name: 'Alder residence' })).toContainText('Absent');
});

test('a clause switched off in setup stays off after Back', async ({ page }) => {
  const plantsSwitch = page.getByRole('switch', { name: 'Plants' });
  await createWalkedJob(page);
  await getButton(page, 'Open waiver').click();
  await plantsSwitch.click();
  await goBack(page);
  await getButton(page, 'Open waiver').click();
  await expect(plantsSwitch).not.toBeChecked();
});

test('a typed absence reason survives a tap on a chip and a relaunch', async ({ page }) => {
  const reason = 'At work until six';
  const reasonField = page.getByRole('textbox', { name: 'Reason' });
  await createWalkedJob(page);
  await getButton(page, 'Open waiver').click();
  await getButton(page, 'Customer absent').click();
  await reasonField.fill(reason);
  await page.getByRole('radio', { name: 'After hours' }).click();
  await page.getByRole('radio', { name: reason }).click();
  await expect(async () => expect(await readJobDocuments(page)).toContain(reason)).toPass();

  await openApp(page);
  await page.getByRole('button', { name: 'Alder residence' }).click();
  await getButton(page, 'Customer absent').click();
  await expect(reasonField).toHaveValue(reason);
});

test('six stops, three pins and eight clauses take at most 36 taps and two drawings', async ({
  page,
}) => {
  const targets = await recordPointerTargets(page);

  await startJob(page);
  await shoot(page, 'Front');
  for (const [index, type] of ['Cracked glass', 'Peeling paint', 'Rotted wood'].entries()) {
    await placePin(page, { stop: 'Front', type, x: 0.2 + index * 0.3, y: 0.5 });
  }
  await shootStops(page, ['Right', 'Back', 'Left', 'House wash', 'Gutters']);
  await startSigning(page);
  await expect(initialsPads(page)).toHaveCount(8);
  await fillWaiver(page);
  await getButton(page, 'Sign').click();
  await expect(page.getByRole('heading', { name: 'Signed. Thank you.' })).toBeVisible();

  const tapCount = targets.filter(target => target === 'tap').length;
  const drawingCount = new Set(targets.filter(target => target !== 'tap')).size;
  test.info().annotations.push({ type: 'taps', description: String(tapCount) });
  expect(tapCount).toBeLessThanOrEqual(36);
  expect(drawingCount).toBe(2);
});

test('"Send the customer a copy" shares the sealed waiver PDF', async ({ page }) => {
  await createWalkedJob(page);
  await signWaiver(page);
  const shortSeal = await getVisibleText(page, /^[0-9A-F]{4}( [0-9A-F]{4}){3}$/).innerText();
  const expectedHashPrefix = shortSeal.replaceAll(' ', '').toLowerCase();
  await getButton(page, 'Send the customer a copy').click();

  const files = await sharedFiles(page, 1);
  expect(files.map(({ name }) => name)).toEqual([expect.stringMatching(/waiver.*\.pdf$/i)]);
  expect((await readPdf(files[0].bytes)).text).toContain(expectedHashPrefix);
  await expect(getButton(page, 'Send the customer a copy')).toBeEnabled();
});

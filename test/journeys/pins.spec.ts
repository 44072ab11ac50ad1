import type { Page } from '@playwright/test';
import { openFirstPhoto, reopenFirstPhoto } from './steps/first-photo';
import { backToJobs } from './steps/jobs';
import { expectPinAt, pinMarker, placePin, pointOf, tapPhoto, typePicker } from './steps/pins';
import { openSetting } from './steps/profile';
import { getButton } from './steps/waiver';
import { expect, setStandIns, test } from './support/fixtures';

const stop = 'Front';

const getNoteField = (page: Page) => page.getByRole('textbox', { name: 'Note' });
const getPinRows = (page: Page) => page.getByRole('button', { name: /^\d+ [A-Z]/ });
const getTypeRows = (page: Page) =>
  typePicker(page).getByRole('button', { name: /^(?!Close|Clear search|Add type)/ });

const openPicker = (page: Page) => tapPhoto(page, { stop, x: 0.5, y: 0.8 });

const placePins = async (page: Page, types: string[]) => {
  for (const [index, type] of types.entries()) {
    await placePin(page, { stop, x: 0.2 + index * 0.3, y: 0.4, type });
  }
};

const addType = async (page: Page, label: string) => {
  await getButton(page, 'Add type').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(label);
  await getButton(page, 'Save type').click();
};

test.beforeEach(({ page }) => openFirstPhoto(page));

for (const [usedTwice, usedOnce] of [
  ['Cracked glass', 'Rotted wood'],
  ['Rotted wood', 'Cracked glass'],
]) {
  test(`acceptance 5: ${usedTwice}, pinned twice, is listed above ${usedOnce}`, async ({
    page,
  }) => {
    await placePins(page, [usedOnce, usedTwice, usedTwice]);
    await openPicker(page);
    await expect(getTypeRows(page)).toHaveCount(19);
    for (const [index, label] of [usedTwice, usedOnce, 'Artillery fungus'].entries()) {
      await expect(getTypeRows(page).nth(index)).toContainText(label);
    }
  });
}

test('" cracked  GLASS" finds the existing type instead of adding one', async ({ page }) => {
  await tapPhoto(page, { stop, x: 0.2, y: 0.2 });
  await page.getByRole('textbox', { name: 'Search 19 types' }).fill(' cracked  GLASS');
  await expect(getTypeRows(page)).toHaveText([/Cracked glass/]);
  await addType(page, ' cracked  GLASS');
  await expect(getPinRows(page)).toHaveText([/^1Cracked glass/]);
  await openPicker(page);
  await expect(getTypeRows(page)).toHaveCount(19);
});

test('a double tap on the photo does not pick the type that opens under it', async ({ page }) => {
  const { x, y } = await pointOf(page, { stop, x: 0.5, y: 0.9 });
  // With timers paused, the second tap is within the double-tap interval on any machine.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.click(x, y);
  await typePicker(page).waitFor();
  await page.clock.runFor(200);
  await page.mouse.click(x, y);
  await page.clock.resume();
  await getButton(page, 'Fogged window').click();
  await expect(getPinRows(page)).toHaveText([/^1Fogged window/]);
});

test('a double tap on a type creates one pin', async ({ page }) => {
  await openPicker(page);
  await getButton(page, 'Artillery fungus').dblclick();
  // By label, not role: the second tap may reopen the picker, which hides the page from role queries.
  await expect(page.getByLabel('Pin 1', { exact: true })).toBeAttached();
  await reopenFirstPhoto(page);
  await expect(getPinRows(page)).toHaveText([/^1Artillery fungus/]);
});

test('a note persists through a type change, a backdrop tap and a reload', async ({ page }) => {
  await placePins(page, ['Cracked glass']);
  await pinMarker(page, 1).click();
  await getNoteField(page).pressSequentially('pane');
  await getNoteField(page).press('Home');
  await page.keyboard.type('Top ');
  await getButton(page, 'Change type').click();
  await getButton(page, 'Fogged window').click();
  await expect(getNoteField(page)).toHaveValue('Top pane');
  await page.mouse.click(200, 30);
  await expect(getButton(page, '1 Fogged window Top pane')).toBeVisible();
  await reopenFirstPhoto(page);
  await expect(getButton(page, '1 Fogged window Top pane')).toBeVisible();
});

test('closing an overlong note requires confirmation', async ({ page }) => {
  await placePins(page, ['Cracked glass']);
  await pinMarker(page, 1).click();
  await getNoteField(page).fill('x'.repeat(2001));
  await expect(page.getByRole('alert')).toContainText('Use 2000 characters or fewer.');
  await getButton(page, 'Done').click();
  await getButton(page, 'Keep editing').click();
  await expect(getNoteField(page)).toHaveValue('x'.repeat(2001));
});

test('Undo restores a deleted pin with its number and note', async ({ page }) => {
  await placePins(page, ['Cracked glass', 'Rotted wood']);
  await pinMarker(page, 1).click();
  await getNoteField(page).fill('Top pane');
  await getButton(page, 'Delete pin').click();
  await expect(getPinRows(page)).toHaveText([/^1Rotted wood/]);
  await getButton(page, 'Undo').click();
  await expect(getPinRows(page)).toHaveText([/^1Cracked glassTop pane/, /^2Rotted wood/]);
});

test('hold to talk appends to the note, and is hidden when speech is denied', async ({ page }) => {
  await setStandIns(page, { transcript: 'soft sill' });
  await placePins(page, ['Rotted wood']);
  await pinMarker(page, 1).click();
  await getNoteField(page).fill('Left end:');
  await getButton(page, 'Hold to talk').hover();
  await page.mouse.down();
  await expect(getNoteField(page)).toHaveValue(/^Left end: soft/);
  // Leaving the button's bounds does not end the dictation.
  await page.mouse.move(200, 480);
  await expect(getButton(page, 'Listening…')).toBeVisible();
  await page.mouse.up();
  await expect(getButton(page, 'Hold to talk')).toBeVisible();
  await getButton(page, 'Close').click();

  await setStandIns(page, { speech: 'denied' });
  await getButton(page, '1 Rotted wood Left end: soft sill').click();
  await expect(getNoteField(page)).toBeEditable();
  await expect(getButton(page, 'Hold to talk')).toBeHidden();
});

test('a pin can be placed with the keyboard alone', async ({ page }) => {
  for (const name of ['Add a pin from a grid', 'Bottom left', 'Torn screens']) {
    await getButton(page, name).press('Enter');
  }
  await expect(getPinRows(page)).toHaveText([/^1Torn screens/]);
  await expectPinAt(page, 1, { stop, x: 1 / 6, y: 5 / 6 });
});

test('types hidden or deleted in Settings leave the picker; one in use stays', async ({ page }) => {
  await tapPhoto(page, { stop, x: 0.2, y: 0.3 });
  await addType(page, 'rusted railing');
  await expect(getButton(page, '1 Rusted railing')).toBeVisible();

  await backToJobs(page);
  await openSetting(page, 'Damage types');
  await expect(page.getByText('Pinned in 1 job')).toBeVisible();
  await expect(getButton(page, 'Delete Rusted railing')).toBeHidden();
  await page.getByRole('switch', { name: 'Artillery fungus' }).click();
  await addType(page, 'Wasp nest');
  await getButton(page, 'Delete Wasp nest').click();
  await getButton(page, 'Delete type').click();
  await expect(page.getByText('Wasp nest', { exact: true })).toBeHidden();

  await reopenFirstPhoto(page);
  await openPicker(page);
  await expect(getTypeRows(page).first()).toContainText('Rusted railing');
  await expect(getTypeRows(page).filter({ hasText: /Artillery|Wasp/ })).toHaveCount(0);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, processColor, StyleSheet } from 'react-native';
import { toast } from '@/components';
import palette from '@/constants/palette.json';
import { PAGES, TAB_PAGES } from '@/navigation/pages';
import { findViolations } from './support/audit';
import { createInstall } from './support/install';
import { openRoute, pressButton, renderApp, TABLET, waitForElement } from './support/render';

/** `record` names the route's params, and `expected` is a text or label shown after `presses`. */
const SCREENS = [
  { route: 'Jobs', expected: 'Dogwood residence' },
  { route: 'NewJob', presses: [/Waiver template/], expected: /Default/ },
  { route: 'EditJob', record: 'draftJob', expected: 'Gutters' },
  { route: 'Job', record: 'signedJob', presses: [/^Signed/], expected: 'Seal (SHA-256)' },
  { route: 'Job', record: 'draftJob', presses: ['More', 'Delete job', 'Cancel'], expected: 'More' },
  { route: 'Job', record: 'signedJob', windowSize: TABLET, expected: 'Birch residence' },
  { route: 'WalkAround', record: 'draftJob', presses: ['No access'], expected: 'Common causes' },
  { route: 'WalkAround', record: 'walkedJob', expected: /Locked gate/ },
  { route: 'Camera', record: 'draftJob', expected: 'Torch' },
  {
    route: 'Photo',
    record: 'walkedJob',
    presses: ['Add a pin from a grid', 'Top left', 'Add type'],
    expected: 'New damage type',
  },
  { route: 'Photo', record: 'walkedJob', presses: ['Cracked glass'], expected: 'Hold to talk' },
  {
    route: 'Photo',
    record: 'walkedJob',
    presses: ['More', 'Photo details', /handover copy/i],
    expected: 'The photo with its band',
  },
  { route: 'Photo', record: 'signedJob', presses: ['Cracked glass'], expected: /has no note/ },
  { route: 'Photo', record: 'walkedJob', windowSize: TABLET, expected: 'Pin 1' },
  { route: 'AfterShots', record: 'walkedJob', expected: 'Shoot after: Front' },
  { route: 'AfterCamera', record: 'walkedJob', expected: 'Ghost of the before photo' },
  { route: 'Pair', record: 'signedJob', expected: 'Before and after of Front' },
  { route: 'Waiver', record: 'walkedJob', expected: 'Start signing' },
  { route: 'Waiver', record: 'signingJob', expected: /^Discard/ },
  { route: 'Waiver', record: 'signedJob', expected: /Sample Signer/ },
  { route: 'Signing', record: 'signingJob', presses: [/^Front photo/], expected: 'Pin 1' },
  { route: 'Signing', record: 'signedJob', expected: 'Hold to exit' },
  { route: 'Absence', record: 'walkedJob', expected: 'Photograph the notice' },
  { route: 'NoticeCamera', record: 'walkedJob', expected: 'Torch' },
  { route: 'ChemicalLog', record: 'signedJob', expected: 'Sodium hypochlorite' },
  { route: 'ChemicalEntry', record: 'signedJob', expected: 'Unit' },
  { route: 'Export', record: 'signedJob', presses: ['Generate and share'], expected: /^Share/ },
  { route: 'Chemicals', expected: /^Mix applied: / },
  { route: 'Chemicals', presses: ['April 2027'], expected: 'Choose a month' },
  { route: 'Chemicals', presses: ['Sodium hypochlorite'], expected: /Dogwood residence/ },
  { route: 'Templates', presses: ['New template'], expected: 'Close' },
  { route: 'Template', record: 'template', presses: ['More', 'Rename'], expected: 'Save name' },
  { route: 'Clause', record: 'template', expected: 'Reset block to default' },
  { route: 'Settings', presses: ['Units and dates'], expected: 'Date order' },
  { route: 'Settings', presses: ['Theme'], expected: 'Dark' },
  { route: 'Profile', presses: ['Logo'], expected: 'Remove logo' },
  { route: 'Profile', presses: ['Your signature'], expected: 'Sign here' },
  { route: 'DamageTypes', expected: 'Artillery fungus' },
  { route: 'Plans', expected: 'Lifetime' },
  { route: 'Backup', expected: 'Back up now' },
  { route: 'Restore', presses: [/^Choose/, /Newest/], expected: 'Restore this backup' },
  { route: 'About', expected: /1\.0\.0/ },
].map(({ presses = [], ...options }) => ({
  ...options,
  presses,
  title: [options.route, options.record, options.windowSize && 'tablet', ...presses]
    .filter(Boolean)
    .join(' > '),
}));

const waitForContent = (content: string | RegExp) =>
  waitForElement(() => screen.queryAllByLabelText(content)[0] ?? screen.getAllByText(content));

let install;
beforeAll(async () => {
  install = await createInstall();
});

test('SCREENS covers every route after Welcome', () => {
  const coveredRoutes = new Set(['Welcome', ...SCREENS.map(({ route }) => route)]);
  expect(coveredRoutes).toEqual(new Set(Object.keys({ ...TAB_PAGES, ...PAGES })));
});

test('renders Welcome on a fresh install', async () => {
  renderApp();
  await waitForContent('Save profile');
  expect(findViolations()).toEqual([]);
});

test.each(SCREENS)('renders $title', async ({ route, record, windowSize, presses, expected }) => {
  renderApp({ root: install.root, windowSize });
  await openRoute(route, install.params[record]);
  for (const name of presses) await pressButton(name);
  await waitForContent(expected);
  expect(findViolations()).toEqual([]);
});

test('choosing the dark theme updates the colors of mounted views', async () => {
  renderApp({ root: install.root });
  await openRoute('Settings');
  await pressButton('Theme');
  fireEvent.press(await waitForElement(() => screen.getByRole('radio', { name: 'Dark' })));

  await waitForElement(() => {
    const { style } = screen.getByRole('button', { name: 'Theme' }).props;
    expect(processColor(style.backgroundColor)).toBe(processColor(palette.dark.card));
  });
});

test('a dialog hides the sheet below it from screen readers', async () => {
  renderApp({ root: install.root });
  await openRoute('WalkAround', install.params.draftJob);
  await pressButton('No access');
  fireEvent.changeText(await waitForElement(() => screen.getByLabelText('Reason')), 'Scaffolding');
  await pressButton('Close');
  await waitForContent('Keep editing');

  const reasonField = screen.queryByLabelText('Reason');
  // An unanswered dialog would reopen in the next test.
  await pressButton('Keep editing');
  expect(reasonField).toBeNull();
});

test('a field error is announced to screen readers', async () => {
  renderApp({ root: install.root });
  await waitForContent('Dogwood residence');
  await pressButton('New job');
  await pressButton('Start walk-around');

  const expectedMessage = 'Enter the site address.';
  await waitForContent(expectedMessage);
  await waitForElement(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedMessage)
  );
});

test('a toast appears above the keyboard', async () => {
  const endCoordinates = { screenX: 0, screenY: 544, width: 390, height: 300 };
  renderApp({ root: install.root });
  await waitForContent('Dogwood residence');
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  act(() => toast('error', 'Not saved'));

  await waitForContent('Not saved');
  const toastArea = screen.getByTestId('toast-area');
  expect(toastArea).toHaveTextContent(/Not saved/);
  expect(StyleSheet.flatten(toastArea.props.style).bottom).toBeGreaterThan(endCoordinates.height);
});

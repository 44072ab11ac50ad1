import type { Page } from '@playwright/test';
import { openApp, setStandIns } from '../support/fixtures';
import { pairImage, shutter, takePhoto } from './camera';
import { logChemical, openChemicalLog } from './chemicals';
import { exportOutputs, openExport } from './export';
import { chooseFromMenu, goBack, skipStops, startJob } from './jobs';
import { pinMarker, tapPhoto, typePicker } from './pins';
import { openSetting, setUpBusiness } from './profile';
import { backToJob, fillWaiver, getButton, holdToExit } from './waiver';

/** Drives the app through some of its screens, and awaits `onScreen` on each. */
type Tour = (page: Page, onScreen: (screenName: string) => Promise<void>) => Promise<void>;

const clickButton = (page: Page, name: string) => getButton(page, name).first().click();
const clickTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

const tourWalkAround: Tour = async (page, onScreen) => {
  await onScreen('Jobs, empty');
  await clickButton(page, 'New job');
  await clickButton(page, 'Start walk-around');
  await onScreen('New job, with errors');
  await goBack(page);
  await startJob(page);
  await onScreen('Walk-around');
  await clickButton(page, 'Edit job');
  await onScreen('Edit job');
  await goBack(page);
  await clickButton(page, 'No access');
  await onScreen('No access');
  await clickButton(page, 'Close');
  await setStandIns(page, { camera: 'denied' });
  await clickButton(page, 'Shoot: Front');
  await onScreen('Camera, denied');
  await setStandIns(page, { camera: 'granted' });
  await shutter(page).waitFor();
  await onScreen('Camera');
  await takePhoto(page);
};

const tourPhoto: Tour = async (page, onScreen) => {
  await tapPhoto(page, { stop: 'Front', x: 0.7, y: 0.6 });
  await onScreen('Type picker');
  await typePicker(page).getByRole('button', { name: 'Cracked glass' }).click();
  await onScreen('Photo');
  await pinMarker(page, 1).click();
  await onScreen('Pin');
  await clickButton(page, 'Close');
  await chooseFromMenu(page, 'Photo details');
  await onScreen('Photo details');
  await clickButton(page, 'Close');
  await goBack(page);
  await skipStops(page, ['Right', 'Back', 'Left', 'House wash', 'Gutters']);
};

const tourWaiver: Tour = async (page, onScreen) => {
  await clickButton(page, 'Open waiver');
  await onScreen('Waiver setup');
  await clickButton(page, 'Customer absent');
  await onScreen('Customer absent');
  await clickButton(page, 'Photograph the notice');
  await onScreen('Notice camera');
  await clickButton(page, 'Close');
  await goBack(page);
  await clickButton(page, 'Start signing');
  await onScreen('Signing');
  await fillWaiver(page);
  await onScreen('Signing, complete');
  await clickButton(page, 'Sign');
  await onScreen('Signed');
  await holdToExit(page);
  await onScreen('Waiver, locked');
  await backToJob(page);
};

const tourLockedJob: Tour = async (page, onScreen) => {
  await onScreen('Job');
  await openChemicalLog(page);
  await logChemical(page);
  await onScreen('Chemical log');
  await clickButton(page, 'Add entry');
  await onScreen('Chemical entry');
  await goBack(page);
  await goBack(page);
  await openExport(page);
  await exportOutputs(page, ['Full report']);
  await onScreen('Export');
  await goBack(page);
  await page.getByRole('button', { name: 'After shots' }).click();
  await onScreen('After shots');
  await clickButton(page, 'Shoot after: Front');
  await onScreen('After camera');
  await takePhoto(page);
  await pairImage(page).waitFor();
  await onScreen('Pair');
  await openApp(page);
  await onScreen('Jobs');
  await clickTab(page, 'Chemicals');
  await onScreen('Chemicals');
};

const tourJob: Tour = async (page, onScreen) => {
  await setUpBusiness(page);
  await tourWalkAround(page, onScreen);
  await tourPhoto(page, onScreen);
  await tourWaiver(page, onScreen);
  await tourLockedJob(page, onScreen);
};

const tourSettings: Tour = async (page, onScreen) => {
  await openApp(page);
  await getButton(page, 'Save profile').waitFor();
  await onScreen('Welcome');
  await setUpBusiness(page);
  await clickTab(page, 'Templates');
  await onScreen('Templates');
  await page.getByRole('button', { name: 'Standard waiver' }).click();
  await onScreen('Template');
  await page.getByRole('button', { name: 'Plants' }).first().click();
  await onScreen('Clause');
  await openApp(page);
  await clickTab(page, 'Settings');
  await onScreen('Settings');

  const settings = [
    'Business profile',
    'Damage types',
    'Plan',
    'Units and dates',
    'Theme',
    'About',
    'Backup and restore',
  ];
  for (const setting of settings) {
    await openApp(page);
    await openSetting(page, setting);
    await onScreen(setting);
  }
  await clickButton(page, 'Back up now');
  await page.getByText('Backed up and checked').waitFor();
  await page.getByRole('button', { name: /^Restore/ }).click();
  await onScreen('Restore');
  await page.getByRole('button', { name: 'Newest' }).click();
  await getButton(page, 'Restore this backup').waitFor();
  await onScreen('Restore, preview');
};

export const SCREEN_TOURS = { 'a job': tourJob, 'templates and settings': tourSettings };

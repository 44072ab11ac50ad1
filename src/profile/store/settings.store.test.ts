import { launchApp, relaunch } from '../../../test/support/app';
import { settingsOf } from './settings.store';

const loadStoredSettings = async text => {
  const app = await launchApp();
  await app.services.settings.write('settings', text);
  return settingsOf((await relaunch(app)).workspace);
};

test('an invalid field takes its default, and the other fields are kept', async () => {
  expect(await loadStoredSettings('{"theme":"sepia","lengthUnit":"m"}')).toMatchObject({
    theme: 'system',
    lengthUnit: 'm',
  });
});

test.each(['{"lengthUnit":"f', 'null'])('the stored text %s gives the defaults', async text => {
  expect(await loadStoredSettings(text)).toMatchObject({ lengthUnit: 'ft', lastBackupAt: null });
});

import sharp from 'sharp';
import { launchApp, PROFILE, relaunch, setUpApp } from '../../../test/support/app';
import { checkFile } from '@/storage';
import { profileFile, readProfile } from '../api/profile.api';
import { changeSettings, settingsOf } from '../store/settings.store';
import { pickLogo } from './pick-logo.action';
import { saveProfile } from './save-profile.action';

const png = background =>
  sharp({ create: { width: 1200, height: 600, channels: 4, background } })
    .png()
    .toBuffer();

test('the profile and settings are tidied and outlast a relaunch', async () => {
  const app = await launchApp();
  await saveProfile(app.workspace, {
    ...PROFILE,
    name: '  Clearline   Wash ',
    email: 'hi@example.com ',
  });
  await Promise.all([
    changeSettings(app.workspace, { lengthUnit: 'm' }),
    changeSettings(app.workspace, { dateOrder: 'DMY' }),
  ]);
  const { workspace } = await relaunch(app);
  expect(await readProfile(workspace)).toEqual({ ...PROFILE, name: 'Clearline Wash' });
  expect(settingsOf(workspace)).toMatchObject({ lengthUnit: 'm', dateOrder: 'DMY', tempUnit: 'F' });
});

test.each([
  [{ name: '  ' }, 'Enter your business name'],
  [{ name: 'x'.repeat(161) }, '160 characters or fewer'],
  [{ name: '\u200e' }, 'Enter your business name'],
  [{ phone: 'abc' }, 'Enter a number like'],
  [{ email: 'hi@example,com' }, 'Enter an email like'],
])('refuses %j', async (change, message) => {
  const { workspace } = await setUpApp();
  await expect(saveProfile(workspace, { ...PROFILE, ...change })).rejects.toThrow(message);
  expect(await readProfile(workspace)).toEqual(PROFILE);
});

test.each(['', '+44 (0)20 7946 0958', '555.010.0142 ext. 7', '1-800-WASH-NOW', '٥٥٥٠١٠٠١٤٢'])(
  'accepts the phone number "%s"',
  async phone => {
    const { workspace } = await launchApp();
    expect((await saveProfile(workspace, { ...PROFILE, phone })).phone).toBe(phone);
  }
);

test('a logo is kept as a small hashed JPEG, and old ones do not pile up', async () => {
  const { workspace, services } = await setUpApp();
  expect(await pickLogo(workspace)).toBeNull();
  for (const color of ['red', 'green', 'blue', 'black']) {
    services.imagePicker.setNextImage(await png(color));
    await saveProfile(workspace, { ...PROFILE, logo: await pickLogo(workspace) });
  }
  const { logo } = await readProfile(workspace);
  expect(logo).toMatchObject({ width: 400, height: 200 });
  expect(await checkFile(services.files, profileFile(workspace, logo.path), logo.sha256)).toBe(
    'ok'
  );
  expect(await services.files.list(profileFile(workspace, 'logos'))).toHaveLength(2);
});

test('a profile that cannot be read can be entered again, and its file is kept', async () => {
  const app = await setUpApp();
  await app.services.files.writeText(profileFile(app.workspace, 'profile.1.json'), 'damaged');
  const { workspace, services } = await relaunch(app);
  await expect(readProfile(workspace)).rejects.toThrow('Business profile in Settings');
  await saveProfile(workspace, PROFILE);
  expect(await readProfile(workspace)).toEqual(PROFILE);
  expect(await services.files.readText(profileFile(workspace, 'profile.1.unreadable'))).toBe(
    'damaged'
  );
});

import { createTestServices } from '../../../test/stand-ins';
import { launchApp, relaunch } from '../../../test/support/app';
import { launch } from '@/startup/launch';
import { hasPlan, readEntitlement } from '../api/entitlement.api';
import { isStale } from '../helpers/entitlement.helper';
import { buyPlan, checkPlan, restorePurchase } from './plan.action';

test('a purchase unlocks, and outlasts a launch in airplane mode with no error', async () => {
  const { workspace, services } = await launchApp();
  expect(await hasPlan(workspace)).toBe(false);
  services.billing.set({ expiresAt: '2027-04-21T13:00:00.000Z' });
  expect(await buyPlan(workspace, 'weekly')).toBe('purchased');
  expect(isStale(await readEntitlement(workspace), services.clock.now())).toBe(false);

  const offline = createTestServices({ root: services.root });
  offline.billing.set({ store: 'unreachable' });
  offline.clock.set('2027-04-23T09:00:00.000-04:00');
  const tell = jest.fn();
  const later = await launch(offline, tell);
  await expect(checkPlan(later)).rejects.toThrow();
  expect(await hasPlan(later)).toBe(true);
  expect(isStale(await readEntitlement(later), offline.clock.now())).toBe(true);
  expect(tell).not.toHaveBeenCalled();
});

test.each([
  ['refuses', 'declined'],
  ['unreachable', 'can’t be reached'],
])('a store that is %s says so and leaves the plan', async (store, message) => {
  const { workspace, services } = await launchApp();
  await buyPlan(workspace, 'weekly');
  services.billing.set({ store });
  await expect(buyPlan(workspace, 'lifetime')).rejects.toThrow(message);
  await expect(restorePurchase(workspace)).rejects.toThrow(message);
  expect((await readEntitlement(workspace)).plan).toBe('weekly');
});

test('a cancelled purchase changes nothing; a pending one unlocks only once approved', async () => {
  const { workspace, services } = await launchApp();
  for (const store of ['cancelled', 'pending']) {
    services.billing.set({ store });
    expect(await buyPlan(workspace, 'yearly')).toBe(store);
    expect(await hasPlan(workspace)).toBe(false);
  }
  const saved = new Promise(resolve => workspace.saved.on(resolve));
  services.billing.set({ store: 'ok' });
  await saved;
  expect((await readEntitlement(workspace)).plan).toBe('yearly');
});

test('the plan ends when the store says that it has', async () => {
  const app = await launchApp();
  await buyPlan(app.workspace, 'yearly');
  expect(await hasPlan((await relaunch(app)).workspace)).toBe(false);
});

test('a slow check does not undo a purchase made meanwhile', async () => {
  const { workspace, services } = await launchApp();
  let answer;
  const slowAnswer = new Promise(resolve => (answer = resolve));
  services.billing.getPlan = () => slowAnswer;
  const check = checkPlan(workspace);
  await buyPlan(workspace, 'lifetime');
  answer({ plan: 'none', expiresAt: null });
  await check;
  expect((await readEntitlement(workspace)).plan).toBe('lifetime');
});

test('the store’s word replaces a copy that cannot be read', async () => {
  const app = await launchApp();
  for (const { name } of await app.services.files.list('entitlement')) {
    await app.services.files.writeText(`entitlement/${name}`, '{');
  }
  const { workspace } = await relaunch(app);
  await buyPlan(workspace, 'lifetime');
  expect(await hasPlan(workspace)).toBe(true);
});

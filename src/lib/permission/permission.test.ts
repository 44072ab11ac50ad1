import { createPermission } from './permission';

test('a refusal that reads as never asked is not asked again, and yields to the settings', async () => {
  let status = 'undetermined';
  const ask = jest.fn(async () => false);
  const access = createPermission(async () => status, ask);

  const answers = await Promise.all([access.requestPermission(), access.requestPermission()]);
  expect([...answers, await access.permission()]).toEqual(['denied', 'denied', 'denied']);
  expect(ask).toHaveBeenCalledTimes(1);

  status = 'granted';
  expect(await access.permission()).toBe('granted');
});

test('a second prompt waits for the answer to the first', async () => {
  const events = [];
  const request = name =>
    createPermission(
      async () => 'undetermined',
      async () => {
        events.push(`${name} asked`);
        await new Promise(setImmediate);
        events.push(`${name} answered`);
        return true;
      }
    ).requestPermission();

  await Promise.all([request('location'), request('camera')]);
  expect(events).toEqual([
    'location asked',
    'location answered',
    'camera asked',
    'camera answered',
  ]);
});

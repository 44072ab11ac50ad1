import { LIMITS } from '@/constants/limits';
import { addJob, relaunch, setUpApp } from '../../../test/support/app';
import { readJob } from '../api/jobs.api';
import { listJobs } from '../api/summaries.api';

let app;
beforeEach(async () => {
  app = await setUpApp();
});

test('creates four elevations, then one stop per service, whatever the selection order', async () => {
  const { id } = await addJob(app, { services: ['gutters', 'house', 'gutters'] });

  const { stops } = await readJob((await relaunch(app)).workspace, id);
  const expectedKinds = ['front', 'right', 'back', 'left', 'house', 'gutters'];
  expect(stops).toMatchObject(
    expectedKinds.map((kind, order) => ({ kind, order, state: 'missing' }))
  );
});

test('normalizes a pasted multi-line address to one line', async () => {
  const { site } = await addJob(app, { site: ' 418\u00a0Alder Court,\r\nUnit 2\n' });
  expect(site).toBe('418 Alder Court, Unit 2');
});

test.each([
  ['Enter the customer’s name.', { customerName: '  ' }],
  ['Enter the site address.', { site: '' }],
  ['Choose at least one service.', { services: [] }],
  ['Use 160 characters or fewer.', { customerName: 'x'.repeat(LIMITS.name + 1) }],
])('rejects with “%s” and creates no job', async (expectedMessage, details) => {
  await expect(addJob(app, details)).rejects.toThrow(expectedMessage);
  expect(await listJobs(app.workspace)).toEqual([]);
});

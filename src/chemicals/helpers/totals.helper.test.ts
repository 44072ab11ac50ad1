import { listJobs } from '@/jobs';
import { addJob, relaunch, setUpApp } from '../../../test/support/app';
import { addChemical } from '../../../test/support/chemicals';
import { lastMixes, totalsOf, usesByMonth } from './totals.helper';

let app, jobId;
beforeEach(async () => {
  app = await setUpApp();
  jobId = (await addJob(app)).id;
});

const getTotals = async (month, { workspace } = app) =>
  totalsOf(usesByMonth(await listJobs(workspace)).get(month) ?? []);

test('sums volume and concentrate across jobs', async () => {
  const otherJob = await addJob(app);
  await addChemical(app, jobId, { date: '3/2/2027' });
  await addChemical(app, otherJob.id, {
    partsWater: '1',
    volume: { amount: '5', unit: 'L' },
    date: '3/20/2027',
  });

  expect(await getTotals('2027-03')).toMatchObject([{ volumeL: 15, concentrateL: 0.25 + 0.3125 }]);
});

test('case and spaces do not split a product', async () => {
  await addChemical(app, jobId, { date: '3/2/2027' });
  await addChemical(app, jobId, { product: ' SODIUM hypo chlorite', date: '3/20/2027' });

  expect(await getTotals('2027-03')).toMatchObject([
    { product: 'Sodium hypochlorite', volumeL: 20 },
  ]);
});

test('sorts products by volume, descending', async () => {
  await addChemical(app, jobId, { product: 'Degreaser' });
  await addChemical(app, jobId, { product: 'Oxalic acid', volume: { amount: '40', unit: 'L' } });

  expect(await getTotals('2027-04')).toMatchObject([
    { product: 'Oxalic acid' },
    { product: 'Degreaser' },
  ]);
});

test('groups by the month of the entry, not of its job', async () => {
  await addChemical(app, jobId, { date: '3/2/2027' });
  await addChemical(app, jobId, { volume: { amount: '8', unit: 'L' }, date: '3/2/2026' });

  expect(await getTotals('2027-03')).toMatchObject([{ volumeL: 10 }]);
  expect(await getTotals('2026-03')).toMatchObject([{ volumeL: 8 }]);
});

test('23:30 on March 31 stays in March in another time zone', async () => {
  app.services.clock.set('2027-03-31T23:30:00.000-07:00');
  await addChemical(app, jobId);

  const relaunched = await relaunch(app);
  relaunched.services.clock.set('2027-06-01T12:00:00.000+12:00');
  expect(await getTotals('2027-03', relaunched)).toMatchObject([{ volumeL: 10 }]);
  expect(await getTotals('2027-04', relaunched)).toEqual([]);
});

test('computing totals reads no job document', async () => {
  await addChemical(app, jobId);
  await app.workspace.close();

  const relaunched = await relaunch(app);
  expect(await getTotals('2027-04', relaunched)).toHaveLength(1);
  expect(relaunched.services.faults.calls.filter(({ path }) => /job\.\d+/.test(path))).toEqual([]);
});

test('suggests each product once with its last mix, most recent first', async () => {
  await addChemical(app, jobId, { product: 'sodium hypochlorite', partsWater: '10', date: '4/9' });
  await addChemical(app, jobId, { product: 'Oxalic acid', date: '4/5' });
  await addChemical(app, jobId, { date: '4/1' });

  expect(lastMixes(await listJobs(app.workspace))).toMatchObject([
    { product: 'Sodium hypochlorite', mixRatio: '1:10' },
    { product: 'Oxalic acid', mixRatio: '1:4' },
  ]);
});

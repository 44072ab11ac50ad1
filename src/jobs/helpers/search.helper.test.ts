import { addJob, setUpApp } from '../../../test/support/app';
import { listJobs } from '../api/summaries.api';
import { searchJobs } from './search.helper';

let jobs;
beforeAll(async () => {
  const app = await setUpApp();
  await addJob(app);
  app.services.clock.advance(1000);
  await addJob(app, { customerName: 'Café Saint-Étienne', site: '12 Miller’s St., #4' });
  jobs = await listJobs(app.workspace);
});

const findCustomers = query => searchJobs(jobs, query).map(job => job.customerName);

test.each(['CAFE', 'etienne café', ' millers  12 ', "miller's st", 'saint etienne #4'])(
  '“%s” finds the café',
  query => expect(findCustomers(query)).toEqual(['Café Saint-Étienne'])
);

test('every word of the query must match the same job', () => {
  expect(findCustomers('alder cafe')).toEqual([]);
});

test('a blank query returns every job, newest first', () => {
  expect(findCustomers('  ')).toEqual(['Café Saint-Étienne', 'Alder residence']);
});

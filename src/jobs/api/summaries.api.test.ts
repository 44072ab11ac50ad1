import { addJob, launchApp, relaunch } from '../../../test/support/app';
import { jobFile } from './job-paths.api';
import { eraseJob, readJob, updateJob } from './jobs.api';
import { listJobs } from './summaries.api';

const sites = async app => (await listJobs(app.workspace)).map(job => job.site ?? job.status);
const rename = (app, job, site) => updateJob(app.workspace, job.id, old => ({ ...old, site }));

/** Three jobs over two months, with their summaries written, in a new launch. */
const setUp = async () => {
  const app = await launchApp();
  const jobs = [];
  for (const day of ['03-30', '04-02', '04-14']) {
    app.services.clock.set(`2027-${day}T09:00:00.000-04:00`);
    jobs.push(await addJob(app, { site: day }));
  }
  await app.workspace.close();
  return { app: await relaunch(app), jobs };
};

test('lists newest first without reading a job document', async () => {
  const { app } = await setUp();
  expect(await sites(app)).toEqual(['04-14', '04-02', '03-30']);
  expect(app.services.faults.calls.filter(call => /job\.\d/.test(call.path))).toEqual([]);
});

test('rebuilds a month that is missing or torn', async () => {
  const { app } = await setUp();
  await app.services.files.remove('index.1/2027-03.json');
  await app.services.files.writeText('index.1/2027-04.json', '[{"id"');
  expect(await sites(await relaunch(app))).toEqual(['04-14', '04-02', '03-30']);
});

test('a crash at any step between a job and its summary leaves the two in agreement', async () => {
  const seen = new Set();
  for (let step = 1; step <= 9; step++) {
    const { app, jobs } = await setUp();
    app.services.faults.dieAt(step);
    await rename(app, jobs[2], 'renamed').catch(() => undefined);
    await app.workspace.close();

    const next = await relaunch(app);
    const { site } = await readJob(next.workspace, jobs[2].id);
    expect(await sites(next)).toEqual([site, '04-02', '03-30']);
    seen.add(site);
  }
  expect([...seen]).toEqual(['04-14', 'renamed']);
});

test('a crash at any step of a deletion leaves the job whole or gone', async () => {
  const seen = new Set();
  for (let step = 1; step <= 7; step++) {
    const { app, jobs } = await setUp();
    await rename(app, jobs[2], 'latest');
    app.services.faults.dieAt(step);
    await eraseJob(app.workspace, jobs[2].id).catch(() => undefined);

    const next = await relaunch(app);
    const job = await readJob(next.workspace, jobs[2].id).catch(() => null);
    expect(await sites(next)).toEqual([...(job ? ['latest'] : []), '04-02', '03-30']);
    seen.add(job?.site ?? 'gone');
  }
  expect([...seen]).toEqual(['latest', 'gone']);
});

test('one unreadable job is listed as such and hides no other', async () => {
  const { app, jobs } = await setUp();
  await app.services.files.writeText(jobFile(app.workspace, jobs[1].id, 'job.1.json'), '{');
  await app.services.files.remove('index.1');
  expect(await sites(await relaunch(app))).toEqual(['04-14', 'unreadable', '03-30']);
});

test('after a fallback the user is told and the list follows the job', async () => {
  const { app, jobs } = await setUp();
  await rename(app, jobs[2], 'renamed');
  await app.workspace.close();
  await app.services.files.writeText(jobFile(app.workspace, jobs[2].id, 'job.2.json'), '');

  const next = await relaunch(app);
  expect((await readJob(next.workspace, jobs[2].id)).site).toBe('04-14');
  expect(next.notices).toEqual([expect.objectContaining({ title: 'Opened an earlier copy' })]);
  await rename(next, jobs[0], '03-30');
  expect(await sites(next)).toEqual(['04-14', '04-02', '03-30']);
});

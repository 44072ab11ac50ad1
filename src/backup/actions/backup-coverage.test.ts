import { jobSpec } from '@/jobs';
import { settingsOf } from '@/profile';
import { addJob, relaunch, setUpApp } from '../../../test/support/app';
import { makeBackup, newPhone, readAllJobs, restoreNewest } from '../../../test/support/backup';
import { shootMissingStops } from '../../../test/support/photos';
import { tearLatestSave } from '../../../test/support/torn-save';
import { signJob } from '../../../test/support/waivers';
import { describeFlaw } from '../helpers/manifest.helper';
import { countOverdueJobs } from '../helpers/reminder.helper';

const NEXT_MONTH = '2027-05-20T09:00:00.000-04:00';

const setUp = async () => {
  const app = await setUpApp();
  return { app, job: await shootMissingStops(app, await addJob(app)) };
};

const countOverdueNextMonth = async app =>
  countOverdueJobs(
    await readAllJobs(app),
    settingsOf(app.workspace).backedUpLockedJobIds,
    NEXT_MONTH
  );

test('a job signed after the backup, with the clock set back, becomes overdue', async () => {
  const { app, job } = await setUp();
  app.services.clock.advance(7_200_000);
  await makeBackup(app);
  app.services.clock.advance(-3_600_000);
  await signJob(app, job.id);
  expect(await countOverdueNextMonth(app)).toBe(1);
});

test('a locked job in the last backup is not overdue', async () => {
  const { app, job } = await setUp();
  await signJob(app, job.id);
  await makeBackup(app);
  expect(await countOverdueNextMonth(await relaunch(app))).toBe(0);
});

test('a restored locked job is not overdue', async () => {
  const { app, job } = await setUp();
  await signJob(app, job.id);
  await makeBackup(app);
  expect(await countOverdueNextMonth(await restoreNewest(await newPhone(app)))).toBe(0);
});

describe('a job whose newest save is torn', () => {
  const setUpTornJob = async () => {
    const { app, job } = await setUp();
    await tearLatestSave(app, jobSpec(app.workspace.dataFolder, job.id));
    return app;
  };

  test('is reported by the backup', async () => {
    const { manifest } = await makeBackup(await setUpTornJob());
    expect(manifest.flaws.map(describeFlaw)).toEqual(['Alder residence, last save: damaged']);
  });

  test('does not block a restore', async () => {
    const app = await setUpTornJob();
    await makeBackup(app);
    expect(await readAllJobs(await restoreNewest(await newPhone(app)))).toHaveLength(1);
  });
});

test('an I/O error on a document fails the backup', async () => {
  const app = await setUpApp();
  jest.spyOn(app.services.files, 'readText').mockRejectedValueOnce(new Error('EMFILE'));
  await expect(makeBackup(app)).rejects.toThrow('EMFILE');
});

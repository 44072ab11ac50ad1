import { batchesOf, roomToCheck } from './batches.helper';
import { overdueJobs } from './reminder.helper';

const april = (day, time = '09:00:00') => `2027-04-${day}T${time}.000-04:00`;
const jobs = [{ lockedAt: april(10) }, { lockedAt: april(15) }, { lockedAt: null }];

test.each([
  [null, april(17, '08:59:59'), 0],
  [null, april(17), 2],
  [april(12), april(21), 0],
  [april(12), april(22), 1],
  [april(16), april(30), 0],
  ['2027-04-15T12:30:00.000Z', april(30), 1],
])('with the last backup at %s, the reminder at %s counts %i', (lastBackupAt, now, count) => {
  expect(overdueJobs(jobs, lastBackupAt, now)).toBe(count);
});

test('60 GB is checked in a few batches that miss no file and need little more room', () => {
  const files = Array.from({ length: 15_000 }, (_, n) => ({
    path: `jobs/2027-04/job-${n % 500}/originals/${n}.jpg`,
    size: 4e6,
  }));
  const batches = batchesOf(files);
  expect(batches).toHaveLength(16);
  expect(new Set(batches.flatMap(batch => batch.files)).size).toBe(files.length);
  for (const batch of batches) {
    expect(
      batch.files.every(({ path }) => batch.only.some(root => path.startsWith(`${root}/`)))
    ).toBe(true);
  }
  expect(roomToCheck(files) / 60e9).toBeCloseTo(1.064, 2);
});

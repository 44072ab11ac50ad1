import { batchesOf, roomToCheck } from './batches.helper';
import { countOverdueJobs } from './reminder.helper';

const april = (day, time = '09:00:00') => `2027-04-${day}T${time}.000-04:00`;
const jobs = [
  { id: 'a', lockedAt: april(10) },
  { id: 'b', lockedAt: april(15) },
  { id: 'c', lockedAt: null },
];

test.each([
  [[], april(17, '08:59:59'), 0],
  [[], april(17), 2],
  [['a'], april(21), 0],
  [['a'], april(22), 1],
  [['a', 'b'], april(30), 0],
  [['b'], april(30), 1],
])('with %j backed up, the reminder at %s counts %i', (backedUpIds, now, expectedCount) => {
  expect(countOverdueJobs(jobs, backedUpIds, now)).toBe(expectedCount);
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

import { millisecondsInWeek } from 'date-fns/constants';
import { millisOf } from '@/helpers/time.helper';
import type { Moment } from '@/interfaces';
import type { Job } from '@/storage';

type Jobs = Pick<Job, 'id' | 'lockedAt'>[];

/** The `lockedAt` of each locked job whose id is not in `backedUpIds`. */
export const listUnbackedLockTimes = (jobs: Jobs, backedUpIds: string[]): Moment[] => {
  const backedUp = new Set(backedUpIds);
  return jobs.filter(job => !backedUp.has(job.id)).flatMap(job => job.lockedAt ?? []);
};

/** How many locked jobs the last backup lacks, once the first of them has waited a week. Else 0. */
export const countOverdueJobs = (jobs: Jobs, backedUpIds: string[], now: Moment): number => {
  const lockTimes = listUnbackedLockTimes(jobs, backedUpIds);
  const weekAgo = millisOf(now) - millisecondsInWeek;
  return lockTimes.some(lockedAt => millisOf(lockedAt) <= weekAgo) ? lockTimes.length : 0;
};

import { millisecondsInWeek } from 'date-fns/constants';
import { millisOf } from '@/helpers/time.helper';
import type { Moment } from '@/interfaces';
import type { Job } from '@/storage';

type Jobs = Pick<Job, 'lockedAt'>[];

/** When each job that was locked after the last backup was locked. */
export const lockedSince = (jobs: Jobs, lastBackupAt: Moment | null): Moment[] =>
  jobs
    .flatMap(job => job.lockedAt ?? [])
    .filter(lockedAt => !lastBackupAt || millisOf(lockedAt) > millisOf(lastBackupAt));

/** How many locked jobs are in no backup, once the first of them has waited a week. Else 0. */
export const overdueJobs = (jobs: Jobs, lastBackupAt: Moment | null, now: Moment): number => {
  const waiting = lockedSince(jobs, lastBackupAt);
  const weekAgo = millisOf(now) - millisecondsInWeek;
  return waiting.some(lockedAt => millisOf(lockedAt) <= weekAgo) ? waiting.length : 0;
};

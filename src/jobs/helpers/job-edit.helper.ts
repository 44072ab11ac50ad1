import type { Job, Stop } from '@/storage';
import { stopsFor, type JobDetails } from './job-details.helper';
import { outdatesSnapshot } from './job-rules.helper';

export interface Losses {
  /** Those that would go, and hold photos or a no-access reason. */
  stops: Stop[];
  snapshot: boolean;
}

/** What saving these details would take from the job, or null when it takes nothing. */
export const lossesOf = (job: Job, details: JobDetails): Losses | null => {
  const kept = stopsFor(details.services, job.stops);
  const stops = job.stops.filter(stop => stop.state !== 'missing' && !kept.includes(stop));
  const snapshot = job.waiver !== null && outdatesSnapshot(job, details);
  return stops.length > 0 || snapshot ? { stops, snapshot } : null;
};

import { STOP_NAMES } from '@/constants/trade';
import { Refusal } from '@/helpers/errors.helper';
import { accept } from '@/helpers/input.helper';
import type { Moment } from '@/interfaces';
import type { Job, Stop, Workspace } from '@/storage';
import { updateJob } from '../api/jobs.api';
import { refuseIfLocked } from '../helpers/job-rules.helper';
import { noAccessSchema } from '../helpers/no-access.helper';

interface OfStop {
  jobId: string;
  stopId: string;
}

const setNoAccess = (
  workspace: Workspace,
  { jobId, stopId }: OfStop,
  markOf: (stop: Stop) => Stop['noAccess']
) =>
  updateJob(workspace, jobId, job => {
    refuseIfLocked(job);
    const stop = job.stops.find(({ id }) => id === stopId);
    if (!stop) throw new Refusal('This stop is no longer part of the job.');
    const changed = { ...stop, noAccess: markOf(stop) };
    return { ...job, stops: job.stops.map(one => (one === stop ? changed : one)) };
  });

/** A reworded reason keeps the time at which the way was found blocked. `at` puts a mark back. */
export const markNoAccess = async (
  workspace: Workspace,
  input: OfStop & { reason: string; at?: Moment }
): Promise<Job> => {
  const { reason } = accept(noAccessSchema, input);
  const at = input.at ?? workspace.services.clock.now();
  return setNoAccess(workspace, input, stop => {
    if (stop.state === 'done') throw new Refusal(`${STOP_NAMES[stop.kind]} already has a photo.`);
    return { reason, at: stop.noAccess?.at ?? at };
  });
};

export const clearNoAccess = (workspace: Workspace, input: OfStop): Promise<Job> =>
  setNoAccess(workspace, input, () => null);

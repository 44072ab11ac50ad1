import type { Pin, Workspace } from '@/storage';
import { readJob, updateJob } from '../api/jobs.api';
import { pinIn, withPin } from '../helpers/pin.helper';

/** All that `restorePin` needs to undo a deletion. */
interface DeletedPin {
  jobId: string;
  pin: Pin;
  place: number;
}

export const deletePin = async (
  workspace: Workspace,
  { jobId, pinId }: { jobId: string; pinId: string }
): Promise<DeletedPin> => {
  const before = await readJob(workspace, jobId);
  const pin = pinIn(before, pinId);
  await updateJob(workspace, jobId, job => ({
    ...job,
    pins: job.pins.filter(({ id }) => id !== pinId),
  }));
  return { jobId, pin, place: before.pins.indexOf(pin) };
};

/** Puts a deleted pin back in its place, so that it has its old number. */
export const restorePin = async (
  workspace: Workspace,
  { jobId, pin, place }: DeletedPin
): Promise<void> => {
  await updateJob(workspace, jobId, job =>
    job.pins.some(({ id }) => id === pin.id) ? job : withPin(job, pin, place)
  );
};

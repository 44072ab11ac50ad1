import { Refusal } from '@/helpers/errors.helper';
import { readJob } from '@/jobs';
import type { Job, Waiver, Workspace } from '@/storage';
import { openWaiverOf, refuseIfUnwalked, stillNeeded } from '../helpers/waiver.helper';
import { saveSignerName } from './fill-waiver.action';
import { joinLock, lockJob } from './lock-job.action';

interface Input {
  jobId: string;
  /** The name as it stands in its field, whose last keystrokes may not be saved yet. */
  signerName?: string;
}

const completeWaiverOf = (job: Job): Waiver => {
  const waiver = openWaiverOf(job);
  refuseIfUnwalked(job);
  const needed = stillNeeded(waiver);
  if (needed) throw new Refusal(`${needed}.`);
  return waiver;
};

/** Locks the job as signed at the time of this call, however long the wait for a fix. */
export const signWaiver = (workspace: Workspace, { jobId, signerName }: Input): Promise<Job> =>
  joinLock(workspace, `sign ${jobId}`, async () => {
    const at = workspace.services.clock.now();
    const seen = completeWaiverOf(
      signerName === undefined
        ? await readJob(workspace, jobId)
        : await saveSignerName(workspace, { jobId, signerName })
    );

    return lockJob(workspace, { jobId, at }, (job, fix) => {
      const waiver = completeWaiverOf(job);
      if (JSON.stringify(waiver) !== JSON.stringify(seen)) {
        throw new Refusal('The waiver changed while it was being signed. Check it and sign again.');
      }
      return { business: waiver.business, waiver: { ...waiver, signedAt: at, fix }, absence: null };
    });
  });

import { Refusal } from '@/helpers/errors.helper';
import { sha256OfText } from '@/helpers/hash.helper';
import type { Moment } from '@/interfaces';
import { fixAt, refuseIfLocked, settleFixes, updateJob } from '@/jobs';
import { perWorkspace, type Fix, type Job, type Profile, type Workspace } from '@/storage';
import { verifyOriginals } from '../api/originals.api';
import { buildRecord } from '../helpers/record.helper';
import { refuseIfUnwalked } from '../helpers/waiver.helper';
import { ensureInkImages } from './ensure-ink-images.action';

interface Outcome extends Pick<Job, 'waiver' | 'absence'> {
  business: Profile;
}

const underWay = perWorkspace(() => new Map<string, Promise<Job>>());

/** A second tap joins the lock that the first one began. */
export const joinLock = (workspace: Workspace, key: string, lock: () => Promise<Job>) => {
  const locks = underWay(workspace);
  const run = locks.get(key) ?? lock().finally(() => locks.delete(key));
  locks.set(key, run);
  return run;
};

/**
 * Waits for pending fixes, then locks and seals in one write. The job can change during the wait,
 * so `conclude` gets it as it then stands, and must refuse it if it is no longer fit to lock.
 */
export const lockJob = async (
  workspace: Workspace,
  { jobId, at }: { jobId: string; at: Moment },
  conclude: (job: Job, fix: Fix | null) => Outcome | Promise<Outcome>
): Promise<Job> => {
  const [fix] = await Promise.all([fixAt(workspace, at), settleFixes(workspace, jobId)]);

  const sealed = await updateJob(workspace, jobId, async job => {
    refuseIfLocked(job);
    refuseIfUnwalked(job);
    const { business, ...outcome } = await conclude(job, fix);
    if (job.photos.some(photo => photo.phase !== 'after' && photo.awaitingFix)) {
      throw new Refusal('A new photo is still waiting for GPS. Try again.');
    }
    await verifyOriginals(workspace, job);
    const locked = { ...job, ...outcome, absenceReasonDraft: '', lockedAt: at };
    const text = `${JSON.stringify(buildRecord(locked, business), null, 2)}\n`;
    return { ...locked, seal: { text, sha256: sha256OfText(text) } };
  });

  // If this fails, the ZIP export draws them again and reports what stops it.
  ensureInkImages(workspace, jobId).catch(() => undefined);
  return sealed;
};

import { Refusal } from '@/helpers/errors.helper';
import { accept } from '@/helpers/input.helper';
import { noticePhotoOf, readJob, refuseIfLocked, updateJob } from '@/jobs';
import type { Job, Workspace } from '@/storage';
import { snapshotBusiness } from '../api/business.api';
import {
  absenceDraftSchema,
  absenceFormSchema,
  NOTICE_NEEDED,
  refuseIfUnwalked,
  UNFILLED,
} from '../helpers/waiver.helper';
import { joinLock, lockJob } from './lock-job.action';

const noticeIdOf = (job: Job): string => {
  refuseIfLocked(job);
  refuseIfUnwalked(job);
  const notice = noticePhotoOf(job);
  if (!notice) throw new Refusal(NOTICE_NEEDED);
  return notice.id;
};

export const saveAbsenceDraft = (
  workspace: Workspace,
  input: { jobId: string; reason: string }
): Promise<Job> =>
  updateJob(workspace, input.jobId, job => ({
    ...job,
    absenceReasonDraft: accept(absenceDraftSchema, input).reason,
  }));

/** Locks the job as not signed. An open snapshot keeps its wording and loses its ink and name. */
export const recordAbsence = (
  workspace: Workspace,
  input: { jobId: string; reason: string }
): Promise<Job> =>
  joinLock(workspace, `absence ${input.jobId}`, async () => {
    const { jobId } = input;
    const at = workspace.services.clock.now();
    const { reason } = accept(absenceFormSchema, input);
    // Refuses at once what would be refused after the wait for a fix.
    noticeIdOf(await readJob(workspace, jobId));

    return lockJob(workspace, { jobId, at }, async (job, fix) => {
      const noticePhotoId = noticeIdOf(job);
      const business = job.waiver?.business ?? (await snapshotBusiness(workspace, jobId));
      return {
        business,
        waiver: job.waiver && { ...job.waiver, ...UNFILLED },
        absence: { reason, noticePhotoId, business, at, fix },
      };
    });
  });

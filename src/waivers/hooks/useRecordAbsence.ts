import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { ask, useSubmit } from '@/components';
import { useStack } from '@/hooks';
import { noticePhotoOf } from '@/jobs';
import type { Job } from '@/storage';
import { recordAbsence } from '../actions/record-absence.action';
import { absenceFormSchema, NOTICE_NEEDED } from '../helpers/waiver.helper';

const askToLock = () =>
  ask({
    title: 'Lock this job as not signed?',
    message: 'Its photos and pins can no longer be changed, and the customer can’t sign it later.',
    yes: 'Lock as not signed',
  });

export const useRecordAbsence = (job: Job) => {
  const stack = useStack();
  const notice = noticePhotoOf(job);
  const form = useForm({ resolver: zodResolver(absenceFormSchema), defaultValues: { reason: '' } });
  const { isSubmitted } = form.formState;
  const { busy, submit } = useSubmit(
    form,
    async (workspace, { reason }) =>
      notice && (await askToLock()) ? recordAbsence(workspace, { jobId: job.id, reason }) : null,
    () => stack.goBack()
  );
  const noticeError = isSubmitted && !notice ? NOTICE_NEEDED : undefined;
  return { form, notice, noticeError, busy, submit };
};

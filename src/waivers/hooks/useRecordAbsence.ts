import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { ask, useSubmit } from '@/components';
import { useAction, useStack } from '@/hooks';
import { noticePhotoOf } from '@/jobs';
import type { Job } from '@/storage';
import { recordAbsence, saveAbsenceDraft } from '../actions/record-absence.action';
import { absenceDraftSchema, absenceFormSchema, NOTICE_NEEDED } from '../helpers/waiver.helper';
import { useAutosave } from './useAutosave';

const askToLock = () =>
  ask({
    title: 'Lock this job as not signed?',
    message: 'Its photos and pins can no longer be changed, and the customer can’t sign it later.',
    yes: 'Lock as not signed',
  });

export const useRecordAbsence = (job: Job) => {
  const stack = useStack();
  const notice = noticePhotoOf(job);
  const form = useForm({
    resolver: zodResolver(absenceFormSchema),
    defaultValues: { reason: job.absenceReasonDraft },
  });
  const { isDirty, isSubmitted } = form.formState;
  const { busy, submit } = useSubmit(
    form,
    async (workspace, { reason }) =>
      notice && (await askToLock()) ? recordAbsence(workspace, { jobId: job.id, reason }) : null,
    () => stack.goBack()
  );

  const reasonText = useWatch({ control: form.control, name: 'reason' });
  const draft = { jobId: job.id, reason: reasonText };
  const { mutate: saveDraft } = useAction(saveAbsenceDraft, {
    // Marks the field as clean, so leaving the page prompts only for text that is not saved.
    onSuccess: (_job, { reason }) => {
      if (form.getValues('reason') !== reason) return;
      form.resetField('reason', { defaultValue: reason, keepError: true });
    },
  });
  const canSaveDraft = !busy && !job.lockedAt && absenceDraftSchema.safeParse(draft).success;
  useAutosave(reasonText, isDirty && canSaveDraft, () => saveDraft(draft));

  const noticeError = isSubmitted && !notice ? NOTICE_NEEDED : undefined;
  return { form, reasonText, notice, noticeError, busy, submit };
};

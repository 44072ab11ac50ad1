import { useState } from 'react';
import { View } from 'react-native';
import { Banner, Button, FieldError, FormField, Screen, Section, Text } from '@/components';
import { ReasonChips, useLocationWatch, withJob, type JobPageProps } from '@/jobs/ui';
import { PhotoGallery } from '../../components/PhotoGallery';
import { signingProgress, WAITING_FOR_FIX } from '../../helpers/waiver.helper';
import { useRecordAbsence } from '../../hooks/useRecordAbsence';
import { NoticeCard } from './ui/NoticeCard';

const COMMON_REASONS = [
  'No answer at the door',
  'After hours',
  'Away by arrangement',
  'Vacant property',
];

export const AbsencePage = withJob(({ job }: JobPageProps<'Absence'>) => {
  const searching = useLocationWatch().state === 'searching';
  const [photoId, setPhotoId] = useState<string | null>(null);
  const { form, reasonText, notice, noticeError, busy, submit } = useRecordAbsence(job);
  const { control, setValue } = form;
  const dropped =
    job.waiver && signingProgress(job.waiver) > 0
      ? ' Any initials, name and signature given so far are dropped.'
      : '';

  return (
    <PhotoGallery job={job} photos={notice ? [notice] : []} photoId={photoId} onShow={setPhotoId}>
      <Screen
        title="Customer absent"
        subtitle={job.site}
        footer={
          <>
            <FieldError message={noticeError} />
            {busy && searching && (
              <Text variant="caption" tone="muted" className="text-center">
                {WAITING_FOR_FIX}
              </Text>
            )}
            <Button
              title="Record absence"
              icon="lock-outline"
              busy={busy}
              onPress={() => submit()}
            />
          </>
        }>
        <Banner
          tone="warning"
          title="This locks the job without a signature"
          message={`Every export will say that it was not signed.${dropped}`}
        />
        <Section title="Why nobody signed">
          <ReasonChips
            suggestions={COMMON_REASONS}
            text={reasonText}
            onSelect={reason =>
              setValue('reason', reason, { shouldDirty: true, shouldValidate: true })
            }
          />
          <FormField
            control={control}
            name="reason"
            label="Reason"
            placeholder="Or say it in your own words"
            enterKeyHint="done"
          />
        </Section>
        <Section title="Door notice">
          <NoticeCard job={job} onOpen={setPhotoId} />
        </Section>
        {busy && <View collapsable={false} className="absolute inset-0" />}
      </Screen>
    </PhotoGallery>
  );
});

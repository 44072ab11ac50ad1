import { WATERMARK } from '@/billing';
import { useHasPlan } from '@/billing/ui';
import { Button, Screen, Text, Waiting } from '@/components';
import { useShareWaiverCopy } from '@/exports/ui';
import { useOpenPages } from '@/hooks';
import type { Job } from '@/storage';
import { useRecord } from '../../../hooks/useRecord';
import { SealedRecord } from './SealedRecord';

export const LockedWaiver = ({ job }: { job: Job }) => {
  const jobId = job.id;
  const query = useRecord(job);
  const hasPlan = useHasPlan();
  const shareCopy = useShareWaiverCopy(jobId);
  const openPages = useOpenPages();
  return (
    <Screen
      title="Waiver"
      subtitle={job.site}
      footer={
        <>
          <Button
            title="Go to the job"
            icon="clipboard-text-outline"
            variant="quiet"
            size="md"
            onPress={() => openPages({ name: 'Job', params: { jobId } })}
          />
          <Button
            title={shareCopy.isPending ? 'Preparing the PDF…' : 'Send the customer a copy'}
            icon="export-variant"
            busy={shareCopy.isPending}
            onPress={() => shareCopy.mutate()}
          />
          {!hasPlan && (
            <Text variant="tiny" tone="muted" className="text-center">
              {`Marked “${WATERMARK}” without a plan`}
            </Text>
          )}
        </>
      }>
      {query.data ? <SealedRecord job={job} {...query.data} /> : <Waiting query={query} />}
    </Screen>
  );
};

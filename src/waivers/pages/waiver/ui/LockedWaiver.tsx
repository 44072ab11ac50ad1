import { Button, Screen, Waiting } from '@/components';
import { useOpenPages, useStack } from '@/hooks';
import type { Job } from '@/storage';
import { useRecord } from '../../../hooks/useRecord';
import { SealedRecord } from './SealedRecord';

export const LockedWaiver = ({ job }: { job: Job }) => {
  const jobId = job.id;
  const query = useRecord(job);
  const stack = useStack();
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
            title="Send the customer a copy"
            icon="export-variant"
            onPress={() => stack.navigate('Export', { jobId })}
          />
        </>
      }>
      {query.data ? <SealedRecord job={job} {...query.data} /> : <Waiting query={query} />}
    </Screen>
  );
};

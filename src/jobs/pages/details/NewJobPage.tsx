import { Screen, Waiting } from '@/components';
import { useOpenPages } from '@/hooks';
import type { PageProps } from '@/interfaces';
import type { Job } from '@/storage';
import { createJob } from '../../actions/create-job.action';
import { useJob } from '../../hooks/useJob';
import { JobForm } from './ui/JobForm';

const TITLE = 'New job';

const NewJob = ({ from }: { from?: Job }) => {
  const openPages = useOpenPages();
  return (
    <JobForm
      title={TITLE}
      button={{ title: 'Start walk-around', icon: 'walk' }}
      from={from}
      save={createJob}
      onSaved={({ id: jobId }) =>
        openPages({ name: 'Job', params: { jobId } }, { name: 'WalkAround', params: { jobId } })
      }
    />
  );
};

const RepeatJob = ({ jobId }: { jobId: string }) => {
  const earlier = useJob(jobId);
  return earlier.data ? (
    <NewJob from={earlier.data} />
  ) : (
    <Screen title={TITLE}>
      <Waiting query={earlier} />
    </Screen>
  );
};

export const NewJobPage = ({ route }: PageProps<'NewJob'>) =>
  route.params ? <RepeatJob jobId={route.params.copyOf} /> : <NewJob />;

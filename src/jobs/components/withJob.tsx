import type { ComponentType } from 'react';
import { Screen, Waiting } from '@/components';
import type { PageProps, Routes } from '@/interfaces';
import type { Job } from '@/storage';
import { useJob } from '../hooks/useJob';

export type JobPageProps<Name extends keyof Routes> = PageProps<Name> & { job: Job };

/** Makes a page of a view that needs its route's job, showing the wait or the error until then. */
export const withJob = <Props extends { route: { params: { jobId: string } } }>(
  View: ComponentType<Props & { job: Job }>
) => {
  const JobLoader = (props: Props) => {
    const query = useJob(props.route.params.jobId);
    return query.data ? (
      <View {...props} job={query.data} />
    ) : (
      <Screen title="Job">
        <Waiting query={query} />
      </Screen>
    );
  };
  return JobLoader;
};

import { Menu } from '@/components';
import { useStack } from '@/hooks';
import type { Job } from '@/storage';
import { useDeleteJob } from '../../../hooks/useDeleteJob';

/** A job that cannot be read can only be deleted. */
export const JobMenu = ({ jobId, job }: { jobId: string; job?: Job }) => {
  const stack = useStack();
  const deleteJob = useDeleteJob(jobId, job);
  return (
    <Menu
      title={job?.customerName ?? 'Job'}
      items={[
        job?.lockedAt === null && {
          title: 'Edit job',
          subtitle: 'Customer, site, services and surfaces',
          icon: 'pencil-outline',
          onPress: () => stack.navigate('EditJob', { jobId }),
        },
        !!job && {
          title: 'New job at this address',
          subtitle: 'The same details, with a fresh walk-around',
          icon: 'content-copy',
          onPress: () => stack.navigate('NewJob', { copyOf: jobId }),
        },
        { title: 'Delete job', icon: 'trash-can-outline', danger: true, onPress: deleteJob },
      ]}
    />
  );
};

import { ask, toast } from '@/components';
import { countOf } from '@/helpers/text.helper';
import { useAction, useOpenPages } from '@/hooks';
import type { Job } from '@/storage';
import { eraseJob } from '../api/jobs.api';

const questionAbout = (job: Job | undefined) => {
  if (!job) {
    return {
      title: 'Delete this unreadable job?',
      message: 'Its photos, and any signed waiver, may still be whole. This can’t be undone.',
      acknowledge: 'I no longer need this record',
    };
  }
  const contents = [
    job.photos.length > 0 && countOf(job.photos.length, 'photo'),
    job.pins.length > 0 && countOf(job.pins.length, 'pin'),
    job.status === 'signed' && 'signed waiver',
  ].filter(Boolean);
  const listed = contents.join(', ').replace(/, (?=[^,]*$)/, ' and ');
  const loss = `${job.customerName} will be erased from this phone${listed && `, with its ${listed}`}. This can’t be undone.`;
  return job.lockedAt
    ? {
        title: 'Delete this locked job?',
        message: `${loss} A damage claim can come months after the wash, so export it first.`,
        acknowledge: 'I no longer need this record',
      }
    : { title: 'Delete this job?', message: loss };
};

/** `job` is undefined for one that cannot be read. */
export const useDeleteJob = (jobId: string, job: Job | undefined) => {
  const openPages = useOpenPages();
  const erase = useAction(eraseJob, {
    onSuccess: () => {
      openPages();
      toast('success', 'Job deleted.');
    },
  });
  return async () => {
    if (await ask({ ...questionAbout(job), yes: 'Delete job', danger: true })) erase.mutate(jobId);
  };
};

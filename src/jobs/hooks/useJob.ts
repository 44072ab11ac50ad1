import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from '@/hooks';
import { jobKey, readJob } from '../api/jobs.api';

/** Follows every save of the job, those made in the background too. */
export const useJob = (jobId: string) => {
  const workspace = useWorkspace();
  return useQuery({ queryKey: jobKey(jobId), queryFn: () => readJob(workspace, jobId) });
};

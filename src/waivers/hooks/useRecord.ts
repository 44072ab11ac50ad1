import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from '@/hooks';
import type { Job } from '@/storage';
import { readRecord } from '../actions/read-record.action';

/** A locked job's sealed record, checked afresh each time its page opens. */
export const useRecord = (job: Job) => {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ['sealed record', job.id],
    queryFn: () => readRecord(workspace, job),
    gcTime: 0,
  });
};

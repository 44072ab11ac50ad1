import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '@/hooks';
import { listJobs } from '../api/summaries.api';
import { newestFirst, summariesStore } from '../store/summaries.store';

/** The summaries, newest first. `jobs` grows month by month until `load` has succeeded. */
export const useJobList = () => {
  const workspace = useWorkspace();
  const load = useQuery({
    queryKey: ['job-list'],
    queryFn: () => listJobs(workspace).then(() => true),
  });
  const months = useStore(summariesStore(workspace));
  return { jobs: useMemo(() => newestFirst(months), [months]), load };
};

import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from '@/hooks';
import type { Job } from '@/storage';
import { checkEvidence } from '../actions/check-evidence.action';

export const getEvidenceQueryKey = (jobId: string) => ['evidence', jobId];

/** Recomputes the hashes of `job` on every mount. Unmounting aborts the check. */
export const useEvidenceCheck = (job: Job) => {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: getEvidenceQueryKey(job.id),
    queryFn: ({ signal }) => checkEvidence(workspace, job, { signal }),
    gcTime: 0,
    structuralSharing: false,
  });
};

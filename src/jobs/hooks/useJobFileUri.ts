import { useWorkspace } from '@/hooks';
import { jobFile } from '../api/job-paths.api';

/** The address that an Image needs for a file that a job names. */
export const useJobFileUri = (jobId: string, path: string): string => {
  const workspace = useWorkspace();
  return workspace.services.files.uri(jobFile(workspace, jobId, path));
};

import { useAction } from '@/hooks';
import { useExportAndShare } from './useExportAndShare';

/** Generates the waiver-only PDF, warns of any mismatch, and opens the share sheet. */
export const useShareWaiverCopy = (jobId: string) => {
  const { startExport } = useExportAndShare(jobId);
  return useAction(workspace => startExport(workspace, ['waiver']));
};

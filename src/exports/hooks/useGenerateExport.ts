import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useAction } from '@/hooks';
import type { ExportedFile, ExportProgress } from '../interfaces/export-run.interface';
import { getEvidenceQueryKey } from './useEvidenceCheck';
import { useExportAndShare } from './useExportAndShare';

const INITIAL_PROGRESS: ExportProgress = { label: 'Checking the hashes', fraction: 0 };

/** State of the Export page. `files` accumulates across runs, with the latest of each output. */
export const useGenerateExport = (jobId: string) => {
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [files, setFiles] = useState<ExportedFile[]>([]);

  const { startExport, cancelExport } = useExportAndShare(jobId, {
    onProgress: setProgress,
    onGenerated: run => {
      const outputs = new Set(run.files.map(file => file.output));
      setFiles(previous => [...run.files, ...previous.filter(file => !outputs.has(file.output))]);
      queryClient.setQueryData(getEvidenceQueryKey(jobId), run.evidence);
    },
  });
  const { mutate, isPending, error } = useAction(startExport, {
    onMutate: () => setProgress(INITIAL_PROGRESS),
    // Suppresses the default toast: the page renders `error` in a banner.
    onError: () => undefined,
  });

  return {
    generateFiles: mutate,
    cancelExport,
    progress: isPending ? progress : null,
    files,
    error,
  };
};

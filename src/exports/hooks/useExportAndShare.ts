import { useCallback, useEffect, useRef } from 'react';
import { ask } from '@/components';
import { countOf } from '@/helpers/text.helper';
import { useAction } from '@/hooks';
import type { Workspace } from '@/storage';
import { generateExport } from '../actions/generate-export.action';
import { shareFiles } from '../actions/share-files.action';
import type { Output } from '../constants/outputs';
import { summarizeProblems } from '../helpers/problems.helper';
import type { ExportRun, RunOptions } from '../interfaces/export-run.interface';

const confirmShare = (warnings: string[]) =>
  ask({
    title: `${countOf(warnings.length, 'problem')} with this record`,
    message: summarizeProblems(warnings),
    yes: 'Share anyway',
    no: 'Not now',
  });

interface Callbacks extends Pick<RunOptions, 'onProgress'> {
  onGenerated?: (run: ExportRun) => void;
}

/** Generates an export, confirms any warnings, and opens the share sheet. Unmounting aborts it. */
export const useExportAndShare = (jobId: string, { onProgress, onGenerated }: Callbacks = {}) => {
  const share = useAction(shareFiles);
  const activeRun = useRef<{ controller: AbortController; promise: Promise<void> } | null>(null);
  const cancelExport = useCallback(() => activeRun.current?.controller.abort(), []);
  useEffect(() => cancelExport, [cancelExport]);

  const shareRun = async ({ files, warnings }: ExportRun) => {
    if (warnings.length === 0 || (await confirmShare(warnings))) share.mutate(files);
  };

  const runExport = async (workspace: Workspace, outputs: Output[], signal: AbortSignal) => {
    try {
      const run = await generateExport(workspace, { jobId, outputs, signal, onProgress });
      onGenerated?.(run);
      // Not awaited: the run is complete while the dialog or the share sheet is open.
      if (!signal.aborted) void shareRun(run);
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      activeRun.current = null;
    }
  };

  /** A call during a run returns that run's promise. An aborted run resolves. */
  const startExport = (workspace: Workspace, outputs: Output[]): Promise<void> => {
    if (!activeRun.current) {
      const controller = new AbortController();
      activeRun.current = { controller, promise: runExport(workspace, outputs, controller.signal) };
    }
    return activeRun.current.promise;
  };

  return { startExport, cancelExport };
};

import type { ExportStep, RunOptions } from '../interfaces/export-run.interface';
import type { StepOptions } from '../interfaces/export-source.interface';
import { stopIfCanceled } from './steps.helper';

/** Reports `step` at 0%, and returns the options through which its work reports progress. */
export const startStep = (step: ExportStep, { signal, onProgress }: RunOptions): StepOptions => {
  const { label, unit } = step;
  stopIfCanceled(signal);
  onProgress?.({ label, fraction: 0 });
  return {
    signal,
    onProgress: (completed, total) => {
      if (total === 0) return;
      const fraction = completed / total;
      const detail = unit ? `${unit} ${completed} of ${total}` : `${Math.round(fraction * 100)}%`;
      onProgress?.({ label, detail, fraction });
    },
  };
};

import { useEffect, useState } from 'react';
import { Button, Progress } from '@/components';
import type { ExportProgress } from '../../../interfaces/export-run.interface';

/** Cancel replaces "Generate and share" in place, so it ignores the second tap of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 400;

interface Props {
  progress: ExportProgress;
  onCancel: () => void;
}

export const RunProgress = ({ progress, onCancel }: Props) => {
  const [isCancelEnabled, setCancelEnabled] = useState(false);
  const [isCanceling, setCanceling] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCancelEnabled(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <Progress {...progress} />
      <Button
        title="Cancel"
        variant="outline"
        disabled={!isCancelEnabled}
        busy={isCanceling}
        onPress={() => {
          setCanceling(true);
          onCancel();
        }}
      />
    </>
  );
};

import { useState } from 'react';
import { Button, Progress } from '@/components';
import { useDoubleTapWindow } from '@/hooks';
import type { ExportProgress } from '../../../interfaces/export-run.interface';

interface Props {
  progress: ExportProgress;
  onCancel: () => void;
}

export const RunProgress = ({ progress, onCancel }: Props) => {
  // Cancel replaces "Generate and share" in place, so it ignores the second tap of a double tap.
  const isCancelDisabled = useDoubleTapWindow();
  const [isCanceling, setCanceling] = useState(false);

  return (
    <>
      <Progress {...progress} />
      <Button
        title="Cancel"
        variant="outline"
        disabled={isCancelDisabled}
        busy={isCanceling}
        onPress={() => {
          setCanceling(true);
          onCancel();
        }}
      />
    </>
  );
};

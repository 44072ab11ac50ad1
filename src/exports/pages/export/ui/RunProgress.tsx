import { useState } from 'react';
import { Button, Progress } from '@/components';
import { useKeepAwake } from '@/hooks';
import type { ExportProgress } from '../../../interfaces/export-run.interface';

interface Props {
  progress: ExportProgress;
  onCancel: () => void;
}

export const RunProgress = ({ progress, onCancel }: Props) => {
  const [isCanceling, setCanceling] = useState(false);
  useKeepAwake();

  return (
    <>
      <Progress {...progress} />
      <Button
        title="Cancel"
        variant="outline"
        busy={isCanceling}
        onPress={() => {
          setCanceling(true);
          onCancel();
        }}
      />
    </>
  );
};

import { Button, Progress, Text } from '@/components';
import { useKeepAwake } from '@/hooks';
import type { Step } from '../helpers/progress.helper';

export const TransferProgress = ({ step, onCancel }: { step: Step; onCancel: () => void }) => {
  useKeepAwake();
  return (
    <>
      <Progress {...step} detail={`${Math.round(step.fraction * 100)}%`} />
      <Text variant="caption" tone="muted">
        Keep Asfound open until this finishes.
      </Text>
      <Button title="Cancel" variant="outline" onPress={onCancel} />
    </>
  );
};

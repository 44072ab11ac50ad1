import { Button } from '@/components';
import { useStack } from '@/hooks';

export const AbsentButton = ({ jobId }: { jobId: string }) => {
  const stack = useStack();
  return (
    <Button
      title="Customer absent"
      icon="door-closed"
      variant="quiet"
      size="md"
      onPress={() => stack.navigate('Absence', { jobId })}
    />
  );
};

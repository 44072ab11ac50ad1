import { WATERMARK } from '@/billing';
import { Banner, Button } from '@/components';
import { useStack } from '@/hooks';

export const PreviewNotice = ({ disabled }: { disabled: boolean }) => {
  const stack = useStack();
  return (
    <Banner
      tone="info"
      title={`Exports are marked “${WATERMARK}”`}
      message="A plan removes the mark and unlocks the ZIP.">
      <Button
        title="See plans"
        variant="quiet"
        size="sm"
        disabled={disabled}
        onPress={() => stack.navigate('Plans')}
      />
    </Banner>
  );
};

import { View } from 'react-native';
import { Button } from '@/components';
import { STOP_NAMES } from '@/constants/trade';
import type { Stop } from '@/storage';

interface Props {
  next: Stop | undefined;
  onShoot: (stop: Stop) => void;
  onOpenWaiver: () => void;
}

export const WalkButtons = ({ next, onShoot, onOpenWaiver }: Props) =>
  next ? (
    <View className="flex-row flex-wrap-reverse gap-2">
      <Button
        title={`Shoot: ${STOP_NAMES[next.kind]}`}
        icon="camera"
        className="max-w-full grow-[99] basis-[12rem]"
        onPress={() => onShoot(next)}
      />
      <Button
        title="Open waiver"
        variant="outline"
        size="md"
        disabled
        accessibilityHint="Every stop first needs a photo or a no-access reason."
        className="grow"
      />
    </View>
  ) : (
    <Button title="Open waiver" icon="draw-pen" onPress={onOpenWaiver} />
  );

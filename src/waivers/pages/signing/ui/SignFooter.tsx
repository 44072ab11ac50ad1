import { useState } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components';
import { useLocationWatch } from '@/jobs/ui';
import { WAITING_FOR_FIX } from '../../../helpers/waiver.helper';

interface Props {
  needed: string | null;
  signing: boolean;
  onSign: () => void;
}

export const SignFooter = ({ needed, signing, onSign }: Props) => {
  const searching = useLocationWatch().state === 'searching';
  // The line never gives room back: a shorter footer would move the signature pad under the pen.
  const [minHeight, setMinHeight] = useState(0);
  return (
    <>
      <View className="justify-center" style={{ minHeight }}>
        <Text
          aria-live="polite"
          variant="caption"
          tone="muted"
          className="text-center"
          onLayout={({ nativeEvent }) =>
            setMinHeight(tallest => Math.max(tallest, nativeEvent.layout.height))
          }>
          {signing && searching ? WAITING_FOR_FIX : (needed ?? 'Ready. Signing locks this record.')}
        </Text>
      </View>
      <Button title="Sign" icon="draw-pen" disabled={!!needed} busy={signing} onPress={onSign} />
    </>
  );
};

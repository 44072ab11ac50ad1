import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, Text } from '@/components';
import { useLocationWatch } from '@/jobs/ui';
import { WAITING_FOR_FIX } from '../../../helpers/waiver.helper';

interface Props {
  needed: string | null;
  signing: boolean;
  onSign: () => void;
}

/** Keeps its maximum height: a shrinking footer would shift the signature pad between strokes. */
const StatusLine = ({ text }: { text: string }) => {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View className="justify-center" style={{ minHeight }}>
      <Text
        aria-live="polite"
        variant="caption"
        tone="muted"
        className="text-center"
        onLayout={({ nativeEvent }) =>
          setMinHeight(previous => Math.max(previous, nativeEvent.layout.height))
        }>
        {text}
      </Text>
    </View>
  );
};

export const SignFooter = ({ needed, signing, onSign }: Props) => {
  const searching = useLocationWatch().state === 'searching';
  const { width: windowWidth } = useWindowDimensions();
  const statusText =
    signing && searching ? WAITING_FOR_FIX : (needed ?? 'Ready. Signing locks this record.');
  return (
    <>
      <StatusLine key={windowWidth} text={statusText} />
      <Button title="Sign" icon="draw-pen" disabled={!!needed} busy={signing} onPress={onSign} />
    </>
  );
};

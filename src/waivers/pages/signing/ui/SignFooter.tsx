import { useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Button, Icon, Text } from '@/components';
import { useLocationWatch } from '@/jobs/ui';
import { WAITING_FOR_FIX } from '../../../helpers/waiver.helper';

interface Props {
  needed: string | null;
  signing: boolean;
  onShowNeeded: () => void;
  onSign: () => void;
}

/** Keeps its maximum height: a shrinking footer would shift the signature pad between strokes. */
const StatusLine = ({ text, onPress }: { text: string; onPress?: () => void }) => {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <Pressable
      role={onPress && 'button'}
      disabled={!onPress}
      onPress={onPress}
      className="-my-2 min-h-11 flex-row items-center justify-center gap-1 py-1 active:opacity-70">
      <View className="shrink justify-center" style={{ minHeight }}>
        <Text
          aria-live="polite"
          variant="caption"
          tone={onPress ? 'accent-ink' : 'muted'}
          className="text-center"
          onLayout={({ nativeEvent }) =>
            setMinHeight(previous => Math.max(previous, nativeEvent.layout.height))
          }>
          {text}
        </Text>
      </View>
      {onPress && <Icon name="chevron-right" size={18} tone="accent-ink" />}
    </Pressable>
  );
};

export const SignFooter = ({ needed, signing, onShowNeeded, onSign }: Props) => {
  const searching = useLocationWatch().state === 'searching';
  const { width: windowWidth } = useWindowDimensions();
  const statusText =
    signing && searching ? WAITING_FOR_FIX : (needed ?? 'Ready. Signing locks this record.');
  return (
    <>
      <StatusLine key={windowWidth} text={statusText} onPress={needed ? onShowNeeded : undefined} />
      <Button title="Sign" icon="draw-pen" disabled={!!needed} busy={signing} onPress={onSign} />
    </>
  );
};

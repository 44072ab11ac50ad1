import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { Card, Text, ToggleMark } from '@/components';
import type { Clause } from '@/storage';

interface Props extends PropsWithChildren {
  clause: Clause;
  onSwitch: (enabled: boolean) => void;
}

/** Only the switch takes the tap, so that a brush of a glove cannot drop a clause. */
export const ClauseSwitch = ({ clause: { title, body, enabled }, onSwitch, children }: Props) => (
  <Card padding="none" role="group" aria-label={title} className="px-4 pb-3 pt-1">
    <View className="flex-row items-center gap-1">
      <Text variant="strong" tone={enabled ? 'ink' : 'muted'} className="flex-1 py-2">
        {title}
      </Text>
      <Pressable
        role="switch"
        aria-label={title}
        aria-checked={enabled}
        onPress={() => onSwitch(!enabled)}
        className="-mr-3 min-h-12 justify-center px-3 active:opacity-70">
        <ToggleMark kind="switch" checked={enabled} />
      </Pressable>
    </View>
    <Text tone="muted" numberOfLines={enabled ? undefined : 1}>
      {body}
    </Text>
    {children}
  </Card>
);

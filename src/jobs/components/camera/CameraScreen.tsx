import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '@/components';

interface Props extends PropsWithChildren {
  title: string;
  subtitle: string;
  onClose: () => void;
  /** The button opposite Close. */
  trailing?: ReactNode;
}

/** The camera's black page and its header. */
export const CameraScreen = ({ title, subtitle, onClose, trailing, children }: Props) => {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-black"
      style={{
        paddingTop: insets.top,
        paddingRight: insets.right,
        // Low enough that a toast never covers the shutter.
        paddingBottom: insets.bottom + 12,
        paddingLeft: insets.left,
      }}>
      <View className="min-h-18 flex-row items-center gap-2 px-4 py-2">
        <IconButton round variant="glass" icon="close" label="Close" onPress={onClose} />
        <View className="flex-1">
          <Text
            role="heading"
            variant="title"
            tone="white"
            numberOfLines={2}
            className="text-center">
            {title}
          </Text>
          <Text variant="caption" tone="header-muted" numberOfLines={2} className="text-center">
            {subtitle}
          </Text>
        </View>
        <View className="w-12">{trailing}</View>
      </View>
      {children}
    </View>
  );
};

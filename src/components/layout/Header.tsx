import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStack } from '@/hooks';
import { IconButton } from '../common/Button';
import { Text } from '../common/Text';

const BackButton = () => {
  const stack = useStack();
  return (
    <IconButton variant="glass" icon="arrow-left" label="Back" onPress={() => stack.goBack()} />
  );
};

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** In place of the Back button; null for nothing. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export const Header = ({ title, subtitle, leading = <BackButton />, trailing }: HeaderProps) => (
  <View className="bg-header" style={{ paddingTop: useSafeAreaInsets().top }}>
    <View className="min-h-19 flex-row items-center gap-3 px-4 py-3">
      {leading}
      <View className="flex-1">
        <Text role="heading" variant="title" tone="white" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="header-muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  </View>
);

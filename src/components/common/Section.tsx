import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export const Section = ({ title, children }: PropsWithChildren<{ title: string }>) => (
  <View className="mt-1 gap-2">
    <Text role="heading" variant="overline" tone="muted">
      {title}
    </Text>
    {children}
  </View>
);

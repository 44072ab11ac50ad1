import { View } from 'react-native';
import { Text } from '@/components';

/** A value under its label, or nothing when there is no value. */
export const Fact = ({ label, value }: { label: string; value?: string | false }) =>
  !!value && (
    <View>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );

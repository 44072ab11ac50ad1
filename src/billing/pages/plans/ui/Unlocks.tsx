import { View } from 'react-native';
import { Icon, Text } from '@/components';

const UNLOCKS = [
  'Reports, waivers and paired images without the “Preview” mark',
  'The evidence ZIP: originals, hashes and a manifest for your insurer',
];

export const Unlocks = ({ hasPlan }: { hasPlan: boolean }) => (
  <View className="gap-3 rounded-xl border border-white/15 bg-header p-4">
    <Text role="heading" variant="heading" tone="white">
      {hasPlan ? 'Every export is unlocked' : 'Hand over the whole record'}
    </Text>
    {UNLOCKS.map(line => (
      <View key={line} className="flex-row gap-2.5">
        <Icon name="check-circle" tone="lime" />
        <Text tone="white" className="flex-1">
          {line}
        </Text>
      </View>
    ))}
    <Text variant="caption" tone="header-muted">
      Photos, pins, signing and backups are always free.
    </Text>
  </View>
);

import { View } from 'react-native';
import { useTint, type Tone } from '../theme/Theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** The card color under the tint keeps the text's contrast on any ground. */
export const Chip = ({ label, tone = 'muted', icon }: ChipProps) => (
  <View className="rounded-full bg-card">
    <View className="flex-row items-center gap-1 rounded-full px-2.5 py-1" style={useTint(tone)}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="tag" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  </View>
);

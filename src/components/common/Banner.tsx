import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTint } from '../theme/Theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS = {
  success: 'shield-check',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  info: 'information-outline',
  muted: 'information-outline',
} as const;

interface Props extends PropsWithChildren {
  tone: keyof typeof ICONS;
  title: string;
  message?: string;
  icon?: IconName;
}

export const Banner = ({ tone, title, message, icon = ICONS[tone], children }: Props) => (
  <View
    role={tone === 'danger' ? 'alert' : undefined}
    className="gap-3 rounded-xl p-3"
    style={useTint(tone)}>
    <View className="min-h-8 flex-row items-center gap-3">
      <Icon name={icon} tone={tone} size={24} />
      <View className="flex-1">
        <Text variant="control">{title}</Text>
        {!!message && <Text variant="caption">{message}</Text>}
      </View>
    </View>
    {children}
  </View>
);

import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card, IconTile, Text, type IconName } from '@/components';
import { useSettings } from '@/profile/ui';
import { formatVolume, otherUnit } from '../helpers/measures.helper';

interface Props extends PropsWithChildren {
  icon?: IconName;
  title: string;
  subtitle: string;
  liters: number;
  onPress: () => void;
}

/** A row that ends in a volume in both units. Under large text the volume drops below it. */
export const VolumeCard = ({ icon = 'flask-outline', liters, children, ...row }: Props) => {
  const { volumeUnit } = useSettings();
  return (
    <Card padding="none" className="gap-2 px-3 py-2.5" onPress={row.onPress}>
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <View className="max-w-full grow basis-[11.5rem] flex-row items-center gap-3">
          <IconTile name={icon} />
          <View className="flex-1">
            <Text variant="strong" numberOfLines={3}>
              {row.title}
            </Text>
            <Text variant="caption" tone="muted">
              {row.subtitle}
            </Text>
          </View>
        </View>
        <View className="items-end">
          <Text variant="strong">{formatVolume(liters, volumeUnit)}</Text>
          <Text variant="caption" tone="muted">
            {formatVolume(liters, otherUnit(volumeUnit))}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
};

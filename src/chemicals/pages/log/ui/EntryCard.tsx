import { View } from 'react-native';
import { Chip, Text } from '@/components';
import { capitalize, dotted } from '@/helpers/text.helper';
import { formatDate } from '@/helpers/time.helper';
import { useSettings } from '@/profile/ui';
import type { ChemicalEntry } from '@/storage';
import { VolumeCard } from '../../../components/VolumeCard';
import {
  formatMix,
  formatPercent,
  formatTemperature,
  METHOD_NAMES,
  strengthPct,
} from '../../../helpers/measures.helper';

export const EntryCard = ({ entry, onPress }: { entry: ChemicalEntry; onPress: () => void }) => {
  const { dateOrder, tempUnit } = useSettings();
  return (
    <VolumeCard
      title={entry.product}
      subtitle={`${formatPercent(strengthPct(entry))} on the surface`}
      liters={entry.volumeL}
      onPress={onPress}>
      <View className="gap-0.5 border-t border-line pt-2">
        <Text variant="caption">
          {dotted(`${formatPercent(entry.baseConcPct)} base`, formatMix(entry))}
        </Text>
        <Text variant="caption">
          {dotted(
            capitalize(entry.surface),
            METHOD_NAMES[entry.method],
            `${entry.dwellMin} min dwell`
          )}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="caption" tone="muted">
            {dotted(
              formatDate(entry.at, dateOrder),
              entry.airTempC !== null && formatTemperature(entry.airTempC, tempUnit)
            )}
          </Text>
          {entry.rinsed ? (
            <Chip label="Rinsed" tone="success" icon="check" />
          ) : (
            <Chip label="Not rinsed" tone="warning" />
          )}
        </View>
      </View>
    </VolumeCard>
  );
};

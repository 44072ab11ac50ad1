import { View } from 'react-native';
import { Icon, Text, type IconName } from '@/components';
import { shortSeal } from '@/helpers/hash.helper';
import { formatMoment } from '@/helpers/time.helper';
import type { Moment } from '@/interfaces';
import { describeFix } from '@/jobs';
import { useSettings } from '@/profile/ui';
import type { Fix } from '@/storage';

const Fact = ({ icon, name, value }: { icon: IconName; name: string; value: string }) => (
  <View className="flex-row items-center gap-3">
    <Icon name={icon} tone="accent-ink" />
    <View className="flex-1">
      <Text variant="tiny" tone="muted">
        {name}
      </Text>
      <Text variant="label">{value}</Text>
    </View>
  </View>
);

type Placed = { fix: Fix | null } | null;

interface Props {
  /** A job, or its record. */
  of: { lockedAt: Moment | null; waiver: Placed; absence: Placed };
  seal: { sha256: string } | null;
}

/** When and where a job was locked, and its seal. */
export const SealFacts = ({ of: { lockedAt, waiver, absence }, seal }: Props) => {
  const { dateOrder, lengthUnit } = useSettings();
  const fix = (absence ?? waiver)?.fix ?? null;
  return (
    <View className="gap-3">
      {!!lockedAt && (
        <Fact
          icon="clock-outline"
          name={`${absence ? 'Recorded' : 'Signed'}, by this device’s clock`}
          value={formatMoment(lockedAt, dateOrder)}
        />
      )}
      <Fact icon="crosshairs-gps" name="Coordinates" value={describeFix(fix, lengthUnit)} />
      {seal && (
        <Fact icon="shield-lock-outline" name="Record seal" value={shortSeal(seal.sha256)} />
      )}
    </View>
  );
};

import { View } from 'react-native';
import { Icon, Text, type IconName, type Tone } from '@/components';
import { formatAccuracy, formatBearing, formatBytes, NO_FIX } from '@/helpers/units.helper';
import { useSettings } from '@/profile/ui';
import { formatHeading } from '../../helpers/bearing.helper';
import { useHeading } from '../../hooks/useHeading';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useLowStorage } from '../../hooks/useLowStorage';
import { OVERLAY_MAX_FONT_SCALE } from './UprightLayer';

const Readout = ({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }) => (
  <View className="flex-row items-center gap-1 rounded-full bg-black/70 px-2.5 py-1.5">
    <Icon name={icon} tone={tone} size={15} />
    <Text variant="control" tone="white" maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}>
      {text}
    </Text>
  </View>
);

const Accuracy = () => {
  const { state, accuracyM } = useLocationWatch();
  const { lengthUnit } = useSettings();
  if (state === 'fix') {
    return (
      <Readout icon="crosshairs-gps" tone="done" text={formatAccuracy(accuracyM, lengthUnit)} />
    );
  }
  return state === 'denied' ? (
    <Readout icon="crosshairs-off" tone="gold" text="Location off" />
  ) : (
    <Readout icon="crosshairs-question" tone="gold" text={NO_FIX} />
  );
};

const Bearing = () => {
  const heading = useHeading();
  return heading === null ? (
    <Readout icon="compass-off-outline" tone="gold" text={formatBearing(null)} />
  ) : (
    <Readout icon="compass-outline" tone="white" text={formatHeading(heading)} />
  );
};

/** What the band would say now. Showing them is what keeps both sensors running. */
export const Readouts = () => {
  const left = useLowStorage();
  return (
    <View className="pointer-events-none absolute inset-x-2 top-2 items-center gap-1">
      <View className="flex-row flex-wrap justify-between gap-1 self-stretch">
        <Accuracy />
        <Bearing />
      </View>
      {left !== null && <Readout icon="alert" tone="gold" text={`${formatBytes(left)} free`} />}
    </View>
  );
};

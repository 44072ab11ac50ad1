import { View } from 'react-native';
import { Banner, Button, Card, Icon, Text, type IconName, type Tone } from '@/components';
import { countOf, dotted } from '@/helpers/text.helper';
import { formatAccuracy, NO_FIX } from '@/helpers/units.helper';
import { useAction } from '@/hooks';
import { useSettings } from '@/profile/ui';
import type { Job } from '@/storage';
import { walkProgress } from '../../../helpers/progress.helper';
import { useLocationWatch } from '../../../hooks/useLocationWatch';
import { HousePlan } from './HousePlan';

const SEGMENTS = { done: 'bg-done', no_access: 'bg-amber', missing: 'bg-line' };

interface SummaryProps {
  job: Job;
  note: string;
  icon: IconName;
  tone: Tone;
}

const Summary = ({ job, note, icon, tone }: SummaryProps) => (
  <Card padding="none" className="flex-row items-center gap-4 px-4 pb-2 pt-3">
    <HousePlan stops={job.stops} />
    <View className="flex-1 gap-0.5 pb-1">
      <Text variant="heading" aria-live="polite">
        {walkProgress(job)}
      </Text>
      <View className="flex-row items-center gap-1">
        <Icon name={icon} tone={tone} size={15} />
        <Text variant="caption" tone="muted" className="flex-1">
          {dotted(note, countOf(job.pins.length, 'pin'))}
        </Text>
      </View>
      <View className="mt-2 flex-row gap-1">
        {job.stops.map(stop => (
          <View key={stop.id} className={`h-1.5 flex-1 rounded-full ${SEGMENTS[stop.state]}`} />
        ))}
      </View>
    </View>
  </Card>
);

/** The location is watched from here on, so that the first shot already has a fix. */
const LiveSummary = ({ job }: { job: Job }) => {
  const { state, accuracyM } = useLocationWatch();
  const { lengthUnit } = useSettings();
  const settings = useAction(({ services }) => services.system.openSettings());

  if (state === 'denied') {
    return (
      <>
        <Summary job={job} note="GPS off" icon="crosshairs-off" tone="warning" />
        <Banner
          tone="warning"
          title="Location is not allowed"
          message={`You can still shoot. Each photo will say “${NO_FIX}”.`}>
          <Button
            title="Open settings"
            variant="quiet"
            size="sm"
            onPress={() => settings.mutate()}
          />
        </Banner>
      </>
    );
  }
  return accuracyM === null ? (
    <Summary job={job} note="Searching for GPS" icon="crosshairs-question" tone="warning" />
  ) : (
    <Summary
      job={job}
      note={`GPS ${formatAccuracy(accuracyM, lengthUnit)}`}
      icon="crosshairs-gps"
      tone="success"
    />
  );
};

export const WalkProgress = ({ job }: { job: Job }) => (
  <View className="gap-2.5 pb-2.5">
    {job.lockedAt ? (
      <Summary job={job} note="Locked" icon="lock" tone="muted" />
    ) : (
      <LiveSummary job={job} />
    )}
  </View>
);

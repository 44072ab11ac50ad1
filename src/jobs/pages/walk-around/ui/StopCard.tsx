import { Pressable, View } from 'react-native';
import { Button, Card, Chip, IconTile, Text, type IconName } from '@/components';
import { STOP_NAMES, type StopKind } from '@/constants/trade';
import { dotted } from '@/helpers/text.helper';
import { formatDateTime } from '@/helpers/time.helper';
import { useLayout } from '@/hooks';
import { useSettings } from '@/profile/ui';
import type { Job, Stop } from '@/storage';
import { Thumbnail } from '../../../components/Thumbnail';
import { FRAMING_ADVICE } from '../../../constants/framing';
import { photosOfStop } from '../../../helpers/job.helper';
import { tallyOf } from '../../../helpers/progress.helper';

const ICONS: Record<StopKind, IconName> = {
  front: 'border-bottom-variant',
  right: 'border-right-variant',
  back: 'border-top-variant',
  left: 'border-left-variant',
  house: 'home-outline',
  roof: 'home-roof',
  driveway: 'road-variant',
  deck: 'fence',
  gutters: 'water-outline',
  windows: 'window-closed-variant',
  commercial: 'storefront-outline',
};

interface Props {
  job: Job;
  stop: Stop;
  isNext: boolean;
}

const Picture = ({ job, stop, isNext }: Props) => {
  const [overview] = photosOfStop(job, stop.id);
  if (overview) {
    return <Thumbnail jobId={job.id} photoId={overview.id} className="h-13 w-13 rounded-lg" />;
  }
  if (stop.noAccess) return <IconTile name="cancel" tone="warning" size={52} />;
  if (isNext) return <IconTile name="camera-outline" size={52} />;
  return <IconTile name={ICONS[stop.kind]} tone="muted" size={52} />;
};

const Description = ({ job, stop, isNext }: Props) => {
  const { dateOrder } = useSettings();
  const detail =
    stop.state === 'missing'
      ? dotted('Missing', isNext && 'next')
      : (stop.noAccess?.reason ?? tallyOf(job, photosOfStop(job, stop.id)));
  return (
    <View className="flex-row items-center gap-3 p-2">
      <Picture job={job} stop={stop} isNext={isNext} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="max-w-full grow basis-[7.5rem]">
          <Text variant="strong">{STOP_NAMES[stop.kind]}</Text>
          {/* A locked job has no sheet to show the rest of a truncated reason. */}
          <Text variant="caption" tone="muted" numberOfLines={job.lockedAt ? undefined : 2}>
            {detail}
          </Text>
          {stop.noAccess && job.lockedAt !== null && (
            <Text variant="caption" tone="muted">
              {formatDateTime(stop.noAccess.at, dateOrder)}
            </Text>
          )}
        </View>
        {stop.state === 'done' && <Chip label="Photographed" tone="success" icon="check" />}
        {stop.state === 'no_access' && <Chip label="No access" tone="warning" />}
      </View>
    </View>
  );
};

export const StopCard = ({
  onOpen,
  onNoAccess,
  ...props
}: Props & { onOpen: () => void; onNoAccess: () => void }) => {
  const { job, stop, isNext } = props;
  const { isNarrow } = useLayout();
  return (
    <View className="pb-2">
      <Card role="group" aria-label={STOP_NAMES[stop.kind]} padding="none" highlighted={isNext}>
        {job.lockedAt && stop.noAccess ? (
          <Description {...props} />
        ) : (
          <View className="flex-row flex-wrap items-center">
            <Pressable
              role="button"
              className="max-w-full grow basis-[11rem] active:opacity-70"
              onPress={onOpen}>
              <Description {...props} />
            </Pressable>
            {stop.state === 'missing' && (
              <Button
                title="No access"
                icon={isNarrow ? undefined : 'cancel'}
                variant="quiet"
                size="sm"
                accessibilityHint={`Gives a reason for skipping ${STOP_NAMES[stop.kind]}.`}
                className="my-2 ml-auto mr-2"
                onPress={onNoAccess}
              />
            )}
          </View>
        )}
        {isNext && (
          <Text variant="caption" tone="muted" className="border-t border-line px-3 py-2">
            {FRAMING_ADVICE[stop.kind]}
          </Text>
        )}
      </Card>
    </View>
  );
};

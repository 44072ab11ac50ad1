import { Image, StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components';
import { countOf } from '@/helpers/text.helper';
import { formatDateTime } from '@/helpers/time.helper';
import { useSettings } from '@/profile/ui';
import type { Job, Photo } from '@/storage';
import { StatusChip } from '../../../components/StatusChip';
import { Thumbnail } from '../../../components/Thumbnail';
import { beforePhotos } from '../../../helpers/job.helper';
import { resolvedStops } from '../../../helpers/progress.helper';
import { useJobFileUri } from '../../../hooks/useJobFileUri';
import { LockFacts } from './LockFacts';

const standingOf = (job: Job): string => {
  if (job.status === 'walked') return 'Ready for the waiver';
  if (job.status === 'signing') return 'Waiting for the signature';
  return `${countOf(job.stops.length - resolvedStops(job), 'stop')} to go`;
};

/** The thumbnail shows at once, and the original sharpens it when it has been decoded. */
const Picture = ({ jobId, photo }: { jobId: string; photo: Photo }) => (
  <View aria-hidden className="aspect-[5/2] w-full">
    <Thumbnail jobId={jobId} photoId={photo.id} className="flex-1" />
    <Image
      source={{ uri: useJobFileUri(jobId, photo.originalPath) }}
      resizeMode="cover"
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
    />
  </View>
);

export const JobCover = ({ job }: { job: Job }) => {
  const { dateOrder } = useSettings();
  const [cover] = beforePhotos(job);
  return (
    <Card padding="none" className="overflow-hidden">
      {cover && <Picture key={cover.id} jobId={job.id} photo={cover} />}
      {job.lockedAt ? (
        <LockFacts job={job} lockedAt={job.lockedAt} />
      ) : (
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 p-3">
          <View className="max-w-full grow basis-[11rem]">
            <Text variant="strong">{standingOf(job)}</Text>
            <Text variant="caption" tone="muted">
              Started {formatDateTime(job.createdAt, dateOrder)}
            </Text>
          </View>
          <StatusChip status={job.status} />
        </View>
      )}
    </Card>
  );
};

import { View } from 'react-native';
import { IconTile, Row } from '@/components';
import { formatDateTime } from '@/helpers/time.helper';
import { useStack } from '@/hooks';
import { useSettings } from '@/profile/ui';
import type { Job, Photo } from '@/storage';
import { Thumbnail } from '../../../components/Thumbnail';
import { formatHeading } from '../../../helpers/bearing.helper';
import { afterPhotoOf } from '../../../helpers/job.helper';
import { viewName } from '../../../helpers/pair.helper';

interface Props {
  job: Job;
  before: Photo;
  isNext: boolean;
}

/** A before photo. It opens the camera, or its pair once it has an after shot. */
export const ShotRow = ({ job, before, isNext }: Props) => {
  const stack = useStack();
  const { dateOrder } = useSettings();
  const after = afterPhotoOf(job, before.id);
  const params = { jobId: job.id, beforeId: before.id };

  if (!after) {
    return (
      <Row
        title={viewName(job, before)}
        subtitle={
          before.bearingDeg === null ? 'No bearing' : `Face ${formatHeading(before.bearingDeg)}`
        }
        highlighted={isNext}
        leading={<Thumbnail jobId={job.id} photoId={before.id} />}
        trailing={<IconTile name="camera-outline" tone={isNext ? 'accent-ink' : 'muted'} />}
        onPress={() => stack.navigate('AfterCamera', params)}
      />
    );
  }
  return (
    <Row
      title={viewName(job, before)}
      subtitle={formatDateTime(after.takenAt, dateOrder)}
      leading={
        <View className="flex-row gap-0.5">
          <Thumbnail jobId={job.id} photoId={before.id} className="h-14 w-11 rounded-l-lg" />
          <Thumbnail jobId={job.id} photoId={after.id} className="h-14 w-11 rounded-r-lg" />
        </View>
      }
      onPress={() => stack.navigate('Pair', params)}
    />
  );
};

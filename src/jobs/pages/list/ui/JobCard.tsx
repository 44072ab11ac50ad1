import { memo, useState } from 'react';
import { View } from 'react-native';
import { Card, IconTile, Text } from '@/components';
import { momentOfId } from '@/helpers/id.helper';
import { countOf, dotted } from '@/helpers/text.helper';
import { formatDate, millisOf, toMoment } from '@/helpers/time.helper';
import { useSettings } from '@/profile/ui';
import { StatusChip } from '../../../components/StatusChip';
import { Thumbnail } from '../../../components/Thumbnail';
import { formatProgress } from '../../../helpers/progress.helper';
import { isReadable, type JobSummary, type ListedJob } from '../../../helpers/summary.helper';

/** The chip's slot is as wide as the widest status, so all cards of one width wrap alike. */
const Title = ({ job }: { job: JobSummary }) => {
  const [isWrapped, setWrapped] = useState(false);
  return (
    <View className="flex-row flex-wrap-reverse items-end gap-x-1">
      <Text variant="strong" numberOfLines={2} className="max-w-full grow-[99] basis-[7.5rem]">
        {job.customerName}
      </Text>
      <View
        className={`grow basis-[5.5rem] flex-row ${isWrapped ? 'justify-start' : 'justify-end'}`}
        onLayout={event => setWrapped(event.nativeEvent.layout.x === 0)}>
        <StatusChip status={job.status} />
      </View>
    </View>
  );
};

const Summary = ({ job }: { job: JobSummary }) => (
  <>
    {job.coverPhotoId ? (
      <Thumbnail jobId={job.id} photoId={job.coverPhotoId} className="h-17 w-17 rounded-lg" />
    ) : (
      <IconTile name="home-outline" size={68} />
    )}
    <View className="flex-1">
      <Title job={job} />
      <Text numberOfLines={1}>{job.site}</Text>
      <Text variant="caption" tone="muted">
        {dotted(
          formatDate(job.createdAt, useSettings().dateOrder),
          job.status === 'draft'
            ? formatProgress(job.resolvedStops, job.stops)
            : countOf(job.pins, 'pin')
        )}
      </Text>
    </View>
  </>
);

/** All that is known of such a job is the time in its id. */
const Unreadable = ({ jobId }: { jobId: string }) => {
  const started = formatDate(toMoment(millisOf(momentOfId(jobId))), useSettings().dateOrder);
  return (
    <>
      <IconTile name="alert-circle-outline" tone="danger" size={68} />
      <View className="flex-1">
        <Text variant="strong" tone="danger">
          This job can’t be read
        </Text>
        <Text variant="caption" tone="muted">
          Started {started}. Its files are kept.
        </Text>
      </View>
    </>
  );
};

interface Props {
  job: ListedJob;
  isOpen: boolean;
  onOpen: (job: ListedJob) => void;
}

export const JobCard = memo(({ job, isOpen, onOpen }: Props) => (
  <View className="px-4 pb-2.5">
    <Card
      padding="none"
      className="flex-row items-center gap-3 p-3"
      highlighted={isOpen}
      onPress={() => onOpen(job)}>
      {isReadable(job) ? <Summary job={job} /> : <Unreadable jobId={job.id} />}
    </Card>
  </View>
));

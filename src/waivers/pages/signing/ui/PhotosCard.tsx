import { Pressable } from 'react-native';
import { Card, Text, ToggleMark } from '@/components';
import { countOf } from '@/helpers/text.helper';
import { useAction } from '@/hooks';
import { beforePhotos } from '@/jobs';
import type { Job, Waiver } from '@/storage';
import { confirmPhotos } from '../../../actions/fill-waiver.action';
import { PhotoStrip } from '../../../components/PhotoStrip';
import { clausesLeft, getPhotoStatement } from '../../../helpers/waiver.helper';
import { StepTitle } from './StepTitle';

interface Props {
  job: Job;
  waiver: Waiver;
  onOpen: (photoId: string) => void;
}

const describe = (photos: number, pins: number) => {
  if (photos === 0) return 'No part of the property could be photographed.';
  const damage = pins > 0 ? `${countOf(pins, 'spot')} of damage marked` : 'no damage marked';
  return `${countOf(photos, 'photo')}, with ${damage}. Tap a photo to look closer.`;
};

export const PhotosCard = ({ job, waiver, onOpen }: Props) => {
  const { photosSeen } = waiver;
  const confirm = useAction(confirmPhotos);
  const isNext = !photosSeen && clausesLeft(waiver).length === 0;

  return (
    <Card highlighted={isNext} className="gap-2">
      <StepTitle title="Pre-wash photos" done={photosSeen} />
      <Text tone="muted">{describe(beforePhotos(job).length, job.pins.length)}</Text>
      <PhotoStrip job={job} onOpen={onOpen} />
      <Pressable
        role="checkbox"
        aria-checked={photosSeen}
        onPress={() => confirm.mutate({ jobId: job.id, seen: !photosSeen })}
        className="mt-1 min-h-14 flex-row items-center gap-3 rounded-lg border border-edge p-3 active:opacity-70">
        <ToggleMark checked={photosSeen} />
        <Text variant="lead" className="flex-1">
          {getPhotoStatement(job, waiver)}
        </Text>
      </Pressable>
    </Card>
  );
};

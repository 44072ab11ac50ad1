import { ask, Menu, toast } from '@/components';
import { countOf } from '@/helpers/text.helper';
import { useAction } from '@/hooks';
import type { Job, Photo } from '@/storage';
import { deletePhoto } from '../../../actions/delete-photo.action';
import { makeOverview } from '../../../actions/make-overview.action';
import { subjectOf } from '../../../helpers/band.helper';
import { afterPhotoOf, photosOfStop } from '../../../helpers/job.helper';
import { pinsOfPhoto } from '../../../helpers/pin.helper';

interface Props {
  job: Job;
  photo: Photo;
  stopId: string;
  /** Omitted when the stop accepts no new before photo. */
  onRetake?: () => void;
  onDetails: () => void;
}

/** Lists what is deleted with the photo: `This photo, its 2 pins and its after shot`. */
const describeDeletion = (job: Job, photoId: string): string => {
  const pinCount = pinsOfPhoto(job, photoId).length;
  const dependents = [
    pinCount > 0 && `its ${countOf(pinCount, 'pin')}`,
    afterPhotoOf(job, photoId) && 'its after shot',
  ].filter(Boolean);
  return dependents.length > 1
    ? `This photo, ${dependents.join(' and ')}`
    : ['This photo', ...dependents].join(' and ');
};

export const PhotoMenu = ({ job, photo, stopId, onRetake, onDetails }: Props) => {
  const target = { jobId: job.id, photoId: photo.id };
  const subject = subjectOf(job, photo);
  const photos = photosOfStop(job, stopId);
  const isOverview = photos[0] === photo;
  const pins = pinsOfPhoto(job, photo.id).length;
  const lost = describeDeletion(job, photo.id);

  const remove = useAction(deletePhoto);
  const promote = useAction(makeOverview, {
    onSuccess: () => toast('success', `This is now the overview of ${subject}`),
  });

  const retake = async () => {
    const agreed =
      pins === 0 ||
      (await ask({
        title: 'Retake this photo?',
        message: `${lost} will be deleted once you take the new one. To keep them, add a close-up instead.`,
        yes: 'Retake photo',
        danger: true,
      }));
    if (agreed) onRetake?.();
  };

  const askAndDelete = async () => {
    const next =
      photos.length > 1
        ? 'The next photo becomes the overview.'
        : `${subject} will need a photo again.`;
    const agreed = await ask({
      title: 'Delete this photo?',
      message: `${lost} will be deleted for good.${isOverview ? ` ${next}` : ''}`,
      yes: 'Delete photo',
      danger: true,
    });
    if (agreed) remove.mutate(target);
  };

  return (
    <Menu
      title={`${subject}: ${isOverview ? 'overview' : 'close-up'}`}
      items={[
        {
          title: 'Photo details',
          subtitle: 'Time, location, hash and handover copy',
          icon: 'fingerprint',
          onPress: onDetails,
        },
        !isOverview && {
          title: 'Make overview',
          subtitle: 'It comes first for this stop',
          icon: 'star-outline',
          onPress: () => promote.mutate(target),
        },
        !!onRetake && {
          title: 'Retake',
          subtitle: 'A new shot takes its place',
          icon: 'camera-retake-outline',
          onPress: retake,
        },
        { title: 'Delete photo', icon: 'trash-can-outline', danger: true, onPress: askAndDelete },
      ]}
    />
  );
};

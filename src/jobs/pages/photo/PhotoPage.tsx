import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, Screen } from '@/components';
import { STOP_NAMES } from '@/constants/trade';
import { useStack } from '@/hooks';
import type { Job, Photo } from '@/storage';
import { PhotoViewer } from '../../components/viewer/PhotoViewer';
import { withJob, type JobPageProps } from '../../components/withJob';
import { subjectOf } from '../../helpers/band.helper';
import { firstMissingStop, photosOfStop } from '../../helpers/job.helper';
import { hasAfterShot } from '../../helpers/shot.helper';
import { DetailsSheet } from './ui/DetailsSheet';
import { LockBanner } from './ui/LockBanner';
import { PhotoMenu } from './ui/PhotoMenu';
import { PhotoStrip } from './ui/PhotoStrip';
import { PinEditor } from './ui/PinEditor';

/** At a font scale of 1. A narrower header truncates the full hint. */
const FULL_HINT_MIN_WIDTH = 350;

interface Props {
  job: Job;
  photo: Photo;
  onShow: (photoId: string) => void;
  onDetails: () => void;
}

/** The next page takes this one's place, so that Back returns to the Walk-around. */
const NextStep = ({ job }: { job: Job }) => {
  const stack = useStack();
  const next = firstMissingStop(job);
  return next ? (
    <Button
      title={`Shoot: ${STOP_NAMES[next.kind]}`}
      icon="camera"
      onPress={() => stack.replace('Camera', { jobId: job.id, stopId: next.id })}
    />
  ) : (
    <Button
      title="Open waiver"
      icon="draw-pen"
      onPress={() => stack.replace('Waiver', { jobId: job.id })}
    />
  );
};

const EditablePhoto = ({ stopId, ...props }: Props & { stopId: string }) => {
  const { job, photo, onDetails } = props;
  const { width, fontScale } = useWindowDimensions();
  const stack = useStack();
  const isWashed = hasAfterShot(job, stopId);
  // The camera opens over this page, so that closing it comes back here.
  const shoot = (retakeOf?: string) =>
    stack.navigate('Camera', { jobId: job.id, stopId, retakeOf });
  return (
    <Screen
      title={subjectOf(job, photo)}
      subtitle={
        width / fontScale < FULL_HINT_MIN_WIDTH
          ? 'Tap to pin damage'
          : 'Tap the photo to pin damage'
      }
      scrolls={false}
      trailing={
        <PhotoMenu
          job={job}
          photo={photo}
          stopId={stopId}
          onRetake={isWashed ? undefined : () => shoot(photo.id)}
          onDetails={onDetails}
        />
      }
      footer={<NextStep job={job} />}>
      <PinEditor
        job={job}
        photo={photo}
        above={<PhotoStrip {...props} onCloseUp={isWashed ? undefined : () => shoot()} />}
      />
    </Screen>
  );
};

const ReadOnlyPhoto = (props: Props) => {
  const { job, photo, onDetails } = props;
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen
      title={subjectOf(job, photo)}
      subtitle={job.lockedAt ? 'Locked: can’t be edited' : undefined}
      scrolls={false}
      trailing={
        <IconButton
          variant="glass"
          icon="information-outline"
          label="Details"
          onPress={onDetails}
        />
      }>
      <PhotoViewer
        job={job}
        photo={photo}
        above={
          <>
            <LockBanner job={job} />
            <PhotoStrip {...props} />
          </>
        }
      />
      <View style={{ height: bottom }} />
    </Screen>
  );
};

const PhotoView = ({ job, route, navigation }: JobPageProps<'Photo'>) => {
  const [showsDetails, setShowsDetails] = useState(false);
  const named = job.photos.find(({ id }) => id === route.params.photoId);

  // A deleted photo gives way to its stop's overview, and the last one to the page before.
  const [stopId, setStopId] = useState(named?.stopId);
  if (named && named.stopId !== stopId) setStopId(named.stopId);
  const photo = named ?? (stopId ? photosOfStop(job, stopId)[0] : undefined);
  const mustLeave = useIsFocused() && !photo;
  useEffect(() => {
    if (mustLeave) navigation.goBack();
  }, [mustLeave, navigation]);

  if (!photo) return <Screen title="Photo" />;
  const props: Props = {
    job,
    photo,
    onShow: photoId => navigation.setParams({ photoId }),
    onDetails: () => setShowsDetails(true),
  };
  return (
    <>
      {!job.lockedAt && photo.phase === 'before' && stopId ? (
        <EditablePhoto {...props} stopId={stopId} />
      ) : (
        <ReadOnlyPhoto {...props} />
      )}
      {showsDetails && (
        <DetailsSheet jobId={job.id} photo={photo} onClose={() => setShowsDetails(false)} />
      )}
    </>
  );
};

export const PhotoPage = withJob(PhotoView);

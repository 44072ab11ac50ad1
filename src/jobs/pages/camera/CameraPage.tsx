import { useState } from 'react';
import { toast } from '@/components';
import { STOP_NAMES } from '@/constants/trade';
import { dotted } from '@/helpers/text.helper';
import type { Job } from '@/storage';
import { CameraView } from '../../components/camera/CameraView';
import { NoAccessSheet } from '../../components/NoAccessSheet';
import { NothingToShoot } from '../../components/camera/NothingToShoot';
import { withJob, type JobPageProps } from '../../components/withJob';
import { CLOSE_UP_ADVICE, FRAMING_ADVICE } from '../../constants/framing';
import { firstMissingStop, photosOfStop } from '../../helpers/job.helper';

export const CameraPage = withJob(({ job, route, navigation }: JobPageProps<'Camera'>) => {
  const { jobId, stopId, retakeOf } = route.params;
  const [givingReason, setGivingReason] = useState(false);
  // As it was on opening, so that the words do not change between the save and the next page.
  const [overviewId] = useState(photosOfStop(job, stopId)[0]?.id);
  const stop = job.stops.find(({ id }) => id === stopId);
  if (!stop) return <NothingToShoot />;

  const isOverview = overviewId === retakeOf;
  const kind = isOverview ? 'Overview' : 'Close-up';

  const showNextStop = (saved: Job) => {
    const next = firstMissingStop(saved);
    if (!next) return navigation.goBack();
    // Unlike replace, setParams keeps the capture session running.
    navigation.setParams({ stopId: next.id });
    toast('success', `Reason saved for ${STOP_NAMES[stop.kind]}. Next: ${STOP_NAMES[next.kind]}.`);
  };

  return (
    <>
      <CameraView
        job={job}
        shot={{ phase: 'before', stopId, retakeOf }}
        title={STOP_NAMES[stop.kind]}
        subtitle={dotted(
          kind,
          retakeOf ? 'retake' : `stop ${stop.order + 1} of ${job.stops.length}`
        )}
        advice={isOverview ? FRAMING_ADVICE[stop.kind] : CLOSE_UP_ADVICE}
        action={
          overviewId
            ? undefined
            : { title: 'No access', icon: 'cancel', onPress: () => setGivingReason(true) }
        }
        // Back to the Photo page that asked for a close-up or a retake, or else in this page's place.
        onTaken={photo => navigation.popTo('Photo', { jobId, photoId: photo.id })}
        onClose={navigation.goBack}
      />
      {givingReason && (
        <NoAccessSheet
          job={job}
          stop={stop}
          onClose={() => setGivingReason(false)}
          onSaved={showNextStop}
        />
      )}
    </>
  );
});

import { useState } from 'react';
import { CameraView } from '../../components/camera/CameraView';
import { NothingToShoot } from '../../components/camera/NothingToShoot';
import { withJob, type JobPageProps } from '../../components/withJob';
import { afterPhotoOf } from '../../helpers/job.helper';
import { unpairedPhotos, viewName } from '../../helpers/pair.helper';
import { findPhoto } from '../../helpers/shot.helper';
import { Ghost, GhostPeek, GhostSlider } from './ui/Ghost';

export const AfterCameraPage = withJob(
  ({ job, route, navigation }: JobPageProps<'AfterCamera'>) => {
    const { jobId, beforeId } = route.params;
    const [isRetake] = useState(afterPhotoOf(job, beforeId) !== undefined);
    const before = findPhoto(job, beforeId);
    if (!before) return <NothingToShoot />;

    const showPair = () => navigation.replace('Pair', { jobId, beforeId });
    const skip = () => {
      const [next] = unpairedPhotos(job, beforeId);
      // Unlike replace, setParams keeps the capture session running.
      if (next) navigation.setParams({ beforeId: next.id });
      else navigation.goBack();
    };

    return (
      <CameraView
        job={job}
        shot={{ phase: 'after', beforeId }}
        title={viewName(job, before)}
        subtitle={isRetake ? 'After · retake' : 'After · match the ghost'}
        fixedZoom={before.zoom}
        overlay={frame => <Ghost key={beforeId} jobId={jobId} before={before} frame={frame} />}
        advice={<GhostSlider />}
        leading={<GhostPeek jobId={jobId} before={before} />}
        action={isRetake ? undefined : { title: 'Skip', icon: 'skip-next', onPress: skip }}
        onTaken={showPair}
        onClose={isRetake ? showPair : navigation.goBack}
      />
    );
  }
);

import { CommonActions } from '@react-navigation/native';
import { Button, type IconName } from '@/components';
import { STOP_NAMES } from '@/constants/trade';
import { useStack } from '@/hooks';
import type { Destination } from '@/interfaces';
import type { Job } from '@/storage';
import { subjectOf } from '../../../helpers/band.helper';
import { firstMissingStop } from '../../../helpers/job.helper';
import { unpairedPhotos } from '../../../helpers/pair.helper';

/** A camera opens over its list, which is where closing it leads. */
const nextStepOf = (job: Job): { title: string; icon: IconName; pages: Destination[] } => {
  const params = { jobId: job.id };
  const stop = firstMissingStop(job);
  if (stop) {
    return {
      title: `Shoot: ${STOP_NAMES[stop.kind]}`,
      icon: 'camera',
      pages: [
        { name: 'WalkAround', params },
        { name: 'Camera', params: { ...params, stopId: stop.id } },
      ],
    };
  }
  if (!job.lockedAt) {
    const title = job.waiver ? 'Continue signing' : 'Open waiver';
    return { title, icon: 'draw-pen', pages: [{ name: 'Waiver', params }] };
  }
  const [unpaired] = unpairedPhotos(job);
  if (unpaired) {
    return {
      title: `Shoot after: ${subjectOf(job, unpaired)}`,
      icon: 'camera',
      pages: [
        { name: 'AfterShots', params },
        { name: 'AfterCamera', params: { ...params, beforeId: unpaired.id } },
      ],
    };
  }
  return { title: 'Share the record', icon: 'export-variant', pages: [{ name: 'Export', params }] };
};

export const NextStepButton = ({ job }: { job: Job }) => {
  const stack = useStack();
  const { pages, ...button } = nextStepOf(job);
  const go = () => {
    // The second of a double tap would stack the same pages again.
    if (!stack.isFocused()) return;
    for (const { name, params } of pages) stack.dispatch(CommonActions.navigate(name, params));
  };
  return <Button {...button} onPress={go} />;
};

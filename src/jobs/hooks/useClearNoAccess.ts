import { toast } from '@/components';
import { STOP_NAMES } from '@/constants/trade';
import { useAction } from '@/hooks';
import type { Stop } from '@/storage';
import { clearNoAccess, markNoAccess } from '../actions/no-access.action';

/** Makes a stop missing again, and offers to put its reason and time back. */
export const useClearNoAccess = (jobId: string, stop: Stop, onCleared: () => void) => {
  const clear = useAction(clearNoAccess);
  const restore = useAction(markNoAccess);
  const { id: stopId, kind, noAccess } = stop;
  return () =>
    noAccess &&
    clear.mutate(
      { jobId, stopId },
      {
        onSuccess: () => {
          onCleared();
          toast('success', `${STOP_NAMES[kind]} is missing again.`, {
            title: 'Undo',
            onPress: () => restore.mutate({ jobId, stopId, ...noAccess }),
          });
        },
      }
    );
};

import { toast } from '@/components';
import { useAction } from '@/hooks';
import { editPin } from '../actions/edit-pin.action';
import type { NumberedPin } from '../helpers/job.helper';
import type { Spot } from '../helpers/pin.helper';

/** A finger that meant to pan may have caught a pin, so a move is told and can be undone. */
export const useMovePin = (jobId: string) => {
  const edit = useAction(editPin);
  return async ({ id: pinId, number, x, y }: NumberedPin, to: Spot) => {
    await edit.mutateAsync({ jobId, pinId, ...to });
    toast('success', `Pin ${number} moved`, {
      title: 'Undo',
      onPress: () => edit.mutate({ jobId, pinId, x, y }),
    });
  };
};

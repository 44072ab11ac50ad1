import { toast } from '@/components';
import { useAction } from '@/hooks';
import { deletePin, restorePin } from '../actions/delete-pin.action';

/** Deletes at once, and offers Undo. */
export const useDeletePin = () => {
  const restore = useAction(restorePin);
  return useAction(deletePin, {
    onSuccess: deleted =>
      toast('success', 'Pin deleted', { title: 'Undo', onPress: () => restore.mutate(deleted) }),
  });
};

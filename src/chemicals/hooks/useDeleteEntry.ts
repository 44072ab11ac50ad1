import { toast } from '@/components';
import { useAction } from '@/hooks';
import { deleteChemicalEntry, restoreChemicalEntry } from '../actions/delete-chemical-entry.action';

export const useDeleteEntry = () => {
  const restore = useAction(restoreChemicalEntry);
  return useAction(deleteChemicalEntry, {
    onSuccess: (_job, deleted) =>
      toast('success', `${deleted.entry.product} deleted.`, {
        title: 'Undo',
        onPress: () => restore.mutate(deleted),
      }),
  });
};

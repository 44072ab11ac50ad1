import { useRef } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useAction } from '@/hooks';
import type { Workspace } from '@/storage';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * Saves a page's form once, however often its button is tapped, and until then asks before the
 * page is left. When `save` gives null or fails, the form stays as it is.
 */
export const useSubmit = <Values extends FieldValues, Output, Result>(
  { control, handleSubmit }: UseFormReturn<Values, unknown, Output>,
  save: (workspace: Workspace, input: Output) => Promise<Result | null>,
  onSaved: (result: Result) => void
) => {
  const taken = useRef(false);
  const release = useDiscardGuard(useFormState({ control }).isDirty);
  const { mutate, isPending } = useAction(save);

  const onValid = (input: Output) => {
    if (taken.current) return;
    taken.current = true;
    mutate(input, {
      onSettled: result => {
        taken.current = Boolean(result);
        if (!result) return;
        release();
        onSaved(result);
      },
    });
  };

  return {
    busy: isPending,
    /** Lets the page be left without a question. */
    release,
    submit: (onInvalid?: () => void) => handleSubmit(onValid, onInvalid)(),
  };
};

import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useStack } from '@/hooks';
import { ask } from './Dialog';

export const askToDiscard = (): Promise<boolean> =>
  ask({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    yes: 'Discard',
    no: 'Keep editing',
    danger: true,
  });

/** Asks before a page with unsaved input is left. Call the result once it has been saved. */
export const useDiscardGuard = (unsaved: boolean) => {
  const stack = useStack();
  const saved = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await askToDiscard())) stack.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
};

import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useStack } from '@/hooks';

/** Keeps the page open against every way back, and gives the one function that leaves it. */
export const useCustomerLock = (jobId: string, onBack: () => void) => {
  const stack = useStack();
  const released = useRef(false);
  usePreventRemove(true, ({ data }) => (released.current ? stack.dispatch(data.action) : onBack()));
  return () => {
    released.current = true;
    stack.popTo('Waiver', { jobId });
  };
};

import { useEffect, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/** True just after mounting, while a tap could be the second half of the tap that caused it. */
export const useDoubleTapWindow = (): boolean => {
  const [isWithinWindow, setWithinWindow] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setWithinWindow(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isWithinWindow;
};

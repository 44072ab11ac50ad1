import { useEffect, useEffectEvent } from 'react';

const DEBOUNCE_MS = 400;

/** Calls `save` after each pause in typing, while `shouldSave` is true. */
export const useAutosave = (text: string, shouldSave: boolean, save: () => void) => {
  const onTimeout = useEffectEvent(save);
  useEffect(() => {
    if (!shouldSave) return;
    const timer = setTimeout(() => onTimeout(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, shouldSave]);
};

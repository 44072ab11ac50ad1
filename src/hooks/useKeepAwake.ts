import { useEffect } from 'react';
import { useWorkspace } from './useWorkspace';

/** Prevents auto-lock while mounted. A locked iPhone suspends the app and any task in progress. */
export const useKeepAwake = (): void => {
  const { system } = useWorkspace().services;
  useEffect(() => {
    system.setKeepAwake(true);
    return () => system.setKeepAwake(false);
  }, [system]);
};

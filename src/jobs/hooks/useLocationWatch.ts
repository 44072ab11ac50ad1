import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '@/hooks';
import { locationOf } from '../store/location.store';
import { usePermission } from './usePermission';

type LocationState =
  { state: 'fix'; accuracyM: number } | { state: 'searching' | 'denied'; accuracyM: null };

/** Keeps the receiver running while mounted, so that a fix is at hand when one is needed. */
export const useLocationWatch = (): LocationState => {
  const { live, watch } = locationOf(useWorkspace());
  const permission = usePermission('location');
  const accuracyM = useStore(live, now => now.accuracyM);
  useEffect(() => watch(), [watch]);

  if (permission === 'denied') return { state: 'denied', accuracyM: null };
  return accuracyM === null ? { state: 'searching', accuracyM } : { state: 'fix', accuracyM };
};

import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '@/hooks';
import { compassOf } from '../store/compass.store';

/** Where the lens points, or null. It changes ten times a second, so use it in small parts. */
export const useHeading = (): number | null => {
  const { live, watch } = compassOf(useWorkspace());
  useEffect(() => watch(), [watch]);
  return useStore(live, heading => heading.degrees);
};

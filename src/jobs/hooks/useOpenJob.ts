import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { useOpenPages } from '@/hooks';
import type { ListedJob } from '../helpers/summary.helper';

const NEXT_PAGES: Record<ListedJob['status'], ('WalkAround' | 'Waiver')[]> = {
  draft: ['WalkAround'],
  walked: ['Waiver'],
  signing: ['Waiver'],
  signed: [],
  absent: [],
  unreadable: [],
};

/** Opens a job at its next step, with the Job page under it. */
export const useOpenJob = () => {
  const openPages = useOpenPages();
  return useCallback(
    ({ id, status }: ListedJob) => {
      const params = { jobId: id };
      Keyboard.dismiss();
      openPages({ name: 'Job', params }, ...NEXT_PAGES[status].map(name => ({ name, params })));
    },
    [openPages]
  );
};

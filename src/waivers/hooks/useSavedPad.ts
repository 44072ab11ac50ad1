import { useState } from 'react';
import { isMark } from '@/helpers/ink.helper';
import { useAction } from '@/hooks';
import type { Ink } from '@/interfaces';
import type { Workspace } from '@/storage';

/** Saves a pad after each stroke. If that fails the pad goes back to `saved`, so it never misleads. */
export const useSavedPad = (
  saved: Ink | null,
  save: (workspace: Workspace, ink: Ink | null) => Promise<unknown>
) => {
  const [start, setStart] = useState({ key: 0, blank: false });
  const [tooSmall, setTooSmall] = useState(false);
  const { mutate } = useAction(save);

  const restart = (blank: boolean) => {
    setStart(({ key }) => ({ key: key + 1, blank }));
    setTooSmall(false);
  };
  const store = (ink: Ink | null) => mutate(ink, { onError: () => restart(false) });

  return {
    key: start.key,
    initial: start.blank ? null : saved,
    /** The pad holds only dots, which are not saved. */
    tooSmall,
    onStroke: (ink: Ink) => {
      const counts = isMark(ink);
      setTooSmall(!counts);
      if (counts) store(ink);
    },
    clear: () => {
      restart(true);
      store(null);
    },
  };
};

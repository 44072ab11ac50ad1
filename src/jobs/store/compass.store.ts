import { createStore } from 'zustand/vanilla';
import { millisOf } from '@/helpers/time.helper';
import type { Moment } from '@/interfaces';
import { perWorkspace, type Workspace } from '@/storage';
import { sharedWatch } from '../helpers/shared-watch.helper';

/** A working compass reports every second at the least. */
const FRESH_MS = 1500;

interface Heading {
  degrees: number | null;
  heardAt: number;
}

export const compassOf = perWorkspace(({ services: { clock, compass } }) => {
  const live = createStore<Heading>(() => ({ degrees: null, heardAt: 0 }));
  let expiry: ReturnType<typeof setTimeout> | undefined;

  const forget = () => {
    clearTimeout(expiry);
    live.setState({ degrees: null });
  };

  const receive = (heading: number) => {
    if (!Number.isFinite(heading)) return;
    const degrees = (Math.round(heading * 10) % 3600) / 10;
    live.setState({ degrees, heardAt: millisOf(clock.now()) });
    clearTimeout(expiry);
    expiry = setTimeout(forget, FRESH_MS);
  };

  const watch = sharedWatch(() => {
    const stop = compass.watch(receive);
    return () => {
      stop();
      forget();
    };
  });
  return { live, watch };
});

/** Null without a fresh reading. The age is checked here too: timers stop while the app sleeps. */
export const bearingAt = (workspace: Workspace, moment: Moment): number | null => {
  const { degrees, heardAt } = compassOf(workspace).live.getState();
  return Math.abs(millisOf(moment) - heardAt) <= FRESH_MS ? degrees : null;
};

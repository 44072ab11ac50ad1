import type { Unsubscribe } from '@/interfaces';

/** A sensor takes one watch at a time. This runs it for as long as anyone holds it. */
export const sharedWatch = (start: () => Unsubscribe): (() => Unsubscribe) => {
  const holders = new Set<Unsubscribe>();
  let stop: Unsubscribe | undefined;
  return () => {
    const release = () => {
      if (holders.delete(release) && holders.size === 0) stop?.();
    };
    if (holders.add(release).size === 1) stop = start();
    return release;
  };
};

import { createQueue } from '@/helpers/queue.helper';
import { perWorkspace } from '@/storage';

/** Runs stamps one at a time, each photo's once however many ask for it, and can be held. */
export const stampQueueOf = perWorkspace(workspace => {
  const enqueue = createQueue();
  const queued = new Map<string, Promise<void>>();
  const holds = new Set<() => void>();
  let running: Promise<void> | undefined;
  let wake: (() => void) | undefined;
  let closed = false;

  const add = (photoId: string, stamp: () => Promise<void>): Promise<void> => {
    const turn =
      queued.get(photoId) ??
      enqueue(async () => {
        while (holds.size > 0 && !closed) await new Promise<void>(resolve => (wake = resolve));
        if (!closed) await (running = stamp());
      }).finally(() => queued.delete(photoId));
    queued.set(photoId, turn);
    return turn;
  };

  const hold = async () => {
    const release = () => {
      holds.delete(release);
      wake?.();
    };
    holds.add(release);
    await Promise.allSettled([running]);
    return release;
  };

  workspace.onClose(async () => {
    closed = true;
    wake?.();
    await Promise.allSettled([running]);
  });

  return {
    add,
    hold,
    /** Waits for this photo's stamp if it is on its way, whatever comes of it. */
    waitFor: (photoId: string) => Promise.allSettled([holds.size === 0 && queued.get(photoId)]),
  };
});

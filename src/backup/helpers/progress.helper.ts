import { codedError } from '@/helpers/errors.helper';
import type { TransferOptions } from '@/interfaces';

export interface Step {
  label: string;
  /** Of the whole task, from 0 to 1. */
  fraction: number;
}

export interface Watcher {
  onStep?: (step: Step) => void;
  signal?: AbortSignal;
}

export const stopIfAborted = ({ signal }: Watcher): void => {
  if (signal?.aborted) throw codedError('cancelled', 'It was canceled.');
};

/** Begins a step that takes the task from one percentage to another. */
export const step = (
  watcher: Watcher,
  label: string,
  from: number,
  to: number
): TransferOptions => {
  stopIfAborted(watcher);
  let shown = -1;
  const onProgress = (fraction: number) => {
    const percent = Math.floor(from + (to - from) * fraction);
    if (percent <= shown) return;
    shown = percent;
    watcher.onStep?.({ label, fraction: percent / 100 });
  };
  onProgress(0);
  return { onProgress, signal: watcher.signal };
};

/** Works through the items one at a time, which keeps memory flat and lets Cancel in between. */
export const inTurns = async <Item>(
  items: Item[],
  options: TransferOptions,
  work: (item: Item) => Promise<unknown>
): Promise<void> => {
  for (const [done, item] of items.entries()) {
    stopIfAborted(options);
    await work(item);
    options.onProgress?.((done + 1) / items.length);
  }
};

import { codedError } from '@/helpers/errors.helper';
import type { StepOptions } from '../interfaces/export-source.interface';

/** Enough to keep the disk busy, and few enough that Cancel and other taps get their turn. */
const AT_ONCE = 4;

const canceled = () => codedError('cancelled', 'The export was canceled.');

export const stopIfCanceled = (signal?: AbortSignal): void => {
  if (signal?.aborted) throw canceled();
};

/** Stops waiting for background work, which goes on by itself. */
export const unlessCanceled = <Result>(work: Promise<Result>, signal?: AbortSignal) =>
  new Promise<Result>((resolve, reject) => {
    const stop = () => reject(canceled());
    if (signal?.aborted) stop();
    signal?.addEventListener('abort', stop);
    void work.then(resolve, reject).finally(() => signal?.removeEventListener('abort', stop));
  });

/** Maps a few items at a time. It rejects only once no task runs, so a clean-up races with none. */
export const mapAFewAtATime = async <Item, Result>(
  items: readonly Item[],
  task: (item: Item) => Promise<Result>,
  { signal, onProgress }: StepOptions = {}
): Promise<Result[]> => {
  const waiting = [...items.entries()];
  const results: Result[] = [];
  const failures: unknown[] = [];
  let done = 0;

  const work = async () => {
    for (let next = waiting.shift(); next && failures.length === 0; next = waiting.shift()) {
      stopIfCanceled(signal);
      results[next[0]] = await task(next[1]);
      onProgress?.(++done, items.length);
    }
  };
  await Promise.all(
    Array.from({ length: AT_ONCE }, () => work().catch((error: unknown) => failures.push(error)))
  );
  if (failures.length > 0) throw failures[0];
  return results;
};

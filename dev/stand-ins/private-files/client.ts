import type { Request } from './operations';

interface Reply {
  id: number;
  result?: unknown;
  error?: Error;
}

/** Starts the file Worker, and gives a function that performs an operation there. */
export const connectToWorker = () => {
  const worker = new Worker(new URL('./worker.ts', import.meta.url), { type: 'module' });
  const waiting = new Map<number, (reply: Reply) => void>();
  let lastId = 0;

  worker.onmessage = ({ data }: MessageEvent<Reply>) => {
    waiting.get(data.id)?.(data);
    waiting.delete(data.id);
  };

  worker.onerror = () => reportError(new Error('The file worker could not start.'));

  return (request: Request) =>
    new Promise((resolve, reject) => {
      const id = ++lastId;
      waiting.set(id, ({ result, error }) => (error ? reject(error) : resolve(result)));
      worker.postMessage({ id, ...request });
    });
};

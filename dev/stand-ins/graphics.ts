import { createGraphicsService } from '@/graphics/graphics.service';
import { readBlob, writeBlob } from './files';

const worker = new Worker(new URL('./graphics.worker.ts', import.meta.url), { type: 'module' });

const ask = <Answer>(order: object | null) =>
  new Promise<Answer>((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<{ answer: Answer } | { failure: string }>) => {
      port1.close();
      if ('failure' in data) reject(new Error(data.failure));
      else resolve(data.answer);
    };
    worker.onerror = () => reject(new Error('The drawing worker could not start.'));
    worker.postMessage(order, [port2]);
  });

/** Once this resolves, drawing needs no network. */
export const graphicsReady = ask<void>(null);

export const graphics = createGraphicsService<Uint8Array, Uint8Array>({
  read: async path => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
  run: async order => {
    await graphicsReady;
    return ask(order);
  },
  write: writeBlob,
});

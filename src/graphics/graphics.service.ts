import { createQueue } from '@/helpers/queue.helper';
import type { DrawingName, Drawings, GraphicsService } from '@/interfaces';
import type { Drawn, Order } from './run-drawing';

/** How files reach the place where Skia runs, and how they come back. */
interface Runner<Source, File> {
  read(path: string): Promise<Source>;
  run<Name extends DrawingName>(order: Order<Name, Source>): Promise<Drawn<Name, File>>;
  write(path: string, file: File): Promise<void>;
}

/** One drawing at a time: a decoded 12 MP photo alone takes 48 MB. */
export const createGraphicsService = <Source, File>(
  runner: Runner<Source, File>
): GraphicsService => {
  const enqueue = createQueue();
  return {
    draw: (name, request) =>
      enqueue(async () => {
        const { from, to, input } = request as Drawings[typeof name];
        const sources = await Promise.all(from.map(path => runner.read(path)));
        const { files, result } = await runner.run({ name, input, sources });
        for (const [index, file] of files.entries()) {
          const path = to[index];
          if (path) await runner.write(path, file);
        }
        return result;
      }),
  };
};

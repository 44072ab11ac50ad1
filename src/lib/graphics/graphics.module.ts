import { exists, writeFile } from '@dr.pogodin/react-native-fs';
import { Skia, type SkData } from '@shopify/react-native-skia';
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';
import {
  createGraphicsService,
  createStudio,
  runDrawing,
  type Order,
  type Studio,
} from '@/graphics';
import type { DrawingName } from '@/interfaces';
import { toBase64 } from '../files/base64';
import { absolutePath, fileUri } from '../files/paths';

/** Skia makes the base64 and the file library undoes it: JavaScript only carries the string. */
const drawToBase64 = <Name extends DrawingName>(studio: Studio, order: Order<Name, SkData>) => {
  'worklet';
  return runDrawing(studio, order, output =>
    output.image.encodeToBase64(output.format, output.quality)
  );
};

/** Made by the first drawing, so that a launch pays for neither. */
let backstage: { studio: Studio; runtime: WorkletRuntime } | undefined;

export const graphics = createGraphicsService<SkData, string | Uint8Array>({
  read: async path => {
    // For a file that is not there, fromURI never settles.
    if (!(await exists(absolutePath(path)))) throw new Error('The picture’s file is missing.');
    return Skia.Data.fromURI(fileUri(path));
  },
  run: async order => {
    try {
      backstage ??= {
        studio: createStudio(Skia),
        // An event loop would wake the thread every 16 ms for as long as the app runs.
        runtime: createWorkletRuntime({ name: 'graphics', enableEventLoop: false }),
      };
      return await runOnRuntimeAsync(backstage.runtime, drawToBase64, backstage.studio, order);
    } finally {
      order.sources.forEach(source => source.dispose());
    }
  },
  write: (path, file) =>
    writeFile(absolutePath(path), typeof file === 'string' ? file : toBase64(file), 'base64'),
});

// On a phone this function and all that it calls are copied to a worklet runtime. So each carries
// the 'worklet' mark, stands below the helpers and constants that it uses, and takes only types
// from Skia. worklets.test.ts fails on a slip.
import type { SkData } from '@shopify/react-native-skia';
import type { DrawingName, Drawings } from '@/interfaces';
import type { Drawing, Easel, Output } from './easel';
import { ink } from './ink.drawing';
import { pair } from './pair.drawing';
import { shrink } from './shrink.drawing';
import { stamp } from './stamp.drawing';
import type { Studio } from './studio';
import { textRun } from './text-run.drawing';

export interface Order<Name extends DrawingName, Source> {
  name: Name;
  input: Drawings[Name]['input'];
  sources: Source[];
}

export interface Drawn<Name extends DrawingName, File> {
  files: File[];
  result: Drawings[Name]['result'];
}

const DRAWINGS: { [Name in DrawingName]: Drawing<Name> } = { stamp, shrink, pair, ink, textRun };

/** Draws, encodes each output in the form that its runner writes best, and frees all it made. */
export const runDrawing = <Name extends DrawingName, File>(
  studio: Studio,
  order: Order<Name, SkData>,
  encode: (output: Output) => File | null
): Drawn<Name, File | Uint8Array> => {
  'worklet';
  const kept: { dispose(): void }[] = [];
  const easel: Easel = {
    ...studio,
    keep: object => {
      kept.push(object);
      return object;
    },
  };
  try {
    const { outputs, result } = DRAWINGS[order.name](easel, order.input, order.sources);
    const files = outputs.map(output => {
      const file = 'image' in output ? encode(output) : output;
      if (!file) throw new Error('The picture could not be saved.');
      return file;
    });
    return { files, result };
  } finally {
    kept.reverse().forEach(object => object.dispose());
  }
};

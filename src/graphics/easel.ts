import type { SkData, SkImage } from '@shopify/react-native-skia';
import { boxOf } from '@/helpers/box.helper';
import { UNREADABLE_PICTURE } from '@/helpers/errors.helper';
import type { DrawingName, Drawings, Size } from '@/interfaces';
import type { Studio } from './studio';

/** The studio for the length of one drawing. */
export interface Easel extends Studio {
  /** Frees the object when the drawing ends: the garbage collector cannot see Skia's memory. */
  keep<Kept extends { dispose(): void }>(object: Kept): Kept;
}

/** An image to encode. `format` is a value of Skia's ImageFormat. */
export interface Output {
  image: SkImage;
  format: 3 | 4;
  quality: number;
}

export type Drawing<Name extends DrawingName> = (
  easel: Easel,
  input: Drawings[Name]['input'],
  sources: SkData[]
) => { outputs: (Output | Uint8Array)[]; result: Drawings[Name]['result'] };

export const asJpeg = (image: SkImage, quality: number): Output => {
  'worklet';
  return { image, format: 3, quality };
};

export const asPng = (image: SkImage): Output => {
  'worklet';
  return { image, format: 4, quality: 100 };
};

/** The image comes upright: Skia applies the EXIF orientation. */
export const decode = (easel: Easel, file: SkData | undefined): SkImage => {
  'worklet';
  const image = file && easel.skia.Image.MakeImageFromEncoded(file);
  if (!image) throw new Error(UNREADABLE_PICTURE);
  return easel.keep(image);
};

/** A transparent canvas in main memory. `finish` gives what was drawn, or its top left `part`. */
export const startSheet = (easel: Easel, size: Size) => {
  'worklet';
  const surface = easel.skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error('There is not enough memory to draw the picture.');
  easel.keep(surface);
  return {
    canvas: surface.getCanvas(),
    finish: (part?: Size) => easel.keep(surface.makeImageSnapshot(boxOf(part ?? size))),
  };
};

export const paintOf = (easel: Easel, color: string, opacity = 1) => {
  'worklet';
  const paint = easel.keep(easel.skia.Paint());
  paint.setColor(easel.skia.Color(color));
  paint.setAlphaf(opacity);
  return paint;
};

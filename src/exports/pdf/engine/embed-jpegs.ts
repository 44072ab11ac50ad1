import type { PDFRef } from '@cantoo/pdf-lib';
import { readJpegFrame } from '@/helpers/jpeg-frame.helper';
import type { FileService } from '@/interfaces';
import type { ObjectWriter } from './object-writer';

const COLOR_SPACES: Record<number, string> = { 1: 'DeviceGray', 3: 'DeviceRGB' };
/** Appends must take turns, but this many files are looked over at once. */
const BATCH = 32;

const describe = async (files: FileService, path: string) => {
  const [frame, bytes] = await Promise.all([readJpegFrame(files, path), files.size(path)]);
  const colorSpace = frame && COLOR_SPACES[frame.channels];
  if (!frame || !colorSpace) {
    throw new Error(`The picture ${path.split('/').pop()} is not a JPEG that a PDF can show.`);
  }
  return {
    Type: 'XObject',
    Subtype: 'Image',
    Width: frame.width,
    Height: frame.height,
    ColorSpace: colorSpace,
    BitsPerComponent: 8,
    Filter: 'DCTDecode',
    Length: bytes,
  };
};

/** Copies each file in, under the object number that was kept for its path. */
export const embedJpegs = async (
  writer: ObjectWriter,
  files: FileService,
  reserved: Map<string, PDFRef>,
  afterEach: (done: number) => void
) => {
  const waiting = [...reserved];
  let done = 0;
  while (waiting.length) {
    const batch = waiting
      .splice(0, BATCH)
      .map(async ([path, ref]) => ({ path, ref, entries: await describe(files, path) }));
    for (const { path, ref, entries } of await Promise.all(batch)) {
      await writer.addFile(ref, writer.context.obj(entries), { path, bytes: entries.Length });
      afterEach(++done);
    }
  }
};

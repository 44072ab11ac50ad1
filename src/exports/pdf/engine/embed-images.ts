import type { PDFRef } from '@cantoo/pdf-lib';
import { readJpegHeader } from '@/helpers/jpeg-header.helper';
import type { FileService, Size } from '@/interfaces';
import type { Mask } from './device-text';
import type { ObjectWriter } from './object-writer';

const COLOR_SPACES: Record<number, string> = { 1: 'DeviceGray', 3: 'DeviceRGB' };
/** JPEG headers read concurrently. The appends themselves are sequential. */
const BATCH_SIZE = 32;

export const createImageEntries = (size: Size, colorSpace: string) => ({
  Type: 'XObject',
  Subtype: 'Image',
  Width: size.width,
  Height: size.height,
  ColorSpace: colorSpace,
  BitsPerComponent: 8,
});

const readJpegEntries = async (files: FileService, path: string) => {
  const [header, bytes] = await Promise.all([readJpegHeader(files, path), files.size(path)]);
  const colorSpace = COLOR_SPACES[header.channelCount];
  if (!colorSpace) {
    throw new Error(`${path} has channelCount ${header.channelCount}; expected 1 or 3`);
  }
  return { ...createImageEntries(header, colorSpace), Filter: 'DCTDecode', Length: bytes };
};

/** Appends each JPEG file as the object that `refsByPath` reserved for it. */
export const embedJpegs = async (
  writer: ObjectWriter,
  files: FileService,
  refsByPath: Map<string, PDFRef>,
  onEmbedded: (embeddedCount: number) => void
) => {
  const queue = [...refsByPath];
  let embeddedCount = 0;
  while (queue.length) {
    const batch = queue
      .splice(0, BATCH_SIZE)
      .map(async ([path, ref]) => ({ path, ref, entries: await readJpegEntries(files, path) }));
    for (const { path, ref, entries } of await Promise.all(batch)) {
      await writer.addFile(ref, writer.context.obj(entries), { path, bytes: entries.Length });
      onEmbedded(++embeddedCount);
    }
  }
};

export const embedMask = async (
  writer: ObjectWriter,
  files: FileService,
  { path, pixelSize }: Mask,
  ref: PDFRef
) => {
  const bytes = await files.size(path);
  const entries = { ...createImageEntries(pixelSize, 'DeviceGray'), Filter: 'RunLengthDecode' };
  await writer.addFile(ref, writer.context.obj({ ...entries, Length: bytes }), { path, bytes });
};

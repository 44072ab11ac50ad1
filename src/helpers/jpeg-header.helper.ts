import type { FileService, Size } from '@/interfaces';

const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const FILL_BYTES = 0xffff;
const APP1 = 0xffe1;
/** Baseline, extended and progressive: the encodings that phones and PDF readers decode. */
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
/** ASCII "Exif" and "II". */
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN_SIGNATURE = 0x4949;
const ORIENTATION_TAG = 0x0112;
const IFD_ENTRY_BYTES = 12;
/** Covers the whole header of a JPEG that Skia wrote. */
const READ_AHEAD_BYTES = 1024;

interface OrientationTag {
  value: number;
  /** The file offset of the byte that holds `value`. */
  valueOffset: number;
}

/** `width` and `height` are as stored, before the EXIF orientation is applied. */
interface JpegHeader extends Size {
  channelCount: number;
  /** The file offset of the first scan. */
  scanOffset: number;
  orientation: OrientationTag | null;
}

export class InvalidJpegError extends Error {
  readonly reason: 'malformed' | 'truncated';

  constructor(path: string, reason: InvalidJpegError['reason']) {
    super(`${path} is not a JPEG: its header is ${reason}`);
    this.reason = reason;
  }
}

type ReadView = (offset: number, length: number) => Promise<DataView>;

const createBufferedReader = (files: FileService, path: string): ReadView => {
  let bufferOffset = 0;
  let buffer: Uint8Array = new Uint8Array();
  return async (offset, length) => {
    if (offset < bufferOffset || offset + length > bufferOffset + buffer.length) {
      bufferOffset = offset;
      buffer = await files.readBytes(path, offset, Math.max(length, READ_AHEAD_BYTES));
      if (buffer.length < length) throw new InvalidJpegError(path, 'truncated');
    }
    return new DataView(buffer.buffer, buffer.byteOffset + offset - bufferOffset, length);
  };
};

/** Searches IFD0 of the APP1 payload between the offsets. Returns null for non-EXIF or corrupt data. */
const findOrientationTag = async (
  readView: ReadView,
  startOffset: number,
  endOffset: number
): Promise<OrientationTag | null> => {
  const tiffOffset = startOffset + 6;
  if (tiffOffset + 8 > endOffset) return null;
  if ((await readView(startOffset, 4)).getUint32(0) !== EXIF_SIGNATURE) return null;

  const tiffHeader = await readView(tiffOffset, 8);
  const isLittleEndian = tiffHeader.getUint16(0) === LITTLE_ENDIAN_SIGNATURE;
  const ifdOffset = tiffOffset + tiffHeader.getUint32(4, isLittleEndian);
  if (ifdOffset + 2 > endOffset) return null;

  const entryCount = (await readView(ifdOffset, 2)).getUint16(0, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = ifdOffset + 2 + index * IFD_ENTRY_BYTES;
    if (entryOffset + IFD_ENTRY_BYTES > endOffset) return null;
    const entry = await readView(entryOffset, IFD_ENTRY_BYTES);
    if (entry.getUint16(0, isLittleEndian) === ORIENTATION_TAG) {
      return {
        value: entry.getUint16(8, isLittleEndian),
        valueOffset: entryOffset + (isLittleEndian ? 8 : 9),
      };
    }
  }
  return null;
};

/** Reads the segment headers of `path` up to the first scan, skipping every other payload. */
export const readJpegHeader = async (files: FileService, path: string): Promise<JpegHeader> => {
  const readView = createBufferedReader(files, path);
  if ((await readView(0, 2)).getUint16(0) !== START_OF_IMAGE) {
    throw new InvalidJpegError(path, 'malformed');
  }

  let frame = { width: 0, height: 0, channelCount: 0 };
  let orientation: OrientationTag | null = null;
  let offset = 2;
  for (;;) {
    const segment = await readView(offset, 4);
    const marker = segment.getUint16(0);
    if (marker === START_OF_SCAN) break;
    if (segment.getUint8(0) !== 0xff) throw new InvalidJpegError(path, 'malformed');
    const nextOffset = marker === FILL_BYTES ? offset + 1 : offset + 2 + segment.getUint16(2);
    if (marker === APP1) orientation ??= await findOrientationTag(readView, offset + 4, nextOffset);
    if (START_OF_FRAME_MARKERS.includes(marker)) {
      const view = await readView(offset + 5, 5);
      frame = {
        height: view.getUint16(0),
        width: view.getUint16(2),
        channelCount: view.getUint8(4),
      };
    }
    offset = nextOffset;
  }
  if (!frame.width || !frame.height) throw new InvalidJpegError(path, 'malformed');
  return { ...frame, scanOffset: offset, orientation };
};

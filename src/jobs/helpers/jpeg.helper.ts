import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/helpers/errors.helper';
import type { FileService, Size } from '@/interfaces';

const START = 0xffd8;
const END = 0xffd9;
const SCAN = 0xffda;
const FILL = 0xffff;
const APP1 = 0xffe1;
/** Baseline, extended and progressive: the kinds that phones and PDF readers can show. */
const FRAMES = [0xffc0, 0xffc1, 0xffc2];
/** The letters "Exif", and the "II" of a little-endian one. */
const EXIF = 0x45786966;
const LITTLE_ENDIAN = 0x4949;
const ORIENTATION_TAG = 0x0112;
const SIDEWAYS = [5, 6, 7, 8];

const WINDOW = 4096;
/** How far back to look for the end marker, since makers add a trailer after it. */
const TAILS = [WINDOW, 64 * 1024, 1024 * 1024];

const NOT_A_JPEG = 'The camera’s file is not a JPEG photo. Take it again.';
const CUT_SHORT = 'The camera’s file is incomplete. Take the photo again.';

type Read = (position: number, length: number) => Promise<DataView>;

/** Reads a little ahead, because most headers lie close together. */
const readerOf = (files: FileService, path: string): Read => {
  let start = 0;
  let held: Uint8Array = new Uint8Array();
  return async (position, length) => {
    if (position < start || position + length > start + held.length) {
      start = position;
      held = await files.readBytes(path, position, Math.max(length, WINDOW));
      if (held.length < length) throw new Refusal(CUT_SHORT);
    }
    return new DataView(held.buffer, held.byteOffset + position - start, length);
  };
};

/** Does this EXIF segment turn the picture by a quarter? A damaged one turns nothing. */
const turnsSideways = async (read: Read, from: number, to: number): Promise<boolean> => {
  const tiff = from + 6;
  if (tiff + 8 > to || (await read(from, 4)).getUint32(0) !== EXIF) return false;
  const header = await read(tiff, 8);
  const little = header.getUint16(0) === LITTLE_ENDIAN;
  const first = tiff + header.getUint32(4, little) + 2;
  if (first > to) return false;
  const last = Math.min(to, first + 12 * (await read(first - 2, 2)).getUint16(0, little));
  for (let at = first; at + 12 <= last; at += 12) {
    const entry = await read(at, 12);
    if (entry.getUint16(0, little) === ORIENTATION_TAG) {
      return SIDEWAYS.includes(entry.getUint16(8, little));
    }
  }
  return false;
};

/** Steps from segment to segment, and so over the EXIF thumbnail, up to the picture's data. */
const readHead = async (read: Read) => {
  if ((await read(0, 2)).getUint16(0) !== START) throw new Refusal(NOT_A_JPEG);
  let [width, height, sideways, at] = [0, 0, false, 2];
  for (;;) {
    const segment = await read(at, 4);
    const marker = segment.getUint16(0);
    if (marker === SCAN) break;
    if (segment.getUint8(0) !== 0xff) throw new Refusal(NOT_A_JPEG);
    const next = marker === FILL ? at + 1 : at + 2 + segment.getUint16(2);
    if (marker === APP1) sideways ||= await turnsSideways(read, at + 4, next);
    if (FRAMES.includes(marker)) {
      const frame = await read(at + 5, 4);
      [height, width] = [frame.getUint16(0), frame.getUint16(2)];
    }
    at = next;
  }
  if (!width || !height) throw new Refusal(NOT_A_JPEG);
  return { dataAt: at, size: sideways ? { width: height, height: width } : { width, height } };
};

/** Picture data never holds the end marker's two bytes, so a file cut off within it has none. */
const hasEnd = async (read: Read, dataAt: number, bytes: number): Promise<boolean> => {
  for (const length of TAILS) {
    const from = Math.max(dataAt, bytes - length);
    const tail = await read(from, bytes - from);
    for (let at = tail.byteLength - 2; at >= 0; at--) if (tail.getUint16(at) === END) return true;
  }
  return false;
};

/** The upright size of a whole JPEG, judged by its head and tail. Refuses any other file. */
export const inspectJpeg = async (
  files: FileService,
  path: string
): Promise<Size & { bytes: number }> => {
  const bytes = await files.size(path);
  if (bytes === 0) throw new Refusal('The camera’s file is empty. Take the photo again.');
  const read = readerOf(files, path);
  const { size, dataAt } = await readHead(read);
  if (size.width * size.height > LIMITS.photoMegapixels * 1e6) {
    throw new Refusal(`This photo is over the limit of ${LIMITS.photoMegapixels} megapixels.`);
  }
  if (!(await hasEnd(read, dataAt, bytes))) throw new Refusal(CUT_SHORT);
  return { ...size, bytes };
};

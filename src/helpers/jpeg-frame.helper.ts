import type { FileService, Size } from '@/interfaces';

/** Holds all that Skia writes before the frame header, so its files take one read. */
const WINDOW = 1024;
const FRAME_HEADER_LENGTH = 10;

/** C0 to CF, but for the three markers in that range that mean something else. */
const startsFrame = (marker: number) => marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);

/**
 * A JPEG's size as stored, before any EXIF turn, or null when the file is no JPEG. It hops from one
 * segment's head to the next, and never reads the picture.
 */
export const readJpegFrame = async (
  files: FileService,
  path: string
): Promise<(Size & { channels: number }) | null> => {
  let start = 0;
  let bytes = await files.readBytes(path, start, WINDOW);
  const byte = (position: number) => bytes[position - start] ?? 0;
  const word = (position: number) => byte(position) * 256 + byte(position + 1);
  const isRead = (position: number) => position + FRAME_HEADER_LENGTH <= start + bytes.length;
  if (word(0) !== 0xffd8) return null;

  for (let at = 2; ;) {
    if (!isRead(at)) bytes = await files.readBytes(path, (start = at), WINDOW);
    if (!isRead(at) || byte(at) !== 0xff) return null;
    const marker = byte(at + 1);
    if (startsFrame(marker)) {
      return { height: word(at + 5), width: word(at + 7), channels: byte(at + 9) };
    }
    // Any number of FF bytes may pad the space before a marker.
    at += marker === 0xff ? 1 : 2 + word(at + 2);
  }
};

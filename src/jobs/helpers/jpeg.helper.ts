import { LIMITS } from '@/constants/limits';
import { getUprightSize } from '@/graphics';
import { Refusal } from '@/helpers/errors.helper';
import { InvalidJpegError, readJpegHeader } from '@/helpers/jpeg-header.helper';
import type { FileService, Size } from '@/interfaces';

/** How far back to search for the end marker, since manufacturers append a trailer after it. */
const TAIL_BYTE_COUNTS = [4096, 64 * 1024, 1024 * 1024];

const MESSAGES = {
  malformed: 'The camera’s file is not a JPEG photo. Take it again.',
  truncated: 'The camera’s file is incomplete. Take the photo again.',
};

/** Scan data never contains FF D9, so a file truncated inside a scan has no end marker. */
const hasEndMarker = async (
  files: FileService,
  path: string,
  scanOffset: number,
  bytes: number
) => {
  for (const byteCount of TAIL_BYTE_COUNTS) {
    const tail = await files.readBytes(path, Math.max(scanOffset, bytes - byteCount), byteCount);
    if (tail.some((byte, index) => byte === 0xff && tail[index + 1] === 0xd9)) return true;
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
  const header = await readJpegHeader(files, path).catch((error: unknown) => {
    throw error instanceof InvalidJpegError ? new Refusal(MESSAGES[error.reason]) : error;
  });
  if (header.width * header.height > LIMITS.photoMegapixels * 1e6) {
    throw new Refusal(`This photo is over the limit of ${LIMITS.photoMegapixels} megapixels.`);
  }
  if (!(await hasEndMarker(files, path, header.scanOffset, bytes))) {
    throw new Refusal(MESSAGES.truncated);
  }
  return { ...getUprightSize(header, header.orientation?.value), bytes };
};

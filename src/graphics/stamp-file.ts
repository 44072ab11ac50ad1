import { readJpegHeader } from '@/helpers/jpeg-header.helper';
import type { Services } from '@/interfaces';
import { ORIENTATION_TRANSFORMS } from './orientation';

interface StampOptions {
  originalPath: string;
  handoverPath: string;
  thumbnailPath: string;
  bandText: string;
  thumbnailEdge: number;
}

/**
 * Writes the handover copy and the thumbnail of `originalPath`.
 *
 * Skia applies an EXIF orientation while decoding: a second full-size bitmap and a full-size
 * rotation. So a rotated original is decoded from a temporary copy whose tag is reset to 1, and the
 * drawing rotates it while downscaling.
 */
export const stampFile = async (
  { files, graphics }: Pick<Services, 'files' | 'graphics'>,
  { originalPath, handoverPath, thumbnailPath, ...input }: StampOptions
) => {
  const to: [string, string] = [handoverPath, thumbnailPath];
  const { orientation } = await readJpegHeader(files, originalPath);
  if (!orientation || !ORIENTATION_TRANSFORMS[orientation.value]) {
    return graphics.draw('stamp', { from: [originalPath], to, input });
  }

  const copyPath = `${handoverPath}.source`;
  await files.copy(originalPath, copyPath);
  try {
    await files.overwriteBytes(copyPath, orientation.valueOffset, Uint8Array.of(1));
    return await graphics.draw('stamp', {
      from: [copyPath],
      to,
      input: { ...input, orientation: orientation.value },
    });
  } finally {
    await files.remove(copyPath);
  }
};

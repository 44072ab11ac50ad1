import piexif from 'piexifjs';
import sharp from 'sharp';

interface Mark {
  /** Fractions of the upright picture. */
  x: number;
  y: number;
  color: string;
  /** A fraction of the short edge. */
  radius?: number;
}

export interface JpegOptions {
  /** Of the upright picture. */
  width?: number;
  height?: number;
  /** EXIF's, 1 to 8. */
  orientation?: number;
  marks?: Mark[];
  /** Detail that compresses like a photo's: about 4 MB at 12 MP, 300 kB at 1600 px and JPEG 80. */
  noisy?: boolean;
  /** Bytes after the end marker. `true` gives a trailer like a Samsung phone's. */
  trailer?: boolean | Uint8Array;
}

/** What makes the stored pixels from the upright ones: mirror first, then turn clockwise. */
const STORED_AS = [
  { mirror: false, turn: 0 },
  { mirror: true, turn: 0 },
  { mirror: false, turn: 180 },
  { mirror: true, turn: 180 },
  { mirror: true, turn: 270 },
  { mirror: false, turn: 270 },
  { mirror: true, turn: 90 },
  { mirror: false, turn: 90 },
];

const GRAY = 128;
const MAKER_TRAILER = Buffer.from('\0\0\x01\x0aImage_UTC_Data1815588000000SEFH\x18\0\0\0SEFT');

/** Repeatable grain around mid gray, `spread` levels wide. */
const grain = (width: number, height: number, spread: number, onto?: Buffer) => {
  const pixels = onto ?? Buffer.alloc(width * height * 3, GRAY);
  // Inside Jest, looking up a global 36 million times takes seconds.
  const { imul } = Math;
  for (let at = 0, seed = spread; at < pixels.length; at++) {
    seed = (imul(seed, 1664525) + 1013904223) | 0;
    pixels[at] = (pixels[at] ?? GRAY) + (((seed >> 16) * spread) >> 16);
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
};

/** Blotches that survive a downscale, under sensor grain that does not. */
const detail = async (width: number, height: number) => {
  const blotches = grain(Math.ceil(width / 14), Math.ceil(height / 14), 80);
  const enlarged = await blotches.resize(width, height, { fit: 'fill' }).raw().toBuffer();
  return grain(width, height, 26, enlarged);
};

const discs = (width: number, height: number, marks: Mark[]) => {
  const circles = marks.map(
    ({ x, y, color, radius = 0.03 }) =>
      `<circle cx="${x * width}" cy="${y * height}" r="${radius * Math.min(width, height)}" fill="${color}"/>`
  );
  return Buffer.from(`<svg width="${width}" height="${height}">${circles.join('')}</svg>`);
};

const exifFor = (orientation: number) =>
  piexif.dump({
    '0th': {
      [piexif.ImageIFD.Make]: 'Asfound',
      [piexif.ImageIFD.Model]: 'Test camera',
      [piexif.ImageIFD.Orientation]: orientation,
    },
    Exif: { [piexif.ExifIFD.DateTimeOriginal]: '2027:07:14 14:00:00' },
    GPS: {
      [piexif.GPSIFD.GPSLatitudeRef]: 'N',
      [piexif.GPSIFD.GPSLatitude]: piexif.GPSHelper.degToDmsRational(35.22709),
      [piexif.GPSIFD.GPSLongitudeRef]: 'W',
      [piexif.GPSIFD.GPSLongitude]: piexif.GPSHelper.degToDmsRational(80.84313),
    },
  });

/** A gray picture with colored discs, stored the way a camera in that orientation stores it. */
export const makeJpeg = async ({
  width = 400,
  height = 300,
  orientation = 1,
  marks = [],
  noisy = false,
  trailer = false,
}: JpegOptions = {}): Promise<Buffer> => {
  const stored = STORED_AS[orientation - 1];
  if (!stored) throw new RangeError(`EXIF has no orientation ${orientation}.`);

  const background = { r: GRAY, g: GRAY, b: GRAY };
  const ground = noisy
    ? await detail(width, height)
    : sharp({ create: { width, height, channels: 3, background } });
  if (marks.length) ground.composite([{ input: discs(width, height, marks) }]);
  // sharp turns before it composites, so the turn needs a pass of its own.
  const { data, info } = await ground.raw().toBuffer({ resolveWithObject: true });
  const jpeg = await sharp(data, { raw: { width, height, channels: info.channels } })
    .flop(stored.mirror)
    .rotate(stored.turn)
    .jpeg({ quality: 92, optimiseCoding: false })
    .toBuffer();

  const whole = Buffer.from(piexif.insert(exifFor(orientation), jpeg.toString('binary')), 'binary');
  return trailer ? Buffer.concat([whole, trailer === true ? MAKER_TRAILER : trailer]) : whole;
};

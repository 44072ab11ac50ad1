import { format } from 'date-fns/format';
import piexif from 'piexifjs';
import { controls } from '../controls';
import { paintView, type View } from './paint';
import { loadPicture } from './pictures';

const { ImageIFD, ExifIFD, GPSIFD, GPSHelper } = piexif;

const toBlob = (binary: string, type: string) => {
  // Uint8Array.from would take a second over a 12 MP photo.
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < bytes.length; at++) bytes[at] = binary.charCodeAt(at);
  return new Blob([bytes], { type });
};

export const blobOfBase64 = (base64: string): Blob => toBlob(atob(base64), '');

const exifNow = (heading: number | null) => {
  const { fix, location } = controls.getState();
  const place = location === 'granted' ? fix : null;
  return piexif.dump({
    '0th': {
      [ImageIFD.Make]: 'Asfound',
      [ImageIFD.Model]: 'Development camera',
      [ImageIFD.Orientation]: 1,
    },
    Exif: { [ExifIFD.DateTimeOriginal]: format(Date.now(), 'yyyy:MM:dd HH:mm:ss') },
    GPS: {
      ...(place && {
        [GPSIFD.GPSLatitudeRef]: place.lat < 0 ? 'S' : 'N',
        [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(Math.abs(place.lat)),
        [GPSIFD.GPSLongitudeRef]: place.lon < 0 ? 'W' : 'E',
        [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(Math.abs(place.lon)),
      }),
      ...(heading !== null && {
        [GPSIFD.GPSImgDirectionRef]: 'M',
        [GPSIFD.GPSImgDirection]: [Math.round(heading * 100), 100],
      }),
    },
  });
};

/** The view as a JPEG, with the time, the fix and the heading in its EXIF. */
export const shootScene = async (view: View): Promise<Blob> => {
  const exif = exifNow(view.heading ?? null);
  const canvas = document.createElement('canvas');
  paintView(canvas, await loadPicture(view), view);
  // toBlob waits for the page to fall idle, which can take seconds.
  const [, base64 = ''] = canvas.toDataURL('image/jpeg', 0.9).split(',');
  return toBlob(piexif.insert(exif, atob(base64)), 'image/jpeg');
};

import { countOf, dotted } from '@/helpers/text.helper';
import type { Job, Photo, Pin } from '@/storage';

export const resolvedStops = (job: Pick<Job, 'stops'>): number =>
  job.stops.filter(stop => stop.state !== 'missing').length;

/** `3 of 6 stops` */
export const formatProgress = (resolved: number, stops: number): string =>
  `${resolved} of ${stops} stops`;

export const walkProgress = (job: Job): string =>
  formatProgress(resolvedStops(job), job.stops.length);

const pinsOn = (job: Job, photos: Photo[]): Pin[] => {
  const ids = new Set(photos.map(photo => photo.id));
  return job.pins.filter(pin => ids.has(pin.photoId));
};

/** `2 photos · 3 pins`, without whichever there is none of. */
export const tallyOf = (job: Job, photos: Photo[]): string => {
  const pins = pinsOn(job, photos).length;
  return dotted(
    photos.length > 0 && countOf(photos.length, 'photo'),
    pins > 0 && countOf(pins, 'pin')
  );
};

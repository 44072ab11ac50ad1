import type { Job, Photo, Pin, Stop } from '@/storage';

export type NumberedPin = Pin & { number: number };

/** A stop's before photos: its overview, then its close-ups. */
export const photosOfStop = (job: Pick<Job, 'photos'>, stopId: string): Photo[] =>
  job.photos.filter(photo => photo.phase === 'before' && photo.stopId === stopId);

/** Every before photo, in walking order. */
export const beforePhotos = (job: Job): Photo[] =>
  job.stops.flatMap(stop => photosOfStop(job, stop.id));

export const afterPhotoOf = (job: Job, beforeId: string): Photo | undefined =>
  job.photos.find(photo => photo.pairOfId === beforeId);

export const noticePhotoOf = (job: Job): Photo | undefined =>
  job.photos.find(photo => photo.phase === 'notice');

export const firstMissingStop = (job: Pick<Job, 'stops'>): Stop | undefined =>
  job.stops.find(stop => stop.state === 'missing');

/** Pins numbered through the job in walking order: the one numbering of screens and exports. */
export const numberedPins = (job: Job): NumberedPin[] => {
  const places = new Map(beforePhotos(job).map((photo, place) => [photo.id, place]));
  const placeOf = (pin: Pin) => places.get(pin.photoId) ?? places.size;
  return job.pins
    .map((pin, placed) => ({ pin, placed }))
    .sort((a, b) => placeOf(a.pin) - placeOf(b.pin) || a.placed - b.placed)
    .map(({ pin }, index) => ({ ...pin, number: index + 1 }));
};

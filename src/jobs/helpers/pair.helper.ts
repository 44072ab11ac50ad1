import type { Job, Photo } from '@/storage';
import { subjectOf } from './band.helper';
import { afterPhotoOf, beforePhotos, photosOfStop } from './job.helper';

export interface Pair {
  before: Photo;
  after: Photo;
}

/** Each before photo that has its after shot, in walking order. */
export const pairsOf = (job: Job): Pair[] =>
  beforePhotos(job).flatMap(before => {
    const after = afterPhotoOf(job, before.id);
    return after ? [{ before, after }] : [];
  });

/** The before photos that lack an after shot; with `pastId`, only those further along the walk. */
export const unpairedPhotos = (job: Job, pastId?: string): Photo[] => {
  const photos = beforePhotos(job);
  return photos
    .slice(photos.findIndex(({ id }) => id === pastId) + 1)
    .filter(({ id }) => !afterPhotoOf(job, id));
};

/** `Front` for a stop's overview, then `Front close-up 1`. */
export const viewName = (job: Job, before: Photo): string => {
  const place = photosOfStop(job, before.stopId ?? '').indexOf(before);
  return place > 0 ? `${subjectOf(job, before)} close-up ${place}` : subjectOf(job, before);
};

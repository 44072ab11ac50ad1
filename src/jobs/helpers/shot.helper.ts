import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/helpers/errors.helper';
import type { Job, Photo } from '@/storage';
import { subjectOf } from './band.helper';
import { refuseIfLocked } from './job-rules.helper';
import { afterPhotoOf, beforePhotos, noticePhotoOf } from './job.helper';

/** What the next photo is of. */
export type Shot =
  | { phase: 'before'; stopId: string; retakeOf?: string }
  | { phase: 'after'; beforeId: string }
  | { phase: 'notice' };

export const findPhoto = (job: Job, photoId: string): Photo | undefined =>
  job.photos.find(({ id }) => id === photoId);

export const photoIn = (job: Job, photoId: string): Photo => {
  const photo = findPhoto(job, photoId);
  if (!photo) throw new Refusal('This photo no longer exists.');
  return photo;
};

export const beforePhotoIn = (job: Job, photoId: string): Photo => {
  const photo = photoIn(job, photoId);
  if (photo.phase !== 'before') throw new Refusal('This is not a pre-wash photo.');
  return photo;
};

/** The first word of a photo's file names: `front`, or `door` for the notice. */
export const fileWordOf = (job: Job, photo: Pick<Photo, 'stopId'>): string =>
  job.stops.find(({ id }) => id === photo.stopId)?.kind ?? 'door';

export const hasAfterShot = (job: Job, stopId: string): boolean =>
  job.photos.some(photo => photo.phase === 'after' && photo.stopId === stopId);

/** Where a shot belongs, and the photo that it replaces. Refuses one that the job cannot take. */
export const placeOf = (
  job: Job,
  shot: Shot
): Pick<Photo, 'stopId' | 'pairOfId'> & { replaces?: Photo } => {
  if (shot.phase === 'after') {
    const { id, stopId } = beforePhotoIn(job, shot.beforeId);
    return { stopId, pairOfId: id, replaces: afterPhotoOf(job, id) };
  }
  refuseIfLocked(job);
  if (shot.phase === 'notice') {
    return { stopId: null, pairOfId: null, replaces: noticePhotoOf(job) };
  }

  const { stopId, retakeOf } = shot;
  if (!job.stops.some(({ id }) => id === stopId)) {
    throw new Refusal('This stop is no longer part of the job.');
  }
  if (hasAfterShot(job, stopId)) {
    throw new Refusal(
      `${subjectOf(job, shot)} has an after shot, so a new photo can’t count as “Before”. If it isn’t washed yet, delete its after shots first.`
    );
  }
  const replaces = retakeOf ? beforePhotoIn(job, retakeOf) : undefined;
  if (replaces && replaces.stopId !== stopId) throw new Refusal('That photo is of another stop.');
  if (!replaces && beforePhotos(job).length >= LIMITS.photosPerJob) {
    throw new Refusal(`A job holds ${LIMITS.photosPerJob} pre-wash photos. Delete one first.`);
  }
  return { stopId, pairOfId: null, replaces };
};

/** Its pins and its after shot go with it. */
export const withoutPhoto = (job: Job, photoId: string): Job => ({
  ...job,
  photos: job.photos.filter(({ id, pairOfId }) => id !== photoId && pairOfId !== photoId),
  pins: job.pins.filter(pin => pin.photoId !== photoId),
});

export const withShot = (job: Job, shot: Shot, photo: Photo): Job => {
  const { replaces } = placeOf(job, shot);
  if (!replaces) return { ...job, photos: [...job.photos, photo] };
  const photos = job.photos.map(one => (one === replaces ? photo : one));
  return withoutPhoto({ ...job, photos }, replaces.id);
};

export const withPhotoChanged = (job: Job, photoId: string, change: Partial<Photo>): Job => ({
  ...job,
  photos: job.photos.map(photo => (photo.id === photoId ? { ...photo, ...change } : photo)),
});

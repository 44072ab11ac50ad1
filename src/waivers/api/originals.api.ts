import { Refusal } from '@/helpers/errors.helper';
import { jobFile, photosOfStop, subjectOf } from '@/jobs';
import type { Job, Photo, Workspace } from '@/storage';

/** `Back photo`, or `Back photo 2` when the stop has several. */
const formatPhotoName = (job: Job, photo: Photo): string => {
  if (!photo.stopId) return 'Door notice photo';
  const stopPhotos = photosOfStop(job, photo.stopId);
  const name = `${subjectOf(job, photo)} photo`;
  return stopPhotos.length > 1 ? `${name} ${stopPhotos.indexOf(photo) + 1}` : name;
};

/**
 * Throws a `Refusal` naming each before or notice photo whose original is missing or differs from
 * its recorded size. It does not hash the files, because the customer is waiting.
 */
export const verifyOriginals = async (workspace: Workspace, job: Job): Promise<void> => {
  const { files } = workspace.services;
  const photos = job.photos.filter(photo => photo.phase !== 'after');
  const sizes = await Promise.all(
    photos.map(async photo => {
      const path = jobFile(workspace, job.id, photo.originalPath);
      return (await files.exists(path)) ? files.size(path) : null;
    })
  );
  const names = photos
    .filter((photo, index) => sizes[index] !== photo.bytes)
    .map(photo => formatPhotoName(job, photo));
  if (names.length === 0) return;
  throw new Refusal(
    `Missing or damaged: ${names.join(', ')}. Retake ${names.length > 1 ? 'them' : 'it'} first.`
  );
};

import { newId } from '@/helpers/id.helper';
import type { ViewfinderHandle } from '@/interfaces';
import { readProfile, settingsOf } from '@/profile';
import type { Photo, Workspace } from '@/storage';
import { jobFile } from '../api/job-paths.api';
import { readJob } from '../api/jobs.api';
import { removePhotoFiles, updatePhotos } from '../api/photo-files.api';
import { inspectJpeg } from '../helpers/jpeg.helper';
import { fileWordOf, placeOf, withShot, type Shot } from '../helpers/shot.helper';
import { bearingAt } from '../store/compass.store';
import { fixAt } from '../store/location.store';
import { expectedFixes } from './settle-fixes.action';
import { stampPhoto } from './stamp-photos.action';

interface Input {
  jobId: string;
  shot: Shot;
  zoom: number;
  capture: ViewfinderHandle['capture'];
}

/** Resolves once the original is hashed and on record. A late fix and the stamp follow. */
export const takePhoto = async (
  workspace: Workspace,
  { jobId, shot, zoom, capture }: Input
): Promise<Photo> => {
  const { clock, files } = workspace.services;
  const inJob = (path: string) => jobFile(workspace, jobId, path);

  // Read before anything is awaited: the band tells of the press, not of the save.
  const takenAt = clock.now();
  const bearingDeg = bearingAt(workspace, takenAt);
  const { lengthUnit, dateOrder } = settingsOf(workspace);
  const expectedFix = fixAt(workspace, takenAt);
  let position: Pick<Photo, 'fix' | 'awaitingFix'> = { fix: null, awaitingFix: true };
  void expectedFix.then(fix => (position = { fix, awaitingFix: false }));

  const [job, profile] = await Promise.all([readJob(workspace, jobId), readProfile(workspace)]);
  const { stopId, pairOfId } = placeOf(job, shot);
  const id = newId();
  const name = `${fileWordOf(job, { stopId })}-${shot.phase}-${id.slice(0, 8)}.jpg`;
  const originalPath = `originals/${name}`;
  const original = inJob(originalPath);

  try {
    await files.makeFolder(inJob('originals'));
    await capture(original);
    const measures = await inspectJpeg(files, original);
    const sha256 = await files.sha256(original);
    await files.writeText(`${original}.sha256`, `${sha256}  ${name}\n`);

    const photo: Photo = {
      id,
      stopId,
      phase: shot.phase,
      pairOfId,
      originalPath,
      sha256,
      ...measures,
      takenAt,
      ...position,
      bearingDeg,
      zoom,
      band: { businessName: profile.name, lengthUnit, dateOrder },
      stamp: null,
    };
    if (photo.awaitingFix) expectedFixes(workspace).set(id, expectedFix);
    await updatePhotos(workspace, jobId, latest => withShot(latest, shot, photo));
    // The next launch or export tries a failed stamp again.
    stampPhoto(workspace, jobId, photo).catch(() => undefined);
    return photo;
  } catch (error) {
    expectedFixes(workspace).delete(id);
    await removePhotoFiles(workspace, jobId, { id, originalPath });
    throw error;
  }
};

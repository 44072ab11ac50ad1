import { Refusal } from '@/helpers/errors.helper';
import type { Job, Stop } from '@/storage';
import { beforePhotos, firstMissingStop } from './job.helper';

type Signable = Pick<Job, 'customerName' | 'site' | 'services'>;

const differ = <Whole>(part: (whole: Whole) => unknown, before: Whole, after: Whole) =>
  JSON.stringify(part(before)) !== JSON.stringify(part(after));

/** For an action to refuse before it has made any file. The write refuses in any case. */
export const refuseIfLocked = (job: Job): void => {
  if (job.lockedAt) throw new Refusal('This job is locked. Its record can no longer be changed.');
};

/** Would an open snapshot now be about another customer, site or kind of work? */
export const outdatesSnapshot = (before: Signable, after: Signable): boolean =>
  differ(job => [job.customerName, job.site, [...job.services].sort()], before, after);

/** The sealed facts that can still change while a snapshot is open. */
const selectEvidence = (job: Job) => [
  job.stops,
  [...job.surfaces].sort(),
  job.photos.filter(photo => photo.phase !== 'after').map(photo => photo.id),
  job.pins,
];

/** A locked job takes chemical entries, after shots, and the copies that were still to be made. */
const guardLock = (before: Job, after: Job) => {
  const unstamped = new Set(before.photos.filter(photo => !photo.stamp).map(photo => photo.id));
  const frozen = (job: Job) => ({
    ...job,
    chemicals: null,
    inkImages: before.inkImages.length > 0 ? job.inkImages : null,
    photos: job.photos
      .filter(photo => photo.phase !== 'after')
      .map(photo => (unstamped.has(photo.id) ? { ...photo, stamp: null } : photo)),
  });
  if (differ(frozen, before, after)) refuseIfLocked(before);
};

const deriveStops = (job: Job): Stop[] => {
  const shot = new Set(beforePhotos(job).map(photo => photo.stopId));
  return job.stops.map((stop, order) => {
    if (shot.has(stop.id)) return { ...stop, order, state: 'done', noAccess: null };
    return { ...stop, order, state: stop.noAccess ? 'no_access' : 'missing' };
  });
};

const deriveStatus = (job: Job): Job['status'] => {
  if (job.lockedAt) return job.absence ? 'absent' : 'signed';
  if (firstMissingStop(job)) return 'draft';
  return job.waiver ? 'signing' : 'walked';
};

/** Holds a change to the rules of a job, and fills in what follows from it. */
export const applyJobRules = (before: Job | null, changed: Job): Job => {
  const job = { ...changed, stops: deriveStops(changed) };
  job.status = deriveStatus(job);

  if (before?.lockedAt) {
    guardLock(before, job);
  } else if (job.lockedAt) {
    if (firstMissingStop(job)) throw new Refusal('Every stop needs a photo or a no-access reason.');
  } else if (before?.waiver && job.waiver) {
    if (outdatesSnapshot(before, job)) {
      throw new Refusal('Discard the open waiver before changing the customer, site or services.');
    }
    if (differ(selectEvidence, before, job)) {
      job.waiver = { ...job.waiver, photosSeen: false, signature: null, signatureDrawnAt: null };
    }
  }
  return job;
};

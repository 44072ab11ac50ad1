import { STOP_NAMES } from '@/constants/trade';
import { sha256OfText } from '@/helpers/hash.helper';
import { inkText } from '@/helpers/ink.helper';
import type { Ink } from '@/interfaces';
import { numberedPins, photosOfStop } from '@/jobs';
import { recordSchema, type ConditionRecord, type Job, type Profile, type Waiver } from '@/storage';
import { getPhotoStatement, initialsFor } from './waiver.helper';

export const inkHash = (ink: Ink): string => sha256OfText(inkText(ink));

const buildSignedWaiver = (job: Job, waiver: Waiver) => ({
  ...waiver,
  statements: { ...waiver.statements, photosSeen: getPhotoStatement(job, waiver) },
  signatureSha256: waiver.signature && inkHash(waiver.signature),
  clauses: waiver.clauses.map(clause => {
    const initials = initialsFor(waiver, clause.key);
    return { ...clause, initials: initials && { ...initials, inkSha256: inkHash(initials.ink) } };
  }),
});

/** The facts of a job as it stands. The schema picks the fields and fixes their order. */
export const buildRecord = (job: Job, business: Profile): ConditionRecord => {
  const pins = numberedPins(job);
  const notices = job.photos
    .filter(photo => photo.phase === 'notice')
    .map(photo => ({ ...photo, pins: [] }));
  const noticeId = job.absence?.noticePhotoId;
  return recordSchema.parse({
    ...job,
    format: 1,
    jobId: job.id,
    business: { ...business, signatureSha256: business.signature && inkHash(business.signature) },
    stops: job.stops.map(stop => ({
      ...stop,
      name: STOP_NAMES[stop.kind],
      photos: photosOfStop(job, stop.id).map(photo => ({
        ...photo,
        pins: pins.filter(pin => pin.photoId === photo.id),
      })),
    })),
    waiver: job.waiver?.signedAt ? buildSignedWaiver(job, job.waiver) : null,
    absence: job.absence && {
      ...job.absence,
      noticePhoto: notices.find(({ id }) => id === noticeId),
      unsignedClauses: job.waiver?.clauses ?? [],
    },
    earlierNotices: notices.filter(({ id }) => id !== noticeId),
  });
};

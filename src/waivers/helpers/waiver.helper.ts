import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/helpers/errors.helper';
import { countOf, typedText } from '@/helpers/text.helper';
import { beforePhotos, firstMissingStop, refuseIfLocked } from '@/jobs';
import type { Initials, Job, Profile, Waiver } from '@/storage';

export const CLAUSE_NEEDED = 'Switch on at least one clause.';
export const NOTICE_NEEDED = 'Photograph the notice you left at the door first.';
export const WAITING_FOR_FIX = 'Waiting for GPS, 10 seconds at most';

export const signerSchema = z.object({ signerName: typedText(LIMITS.name) });

export const absenceFormSchema = z.object({
  reason: typedText(LIMITS.reason).min(3, 'Give a reason of at least 3 characters.'),
});

export const absenceDraftSchema = z.object({ reason: typedText(LIMITS.reason) });

/** The customer's part of a waiver, before they have touched it. */
export const UNFILLED = {
  initials: [],
  photosSeen: false,
  signerName: '',
  signerRole: null,
  signature: null,
  signatureDrawnAt: null,
  signedAt: null,
  fix: null,
} satisfies Partial<Waiver>;

export const refuseIfUnwalked = (job: Job): void => {
  if (firstMissingStop(job)) throw new Refusal('Finish the walk-around first.');
};

/** The snapshot that the customer is filling in. */
export const openWaiverOf = (job: Job): Waiver => {
  refuseIfLocked(job);
  if (!job.waiver) throw new Refusal('This waiver is not open. Start signing again.');
  return job.waiver;
};

/** The sentence that the customer confirms, which depends on whether the job has before photos. */
export const getPhotoStatement = (job: Job, { statements }: Waiver): string =>
  beforePhotos(job).length > 0 ? statements.photosSeen : statements.noPhotos;

export const initialsFor = (waiver: Waiver, clauseKey: string): Initials | undefined =>
  waiver.initials.find(initials => initials.clauseKey === clauseKey);

/** What "Use my initials" applies: the topmost drawing, never a stray swipe on a later pad. */
export const adoptedInitials = (waiver: Waiver): Initials | undefined =>
  waiver.clauses
    .map(({ key }) => initialsFor(waiver, key))
    .find(initials => initials?.method === 'drawn');

export const clausesLeft = (waiver: Waiver): Waiver['clauses'] =>
  waiver.clauses.filter(({ key }) => !initialsFor(waiver, key));

/** The next clause without initials after this one, or else the first that was passed over. */
export const clauseAfter = (waiver: Waiver, clauseKey: string): string | undefined => {
  const keys = waiver.clauses.map(({ key }) => key);
  const place = keys.indexOf(clauseKey);
  return [...keys.slice(place + 1), ...keys.slice(0, place)].find(key => !initialsFor(waiver, key));
};

/** `4 of 8 initialed` */
export const tallyInitials = (waiver: Waiver): string =>
  `${waiver.initials.length} of ${waiver.clauses.length} initialed`;

/** From 0 to 1, over everything that signing needs. */
export const signingProgress = (waiver: Waiver): number => {
  const rest = [waiver.photosSeen, waiver.signerName, waiver.signature];
  const done = waiver.initials.length + rest.filter(Boolean).length;
  return done / (waiver.clauses.length + rest.length);
};

/** `Still needed: 4 initials, photo review, name, signature`, or null when it can be signed. */
export const stillNeeded = (waiver: Waiver): string | null => {
  const left = clausesLeft(waiver).length;
  const needed = [
    left > 0 && countOf(left, 'initial'),
    !waiver.photosSeen && 'photo review',
    !waiver.signerName && 'name',
    !waiver.signature && 'signature',
  ].filter(Boolean);
  return needed.length > 0 ? `Still needed: ${needed.join(', ')}` : null;
};

/** The steps after the clauses. A clause key cannot contain a colon, so the keys never collide. */
export const STEP_KEYS = { photos: 'step:photos', name: 'step:name', signature: 'step:signature' };

/** A clause key or a `STEP_KEYS` value: the first unfinished step, or else the last step. */
export const findCurrentStep = (waiver: Waiver): string => {
  const [clause] = clausesLeft(waiver);
  if (clause) return clause.key;
  if (!waiver.photosSeen) return STEP_KEYS.photos;
  return waiver.signerName ? STEP_KEYS.signature : STEP_KEYS.name;
};

/** The business as a locked job keeps it. Undefined until the lock. */
export const sealedBusinessOf = (job: Job): Profile | undefined =>
  job.lockedAt ? (job.absence ?? job.waiver)?.business : undefined;

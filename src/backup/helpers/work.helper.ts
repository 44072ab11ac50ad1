import { sha256OfText } from '@/helpers/hash.helper';
import { countOf } from '@/helpers/text.helper';
import type { Job } from '@/storage';
import type { JobOutline } from './manifest.helper';

interface Kind {
  pieces: (job: Job) => unknown[];
  name: (count: number) => string;
}

export const SIGNATURE = 'the customer’s signature';

const OPEN_WAIVER: Kind = {
  pieces: ({ waiver }) => (waiver ? [waiver.id, ...waiver.initials, waiver.signature] : []),
  name: () => 'the unfinished signing',
};

/** What a person did, gravest first. Stamps and ink images are left out: the app makes them again. */
const KINDS: Kind[] = [
  { pieces: job => [!job.absence && job.seal?.sha256], name: () => SIGNATURE },
  { pieces: job => [job.absence && job.seal?.sha256], name: () => 'the record of absence' },
  { pieces: job => job.photos.map(photo => photo.id), name: count => countOf(count, 'photo') },
  { pieces: job => job.pins, name: count => countOf(count, 'new or edited pin') },
  {
    pieces: job => job.stops.map(({ id, noAccess }) => noAccess && [id, noAccess]),
    name: count => countOf(count, 'no-access reason'),
  },
  OPEN_WAIVER,
  {
    pieces: job => job.chemicals,
    name: count => countOf(count, 'chemical entry', 'chemical entries'),
  },
  {
    pieces: job => [[job.customerName, job.site, job.services, job.surfaces]],
    name: () => 'edits to its details',
  },
];

const fingerprints = (kind: Kind, job: Job) =>
  kind
    .pieces(job)
    .filter(Boolean)
    .map(piece => sha256OfText(JSON.stringify(piece)).slice(0, 12));

export const outlineOf = (job: Job): JobOutline => ({
  id: job.id,
  locked: job.lockedAt !== null,
  photos: job.photos.length,
  work: KINDS.flatMap(kind => fingerprints(kind, job)),
});

/** Names the work that a job has and its backup lacks: "the customer’s signature", "2 photos". */
export const workMissingFrom = (backedUp: JobOutline | undefined, job: Job): string[] => {
  const kept = new Set(backedUp?.work);
  return KINDS.filter(kind => kind !== OPEN_WAIVER || !job.lockedAt).flatMap(kind => {
    const count = fingerprints(kind, job).filter(print => !kept.has(print)).length;
    return count > 0 ? kind.name(count) : [];
  });
};

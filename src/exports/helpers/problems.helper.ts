import type { FileStatus } from '@/storage';
import type { CheckedInk } from '@/waivers';
import type { CheckedEvidence } from '../interfaces/export-source.interface';
import { listClockProblems } from './clock.helper';

const FAULTS = { altered: 'has been altered', missing: 'is missing' };
const JOB_DIFFERS_FROM_SEAL =
  'The job on the phone differs from its sealed record. Exports follow the sealed record.';

const problemOf = (thing: string, status: FileStatus = 'ok'): string[] =>
  status === 'ok' ? [] : [`${thing} ${FAULTS[status]}.`];

/** For the seal and the ink, which are texts in the job and not files. */
export const statusOfText = (
  checked: Pick<CheckedInk, 'intact'> | null | undefined
): FileStatus => {
  if (!checked) return 'missing';
  return checked.intact ? 'ok' : 'altered';
};

/** The gravest come first. */
export const problemsOf = (evidence: Omit<CheckedEvidence, 'problems'>): string[] => {
  const { record, seal, ink, logo, inkImages } = evidence;
  const photos = [...evidence.photos.values()];
  return [
    record.lockedAt ? problemOf('The sealed record', statusOfText(seal)) : [],
    evidence.jobDiffersFromSeal ? [JOB_DIFFERS_FROM_SEAL] : [],
    ...photos.map(photo => problemOf(`${photo.title}: the original`, photo.originalStatus)),
    record.waiver ? problemOf('The customer’s signature', statusOfText(ink.customer)) : [],
    ...(record.waiver?.clauses ?? []).map(({ key, title }) =>
      problemOf(`The drawing of the initials for “${title}”`, statusOfText(ink.initials[key]))
    ),
    record.business.signatureSha256
      ? problemOf('The contractor’s signature', statusOfText(ink.contractor))
      : [],
    listClockProblems(record),
    ...photos.map(({ title, stamp, copyStatus }) =>
      stamp ? problemOf(`${title}: the stamped copy`, copyStatus) : []
    ),
    ...inkImages.map(({ path, status }) => problemOf(`The picture ${path}`, status)),
    problemOf('The logo', logo?.status),
  ].flat();
};

/** The title of each photo, signing or absence whose fix the device reported as mocked. */
export const listMockedFixTitles = ({ photos, record }: CheckedEvidence): string[] =>
  [
    ...photos.values(),
    { title: 'The signing', fix: record.waiver?.fix },
    { title: 'The absence', fix: record.absence?.fix },
  ]
    .filter(({ fix }) => fix?.mocked)
    .map(({ title }) => title);

const MAX_SUMMARY_LINES = 5;

/** One problem per line, truncated to `MAX_SUMMARY_LINES`. manifest.json has the full list. */
export const summarizeProblems = (problems: string[]): string => {
  const lines = problems.length > 1 ? problems.map(problem => `• ${problem}`) : problems;
  if (lines.length <= MAX_SUMMARY_LINES) return lines.join('\n');
  const firstLines = lines.slice(0, MAX_SUMMARY_LINES - 1);
  return [...firstLines, `And ${lines.length - firstLines.length} more.`].join('\n');
};

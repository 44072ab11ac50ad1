import { countOf } from '@/helpers/text.helper';
import type { Fix } from '@/storage';
import { listMockedFixTitles } from '../../helpers/problems.helper';
import type { ExportPhoto, ExportSource } from '../../interfaces/export-source.interface';
import { addLeadingMargin, createLines } from '../layout/blocks';
import { createBanner, createSection } from '../layout/components';
import type { Block, LayoutContext, Section } from '../layout/layout.interface';
import { COLORS, TEXT } from '../layout/theme';

/** With more problems than this, the full list gets a section of its own. */
const MAX_BANNER_PROBLEMS = 5;

const ORIGINAL_WARNINGS = {
  ok: '',
  altered: 'Original altered: it does not match its recorded hash.',
  missing: 'Original missing: the file is gone.',
};

/** Empty unless `fix` is mocked. */
export const getFixWarning = (fix: Fix | null): string =>
  fix?.mocked ? 'Simulated location: an app supplied it, not the GPS receiver.' : '';

const getCopyWarning = ({ stamp, copy, copyStatus }: ExportPhoto) => {
  if (!stamp) return 'No stamped copy could be made.';
  if (copyStatus === 'ok') return '';
  return `Stamped copy ${copyStatus}${copy ? ': this one was made again from the original' : ''}.`;
};

export const listPhotoWarnings = (photo: ExportPhoto): string[] =>
  [getFixWarning(photo.fix), ORIGINAL_WARNINGS[photo.originalStatus], getCopyWarning(photo)].filter(
    Boolean
  );

const describeUnsigned = ({ record }: ExportSource) => {
  if (record.waiver) return null;
  return {
    color: COLORS.warning,
    title: record.absence ? 'Not signed: customer absent' : 'Not signed',
    message: record.absence
      ? 'The customer did not sign the waiver or confirm these photos. A notice was left at the door.'
      : 'The customer has not signed a waiver for this job. Its record is not sealed and can still change.',
  };
};

const describeProblems = ({ problems }: ExportSource) => {
  if (problems.length === 0) return null;
  const lines = problems.slice(0, MAX_BANNER_PROBLEMS);
  if (problems.length > lines.length)
    lines.push('The full list is under “Failed checks”, at the end.');
  return {
    color: COLORS.danger,
    title: `${countOf(problems.length, 'check')} failed`,
    message: lines.join('\n'),
  };
};

const describeMockedFixes = (source: ExportSource) => {
  const mockedCount = listMockedFixTitles(source).length;
  if (mockedCount === 0) return null;
  return {
    color: COLORS.danger,
    title: countOf(mockedCount, 'simulated location'),
    message:
      'The device reported coordinates in this job as supplied by an app, not the GPS receiver.',
  };
};

/** First-page banners for a missing signature, failed checks and mocked fixes. */
export const createWarningBanners = ({ document, source }: LayoutContext): Block[] =>
  [describeUnsigned(source), describeProblems(source), describeMockedFixes(source)].flatMap(
    banner => (banner ? createBanner(document, banner) : [])
  );

/** Empty when the first-page banner already lists every problem. */
export const createProblemSections = ({ document, source }: LayoutContext): Section[] => {
  if (source.problems.length <= MAX_BANNER_PROBLEMS) return [];
  const lines = createLines(document, source.problems.join('\n'), {
    ...TEXT.body,
    color: COLORS.danger,
  });
  const section = createSection(document, 'Failed checks', addLeadingMargin(4, lines));
  return [{ ...section, keepTogether: true }];
};

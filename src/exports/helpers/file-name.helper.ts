import { slugify } from 'transliteration';
import { dayOf } from '@/helpers/time.helper';
import type { ConditionRecord } from '@/storage';
import type { ListedPhoto } from '../interfaces/export-source.interface';

/** Windows extracts a ZIP into a directory of the same name, and limits a path to 260 characters. */
const MAX_SLUG_LENGTH = 60;

/** The share sheet accepts only ASCII file names. */
const toAsciiSlug = (text: string): string =>
  slugify(text, { lowercase: false, allowedChars: 'a-zA-Z0-9' })
    .slice(0, MAX_SLUG_LENGTH)
    .replace(/-$/, '');

const joinNameParts = (record: ConditionRecord, parts: string[], extension: string): string =>
  `${parts.join('_')}${record.absence ? '_not-signed' : ''}.${extension}`;

/** `418-Alder-Court_2027-04-14_report.pdf`. The date is `lockedAt`, or `createdAt` before the lock. */
export const buildFileName = (
  record: ConditionRecord,
  suffix: string,
  extension: string
): string => {
  const site = toAsciiSlug(record.site) || toAsciiSlug(record.customerName) || 'Job';
  const date = dayOf(record.lockedAt ?? record.createdAt);
  return joinNameParts(record, [site, date, suffix], extension);
};

/** `before-after_2027-04-14_01-Front.jpg`. Paired images are posted publicly, so it omits the site. */
export const buildPairImageName = (
  record: ConditionRecord,
  afterPhoto: ListedPhoto,
  index: number
): string => {
  const view = `${String(index + 1).padStart(2, '0')}-${toAsciiSlug(afterPhoto.subject)}`;
  return joinNameParts(record, ['before-after', dayOf(afterPhoto.takenAt), view], 'jpg');
};

import { slugify } from 'transliteration';
import { UNSIGNED_SUFFIX } from '@/constants/file-names';
import { dayOf, formatTime } from '@/helpers/time.helper';
import type { Moment } from '@/interfaces';
import type { ConditionRecord } from '@/storage';
import type { ListedPhoto } from '../interfaces/export-source.interface';

/** Windows extracts a ZIP into a directory of the same name, and limits a path to 260 characters. */
const MAX_SLUG_LENGTH = 60;

/** The share sheet accepts only ASCII file names. */
const toAsciiSlug = (text: string): string =>
  slugify(text, { lowercase: false, allowedChars: 'a-zA-Z0-9' })
    .slice(0, MAX_SLUG_LENGTH)
    .replace(/-$/, '');

/** `2027-04-14_091244`, in the local time of `moment`. */
const formatTimestamp = (moment: Moment): string =>
  `${dayOf(moment)}_${formatTime(moment).replace(/:/g, '')}`;

/** `418-Alder-Court_2027-04-14_091244_report.pdf`, from `lockedAt`, or `createdAt` before the lock. */
export const buildFileName = (
  record: ConditionRecord,
  suffix: string,
  extension: string
): string => {
  const site = toAsciiSlug(record.site) || toAsciiSlug(record.customerName) || 'Job';
  const timestamp = formatTimestamp(record.lockedAt ?? record.createdAt);
  return `${site}_${timestamp}_${suffix}${record.waiver ? '' : UNSIGNED_SUFFIX}.${extension}`;
};

/** `before-after_2027-04-14_113005_01-Front.jpg`. It omits the site: pairs are posted publicly. */
export const buildPairImageName = (
  record: ConditionRecord,
  afterPhoto: ListedPhoto,
  index: number
): string => {
  const view = `${String(index + 1).padStart(2, '0')}-${toAsciiSlug(afterPhoto.subject)}`;
  const timestamp = formatTimestamp(afterPhoto.takenAt);
  return `before-after_${timestamp}_${view}${record.absence ? UNSIGNED_SUFFIX : ''}.jpg`;
};

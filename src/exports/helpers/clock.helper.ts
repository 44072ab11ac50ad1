import { millisOf } from '@/helpers/time.helper';
import type { ConditionRecord } from '@/storage';

/** The times of everything that precedes the lock, by the name that a problem gives it. */
const listRecordedTimes = ({ stops, waiver, absence, earlierNotices }: ConditionRecord) => {
  const photos = stops.flatMap(stop => stop.photos);
  return {
    'a photo': [...photos, ...earlierNotices, absence?.noticePhoto].map(photo => photo?.takenAt),
    'a pin': photos.flatMap(photo => photo.pins).map(pin => pin.createdAt),
    'a no-access stop': stops.map(stop => stop.noAccess?.at),
    'the initials': waiver?.clauses.map(clause => clause.initials.at) ?? [],
    'the drawn signature': [waiver?.signatureDrawnAt],
    'the waiver’s opening': [waiver?.openedAt],
  };
};

/** One problem if the record has a time later than its lock; otherwise empty. */
export const listClockProblems = (record: ConditionRecord): string[] => {
  const lockTime = record.waiver?.signedAt ?? record.absence?.at;
  if (!lockTime) return [];
  const [laterEvent] =
    Object.entries(listRecordedTimes(record)).find(([, times]) =>
      times.some(time => time && millisOf(time) > millisOf(lockTime))
    ) ?? [];
  if (!laterEvent) return [];
  const subject = record.waiver ? 'The signing time' : 'The time of the absence';
  return [
    `${subject} is earlier than that of ${laterEvent}: the device’s clock went back in between.`,
  ];
};

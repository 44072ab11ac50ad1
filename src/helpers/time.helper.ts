import { format } from 'date-fns/format';
import type { DateOrder } from '@/constants/trade';
import type { Moment } from '@/interfaces';

/** The instant at this device's offset. */
export const toMoment = (instant: Date | number): Moment =>
  format(instant, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");

export const millisOf = (moment: Moment): number => Date.parse(moment);

/** An instant close to `moment`, at that moment's offset. */
export const atOffsetOf = (moment: Moment, instant: number): Moment => {
  const offset = /[+-]\d\d:\d\d$/.exec(moment)?.[0] ?? 'Z';
  const wallClock = instant - millisOf(`1970-01-01T00:00:00${offset}`);
  return new Date(wallClock).toISOString().replace('Z', offset);
};

// A moment spells out its own wall-clock time. Reading that text, and never a Date, is what keeps
// 14:00 in July at 14:00 in any later season or place.

/** `2027-03-31`, where it happened. */
export const dayOf = (moment: Moment): string => moment.slice(0, 10);

/** `2027-03`, where it happened. */
export const monthOf = (moment: Moment): string => moment.slice(0, 7);

export const formatDate = (moment: Moment, order: DateOrder): string => {
  const [year, month, day] = dayOf(moment).split('-');
  if (order === 'MDY') return `${month}/${day}/${year}`;
  return order === 'DMY' ? `${day}/${month}/${year}` : `${year}-${month}-${day}`;
};

export const formatTime = (moment: Moment): string => moment.slice(11, 19);

export const formatDateTime = (moment: Moment, order: DateOrder): string =>
  `${formatDate(moment, order)} ${formatTime(moment)}`;

const formatOffset = (moment: Moment): string => {
  const [, sign, hours = '00', minutes = '00'] = /([+-])(\d\d):(\d\d)$/.exec(moment) ?? [];
  if (hours === '00' && minutes === '00') return 'UTC';
  return `UTC${sign === '-' ? '−' : '+'}${Number(hours)}${minutes === '00' ? '' : `:${minutes}`}`;
};

/** `04/14/2027 09:12:44 UTC−4` */
export const formatMoment = (moment: Moment, order: DateOrder): string =>
  `${formatDateTime(moment, order)} ${formatOffset(moment)}`;

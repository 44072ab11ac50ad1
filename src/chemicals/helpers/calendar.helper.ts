import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// Days (`2027-03-31`) and months (`2027-03`) as they stand on a wall calendar, in no time zone.

export const MONTH_NAMES = Array.from({ length: 12 }, (_, month) =>
  format(new Date(2000, month), 'MMMM')
);

export const dayBefore = (day: string): string => format(addDays(parseISO(day), -1), 'yyyy-MM-dd');

export const stepMonth = (month: string, by: number): string =>
  format(addMonths(parseISO(month), by), 'yyyy-MM');

/** `March 2027` */
export const formatMonth = (month: string): string => format(parseISO(month), 'MMMM yyyy');

/** `Wed, Mar 31, 2027` */
export const spellDay = (day: string): string => format(parseISO(day), 'EEE, MMM d, yyyy');

import { dotted } from '@/helpers/text.helper';
import { formatDate } from '@/helpers/time.helper';
import type { Settings } from '@/storage';

export const LENGTH_NAMES = { ft: 'Feet', m: 'Meters' };
export const TEMPERATURE_NAMES = { F: 'Fahrenheit', C: 'Celsius' };
export const DATE_ORDER_NAMES = { MDY: 'Month first', DMY: 'Day first', YMD: 'Year first' };
export const THEME_NAMES = { system: 'Automatic', light: 'Light', dark: 'Dark' };

/** A day past the 12th, so that the order can't be misread. */
export const exampleDate = (order: Settings['dateOrder']) => formatDate('2027-04-14', order);

/** `Feet · °F · 04/14/2027` */
export const describeUnits = ({ lengthUnit, tempUnit, dateOrder }: Settings): string =>
  dotted(LENGTH_NAMES[lengthUnit], `°${tempUnit}`, exampleDate(dateOrder));

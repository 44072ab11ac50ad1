import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import type { DateOrder } from '@/constants/trade';
import { Refusal } from '@/helpers/errors.helper';
import { fold } from '@/helpers/text.helper';
import { dayOf, formatDate } from '@/helpers/time.helper';
import type { Moment } from '@/interfaces';
import { dayBefore, formatMonth, MONTH_NAMES } from './calendar.helper';

/** The digits typed for the year, month and day. */
type Parts = Partial<Record<string, string>>;

const ORDER_NAMES = { MDY: 'month, day, year', DMY: 'day, month, year', YMD: 'year, month, day' };

const isYear = (digits = '') => digits.length === 4;

const inOrder = (order: string, numbers: string[]): Parts | null =>
  numbers.length === order.length
    ? Object.fromEntries([...order].map((part, place) => [part, numbers[place]]))
    : null;

const aroundMonthName = (tokens: string[], name: string, order: DateOrder): Parts | null => {
  const month = MONTH_NAMES.findIndex(whole => whole.toLowerCase().startsWith(name)) + 1;
  if (month === 0 || name.length < 3) return null;
  const numbers = tokens.filter(token => token !== name);
  if (order === 'YMD' && tokens[1] === name && numbers.length === 2 && !numbers.some(isYear)) {
    throw new Refusal('Either number could be the year. Type the year in full.');
  }
  const parts = inOrder(isYear(numbers[0]) ? 'YD' : 'DY', numbers) ?? inOrder('D', numbers);
  return parts && { ...parts, M: String(month) };
};

const runTogether = (digits: string, order: DateOrder): Parts | null => {
  const iso = /^(20\d\d)([01]\d)(\d\d)$/.exec(digits);
  if (iso) return inOrder('YMD', iso.slice(1));
  const [, ...numbers] = /^(\d\d)(\d\d)(\d\d|\d{4})$/.exec(digits) ?? [];
  return separated(numbers, order);
};

const separated = (numbers: string[], order: DateOrder): Parts | null => {
  if (isYear(numbers[0])) return inOrder('YMD', numbers);
  if (order !== 'YMD' || !isYear(numbers[2])) {
    return inOrder(order, numbers) ?? inOrder(order.replace('Y', ''), numbers);
  }
  // The year comes last, and the user's setting says nothing about the order of the other two.
  const [first = 0, second = 0] = numbers.map(Number);
  if (first <= 12 && second <= 12 && first !== second) {
    throw new Refusal('Either number could be the month. Type the year first, or name the month.');
  }
  return inOrder(first > 12 ? 'DMY' : 'MDY', numbers);
};

const partsOf = (text: string, order: DateOrder): Parts | null => {
  if (/[^\da-z ,./'\\–—-]/.test(text)) return null;
  const tokens = text.replace(/(\d)(?:st|nd|rd|th)\b|\bof\b/g, '$1').match(/\d+|[a-z]+/g) ?? [];
  const [name, ...otherWords] = tokens.filter(token => /[a-z]/.test(token));
  if (name) return otherWords.length > 0 ? null : aroundMonthName(tokens, name, order);
  return tokens.length === 1 ? runTogether(tokens.join(''), order) : separated(tokens, order);
};

/** This year, unless that is far ahead: "12/31" typed in January is the December just gone. */
const impliedYear = (month: number, now: Moment): string => {
  const [thisYear = 0, thisMonth = 0] = dayOf(now).split('-').map(Number);
  return String(month - thisMonth > 3 ? thisYear - 1 : thisYear);
};

/** Reads a date as people type it, and gives it as `2027-03-31`. */
export const parseDay = (text: string, order: DateOrder, now: Moment): string => {
  const plain = fold(text.normalize('NFKC'));
  if (plain === 'today') return dayOf(now);
  if (plain === 'yesterday') return dayBefore(dayOf(now));

  const { Y, M, D } = partsOf(plain, order) ?? {};
  if (!M || !D || M.length > 2 || D.length > 2) {
    throw new Refusal(`Type a date, such as ${formatDate(now, order)}.`);
  }
  const [month, day] = [Number(M), Number(D)];
  if (month < 1 || month > 12) {
    throw new Refusal(`There is no month ${month}. Your dates go ${ORDER_NAMES[order]}.`);
  }
  const year = Y?.length === 2 ? `20${Y}` : (Y ?? impliedYear(month, now));
  if (!/^20\d\d$/.test(year)) throw new Refusal('Use a year from 2000 to 2099.');

  const yearMonth = `${year}-${M.padStart(2, '0')}`;
  if (day < 1 || day > getDaysInMonth(new Date(Number(year), month - 1))) {
    throw new Refusal(`${formatMonth(yearMonth)} has no day ${day}.`);
  }
  return `${yearMonth}-${D.padStart(2, '0')}`;
};

/** `day` is an ISO date. The same date next year is not over a year ahead. */
export const isOverAYearAhead = (day: string, now: Moment): boolean => {
  const [year, month, dayOfMonth] = dayOf(now).split('-');
  return day > `${Number(year) + 1}-${month}-${dayOfMonth}`;
};

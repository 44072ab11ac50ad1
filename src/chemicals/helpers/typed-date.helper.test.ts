import { format } from 'date-fns/format';
import fc from 'fast-check';
import { DATE_ORDERS } from '@/constants/trade';
import { Refusal } from '@/helpers/errors.helper';
import { parseDay } from './typed-date.helper';

const NOW = '2027-04-01T00:10:00.000-04:00';
const PROPERTY_OPTIONS = { seed: 20270331, numRuns: 1000 };

test.each([
  ['3/31', 'MDY'],
  ['31.3.', 'DMY'],
  ['3-31', 'YMD'],
  [' 03 / 31 / 2027 ', 'MDY'],
  ['MARCH 31st', 'DMY'],
  ['31st of March, 2027', 'MDY'],
  ['Mar. 31 ’27', 'YMD'],
  ['31-Mar-27', 'MDY'],
  ['31/03/2027', 'YMD'],
  ['03/31/2027', 'YMD'],
  ['Yesterday', 'MDY'],
])('parses “%s” under %s as March 31', (input, order) => {
  expect(parseDay(input, order, NOW)).toBe('2027-03-31');
});

test('the date order disambiguates 01/02', () => {
  expect(parseDay('01/02/2027', 'MDY', NOW)).toBe('2027-01-02');
  expect(parseDay('01/02/2027', 'DMY', NOW)).toBe('2027-02-01');
});

test('December without a year, entered in January, is in the previous year', () => {
  expect(parseDay('12/31', 'MDY', '2028-01-02T09:00:00.000-05:00')).toBe('2027-12-31');
});

test.each([
  ['02/29/2027', 'MDY', 'February 2027 has no day 29.'],
  ['2027-04-31', 'DMY', 'April 2027 has no day 31.'],
  ['13/01/2027', 'MDY', 'There is no month 13. Your dates go month, day, year.'],
  ['01/02/2027', 'YMD', 'Either number could be the month'],
  ['27 Mar 26', 'YMD', 'Either number could be the year'],
  ['3/31/207', 'MDY', 'Use a year from 2000'],
  ['March 2027', 'MDY', 'Type a date, such as 04/01/2027.'],
  ['3/2027', 'MDY', 'Type a date'],
  ['46477', 'MDY', 'Type a date'],
  ['ma 3', 'MDY', 'Type a date'],
  ['', 'DMY', 'Type a date, such as 01/04/2027.'],
])('rejects “%s” under %s and names the cause', (input, order, expectedMessage) => {
  expect(() => parseDay(input, order, NOW)).toThrow(expectedMessage);
});

test('every supported format round-trips', () => {
  const commonPatterns = [
    'yyyy_MM_dd',
    'yyyy_M_d',
    'yyyyMMdd',
    'd_MMM_yyyy',
    'MMMM do, yyyy',
    'yyyy MMM d',
  ];
  const patternsByOrder = {
    MDY: ['MM_dd_yyyy', 'M_d_yy', 'MMddyyyy', 'MMddyy'],
    DMY: ['dd_MM_yyyy', 'd_M_yy', 'ddMMyyyy', 'ddMMyy'],
    YMD: ['yy_MM_dd', 'yy_M_d', 'yyMMdd'],
  };
  const formats = DATE_ORDERS.flatMap(order =>
    [...commonPatterns, ...patternsByOrder[order]].map(pattern => ({ order, pattern }))
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 36_524 }),
      fc.constantFrom(...formats),
      fc.constantFrom('/', '-', '.', ' ', '. '),
      (dayOffset, { order, pattern }, separator) => {
        const day = new Date(2000, 0, dayOffset, 12);
        const input = format(day, pattern).replaceAll('_', separator);
        expect(parseDay(input, order, NOW)).toBe(format(day, 'yyyy-MM-dd'));
      }
    ),
    PROPERTY_OPTIONS
  );
});

test('month/day/year parses exactly when that date exists', () => {
  fc.assert(
    fc.property(
      fc.nat(14),
      fc.nat(33),
      fc.integer({ min: 2020, max: 2032 }),
      (month, day, year) => {
        const parseInput = () => parseDay(`${month}/${day}/${year}`, 'MDY', NOW);
        const date = new Date(Date.UTC(year, month - 1, day));
        if (date.getUTCMonth() === month - 1)
          expect(parseInput()).toBe(date.toISOString().slice(0, 10));
        else expect(parseInput).toThrow(Refusal);
      }
    ),
    PROPERTY_OPTIONS
  );
});

import { shortSeal } from './hash.helper';
import { momentOfId, newDatedId } from './id.helper';
import { fold, matcherFor, searchable, tidy } from './text.helper';
import { formatDateTime, formatMoment, monthOf } from './time.helper';
import { formatBearing, formatBytes, formatFix } from './units.helper';

test.each([
  ['MDY', '07/04/2027 14:00:09'],
  ['DMY', '04/07/2027 14:00:09'],
  ['YMD', '2027-07-04 14:00:09'],
])('a moment shows its own wall-clock time in %s', (order, text) => {
  expect(formatDateTime('2027-07-04T14:00:09.999-04:00', order)).toBe(text);
});

test.each([
  ['-04:00', 'UTC−4'],
  ['+05:30', 'UTC+5:30'],
  ['+00:00', 'UTC'],
])('the offset %s reads %s', (offset, text) => {
  expect(formatMoment(`2027-07-04T14:00:00.000${offset}`, 'YMD')).toBe(
    `2027-07-04 14:00:00 ${text}`
  );
});

test('23:30 on March 31 is in March although it is April in UTC', () => {
  const moment = '2027-03-31T23:30:00.000-04:00';
  expect(monthOf(moment)).toBe('2027-03');
  expect(momentOfId(newDatedId(moment))).toBe('2027-04-01T03:30:00.000Z');
});

test('fixes, bearings, sizes and seals', () => {
  const fix = { lat: 35.2271, lon: -80.84313, accuracyM: 4 };
  expect(formatFix(fix, 'ft')).toBe('35.22710, -80.84313 ±13 ft');
  expect(formatFix({ ...fix, accuracyM: 0.2 }, 'm', ',')).toBe('35.22710,-80.84313 ±1 m');
  expect(formatFix(null, 'm')).toBe('No GPS fix');
  expect([359.6, 0, null].map(formatBearing)).toEqual(['0°', '0°', '—°']);
  expect([2400, 999_900, 41e6, 2.04e9].map(formatBytes)).toEqual([
    '2 kB',
    '1 MB',
    '41 MB',
    '2.0 GB',
  ]);
  expect(shortSeal('7c1e94ab03f6d258e1b07c4a')).toBe('7C1E 94AB 03F6 D258');
});

test('a size under 500 bytes is not rounded to zero', () => {
  expect(formatBytes(200)).toBe('1 kB');
});

test('texts compare without case, accents or stray spaces', () => {
  expect(fold(' cracked \u00a0GLASS')).toBe(fold('Cracked glass'));
  expect(fold('Nguyễn Erdős Søren Łódź')).toBe('nguyen erdos soren lodz');
});

test.each(['cafe', 'ELM  café', 'oneills', "o'neill", 'st marys', '#4', 'elm, 12', ''])(
  'a search for "%s" finds the site',
  query => {
    expect(matcherFor(query)(searchable('O’Neill’s Café 12 Elm, St. Mary’s #4'))).toBe(true);
  }
);

test('pasted control characters are removed', () => {
  expect(tidy('Oxalic\u0000 acid\u200b\u001b')).toBe('Oxalic acid');
});

test('a search needs every word', () => {
  expect(matcherFor('elm bakery')(searchable('O’Neill’s Café 12 Elm'))).toBe(false);
});

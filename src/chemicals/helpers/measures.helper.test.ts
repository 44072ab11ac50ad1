import {
  formatMix,
  formatTemperature,
  formatVolume,
  formatVolumes,
  strengthPct,
} from './measures.helper';

test.each([
  ['1:4', 2.5],
  ['4:1', 10],
  ['1:0', 12.5],
])('the strength of 12.5%% at %s is %d%%', (mixRatio, expected) => {
  expect(strengthPct({ baseConcPct: 12.5, mixRatio })).toBe(expected);
});

test.each([
  ['1:10', '1 part product to 10 water'],
  ['10:1', '10 parts product to 1 water'],
  ['1:0', 'Undiluted'],
])('formats the ratio %s as “%s”', (mixRatio, expected) => {
  expect(formatMix({ mixRatio })).toBe(expected);
});

test('formats a volume in both units, the preferred one first', () => {
  expect(formatVolumes(18.92705892, 'gal')).toBe('5 gal (18.9 L)');
});

test('never rounds a small volume to zero', () => {
  expect(formatVolume(0.0042, 'gal')).toBe('0.0011 gal');
});

test.each([
  ['F', '68°F'],
  ['C', '20°C'],
])('formats 20 °C in unit %s as %s', (unit, expected) => {
  expect(formatTemperature(20, unit)).toBe(expected);
});

import fc from 'fast-check';
import { Refusal } from '@/helpers/errors.helper';
import {
  CONCENTRATION,
  DWELL,
  PARTS_WATER,
  temperatureIn,
  volumeIn,
} from '../constants/quantities';
import { parseNumber } from './typed-number.helper';

const LITERS = volumeIn('L');
const PROPERTY_OPTIONS = { seed: 20270331, numRuns: 1000 };

test.each([
  '12.5',
  '12,5',
  '12.5 %',
  ' 12,5%',
  '12.50',
  '12.500',
  '+12.5',
  '12 1/2',
  '12-1/2',
  '12½ percent',
  '１２．５',
  '12.5\u00a0%',
])('parses a concentration of “%s” as 12.5', input =>
  expect(parseNumber(input, CONCENTRATION)).toBe(12.5)
);

test.each([
  ['.5', 0.5],
  [',5', 0.5],
  ['1/2', 0.5],
  ['1 / 2 L', 0.5],
  ['0,250', 0.25],
  ['10.', 10],
  ['10 Litres', 10],
  ['500ml', 0.5],
  ['5 gal.', 18.92705892],
  ['128 fl oz', 3.785411784],
  ['1 250', 1250],
  ['1\u00a0234,5', 1234.5],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
])('parses a volume of “%s” as %d L', (input, liters) => {
  expect(parseNumber(input, LITERS)).toBeCloseTo(liters, 9);
});

test('uses the field’s unit unless the text names another', () => {
  expect(parseNumber('2', volumeIn('gal'))).toBe(7.570823568);
  expect(parseNumber('2 l', volumeIn('gal'))).toBe(2);
  expect(parseNumber('68°', temperatureIn('F'))).toBe(20);
  expect(parseNumber('68 degrees F', temperatureIn('C'))).toBe(20);
  expect(parseNumber('−3,5 ºC', temperatureIn('F'))).toBe(-3.5);
  expect(parseNumber('1.5 hrs', DWELL)).toBe(90);
});

test.each([
  ['1,250', LITERS, 'could be thousands or a decimal. Type 1250 or 1.25.'],
  ['3.785', LITERS, 'Type 3785 or 3.7850.'],
  ['1,250', CONCENTRATION, 'could be thousands or a decimal'],
  ['125%', CONCENTRATION, 'up to 100%'],
  ['0', LITERS, 'more than 0'],
  ['-5', LITERS, 'more than 0'],
  ['10:1', PARTS_WATER, 'not a ratio or a range'],
  ['10-15 min', DWELL, 'not a ratio or a range'],
  ['5 kg', LITERS, '“kg” is not a unit'],
  ['12 5', LITERS, 'Type a number'],
  ['1.2.3', LITERS, 'Type a number'],
  ['1/0', LITERS, 'Type a number'],
  ['1e3', LITERS, 'Type a number'],
  ['.', LITERS, 'Type a number'],
  ['  ', LITERS, 'Enter how much'],
])('rejects “%s” and names the cause', (input, quantity, expectedMessage) => {
  expect(() => parseNumber(input, quantity)).toThrow(expectedMessage);
});

test('rejects text over the length limit', () => {
  expect(() => parseNumber('1-'.repeat(50_000), LITERS)).toThrow('80 characters or fewer');
});

test('every supported format round-trips', () => {
  const formattedAmount = fc.record({
    hundredths: fc.integer({ min: 1, max: 2_000_000 }),
    separators: fc.constantFrom(
      ['', '.'],
      ['', ','],
      [',', '.'],
      ['.', ','],
      [' ', ','],
      ['\u00a0', '.']
    ),
    unit: fc.constantFrom('', 'L', ' l', ' liters', ' LITRES'),
    space: fc.constantFrom('', ' ', '\t', '\u200b'),
  });
  fc.assert(
    fc.property(formattedAmount, ({ hundredths, separators: [group, point], unit, space }) => {
      const [whole, decimals] = (hundredths / 100).toFixed(2).split('.');
      const input = space + whole.replace(/\B(?=\d{3}$)/, group) + point + decimals + unit + space;
      expect(parseNumber(input, LITERS)).toBe(hundredths / 100);
    }),
    PROPERTY_OPTIONS
  );
});

test('both suggestions for an ambiguous number parse to their values', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1000, max: 20_000 }),
      fc.constantFrom('.', ','),
      (thousands, separator) => {
        let message = '';
        try {
          parseNumber((thousands / 1000).toFixed(3).replace('.', separator), LITERS);
        } catch (error) {
          message = error.message;
        }
        const suggestions = /Type (\S+) or (\S+)\.$/.exec(message).slice(1);
        expect(suggestions.map(input => parseNumber(input, LITERS))).toEqual([
          thousands,
          thousands / 1000,
        ]);
      }
    ),
    PROPERTY_OPTIONS
  );
});

test('arbitrary text parses to an in-range value or throws a Refusal', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'01259.,/ -+:%½Lge'), maxLength: 7 }),
      input => {
        let liters;
        try {
          liters = parseNumber(input, LITERS);
        } catch (error) {
          return error instanceof Refusal;
        }
        return liters >= LITERS.min && liters <= LITERS.max;
      }
    ),
    PROPERTY_OPTIONS
  );
});

import { LITERS_PER, type TempUnit, type VolumeUnit } from '../helpers/measures.helper';
import type { Quantity } from '../helpers/typed-number.helper';

export const CONCENTRATION: Quantity = {
  missing: 'Enter the strength on the label, or 100 if it gives none.',
  example: '12.5',
  units: [[/^(%|pct|percent)$/]],
  unit: '%',
  min: 0.001,
  max: 100,
  outOfRange: 'Enter more than 0 and up to 100%.',
};

export const PARTS_PRODUCT: Quantity = {
  missing: 'Enter the parts of product.',
  example: '1',
  units: [[/^parts?$/]],
  unit: 'parts',
  min: 0.01,
  max: 1000,
  outOfRange: 'Use from 0.01 to 1000 parts.',
};

export const PARTS_WATER: Quantity = {
  ...PARTS_PRODUCT,
  missing: 'Enter the parts of water, or 0 for none.',
  example: '4',
  min: 0,
  outOfRange: 'Use from 0 to 1000 parts.',
};

export const DWELL: Quantity = {
  missing: 'Enter the minutes, or 0 for none.',
  example: '10',
  units: [[/^m(in(ute)?s?)?$/], [/^h((ou)?rs?)?$/, hours => Math.round(hours * 60)]],
  unit: 'min',
  min: 0,
  max: 7 * 24 * 60,
  outOfRange: 'Use from 0 minutes to a week.',
};

export const volumeIn = (unit: VolumeUnit): Quantity => ({
  missing: 'Enter how much mix you applied.',
  example: '10',
  units: [
    [/^l(trs?|iters?|itres?)?$/],
    [/^ml$/, milliliters => milliliters / 1000],
    [/^(us)?gal(lon)?s?$/, gallons => gallons * LITERS_PER.gal],
    [/^(qt|quart)s?$/, quarts => (quarts * LITERS_PER.gal) / 4],
    [/^(fl)?(oz|ounces?)$/, ounces => (ounces * LITERS_PER.gal) / 128],
  ],
  unit,
  min: 0.001,
  max: 20_000,
  outOfRange: 'Enter more than 0 and up to 20000 L (5283 gal).',
});

export const temperatureIn = (unit: TempUnit): Quantity => ({
  missing: 'Enter the temperature.',
  example: unit === 'F' ? '72' : '22',
  units: [[/^c(elsius)?$/], [/^f(ahrenheit)?$/, degrees => (degrees - 32) / 1.8]],
  unit,
  min: -40,
  max: 60,
  outOfRange: `Use from −40 to ${unit === 'F' ? 140 : 60}°${unit}.`,
});

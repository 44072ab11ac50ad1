import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { METHODS } from '@/constants/trade';
import { Refusal } from '@/helpers/errors.helper';
import { capitalize, typedText } from '@/helpers/text.helper';
import { dayOf, formatDate } from '@/helpers/time.helper';
import type { Moment } from '@/interfaces';
import type { ChemicalEntry, Job, Settings } from '@/storage';
import {
  CONCENTRATION,
  DWELL,
  PARTS_PRODUCT,
  PARTS_WATER,
  temperatureIn,
  volumeIn,
} from '../constants/quantities';
import { degreesIn, formatAmount, LITERS_PER, partsOf } from './measures.helper';
import { isOverAYearAhead, parseDay } from './typed-date.helper';
import { parseNumber, type Quantity } from './typed-number.helper';

const typedVolumeSchema = z.object({ amount: z.string(), unit: z.enum(['L', 'gal']) });

/** An entry as it stands in its form. */
export interface TypedEntry extends Pick<ChemicalEntry, 'product' | 'surface' | 'method'> {
  concentration: string;
  partsProduct: string;
  partsWater: string;
  volume: z.infer<typeof typedVolumeSchema>;
  dwell: string;
  /** Null until the user chooses. A default would print in the report as their statement. */
  rinsed: boolean | null;
  date: string;
  airTemp: string;
}

/** What an earlier entry passes on to the next one of its product. */
export const typedMix = (entry: ChemicalEntry) => ({
  product: entry.product,
  concentration: String(entry.baseConcPct),
  partsProduct: String(partsOf(entry).product),
  partsWater: String(partsOf(entry).water),
  method: entry.method,
  dwell: String(entry.dwellMin),
});

export const typedEntry = (entry: ChemicalEntry, settings: Settings): TypedEntry => ({
  ...typedMix(entry),
  surface: entry.surface,
  rinsed: entry.rinsed,
  volume: {
    amount: formatAmount(entry.volumeL / LITERS_PER[settings.volumeUnit]),
    unit: settings.volumeUnit,
  },
  date: formatDate(entry.at, settings.dateOrder),
  airTemp: entry.airTempC === null ? '' : String(degreesIn(entry.airTempC, settings.tempUnit)),
});

export const blankEntry = (job: Job, settings: Settings, now: Moment): TypedEntry => ({
  product: '',
  concentration: '',
  partsProduct: '1',
  partsWater: '',
  method: 'downstream',
  dwell: '',
  surface: job.surfaces.length === 1 ? capitalize(job.surfaces.join()) : '',
  rinsed: null,
  volume: { amount: '', unit: settings.volumeUnit },
  date: formatDate(now, settings.dateOrder),
  airTemp: '',
});

/** Turns a parser's refusal into its field's error. */
const readWith = <Typed, Value>(typed: z.ZodType<Typed, Typed>, parse: (typed: Typed) => Value) =>
  typed.transform((input, context) => {
    try {
      return parse(input);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      context.addIssue(error.message);
      return z.NEVER;
    }
  });

/**
 * The rules of the form and of the action. A field that still reads as `saved` was shown keeps the
 * stored value, which rounding and unit conversion would otherwise move at each edit.
 */
export const typedEntrySchema = (settings: Settings, now: Moment, saved?: ChemicalEntry) => {
  const number = (quantity: Quantity, stored?: number) =>
    readWith(z.string(), text =>
      stored !== undefined && text === String(stored) ? stored : parseNumber(text, quantity)
    );
  const parts = saved && partsOf(saved);
  const moment = saved?.at ?? now;

  return z.object({
    product: typedText(LIMITS.label).min(1, 'Enter the product’s name.'),
    concentration: number(CONCENTRATION, saved?.baseConcPct),
    partsProduct: number(PARTS_PRODUCT, parts?.product),
    partsWater: number(PARTS_WATER, parts?.water),
    volume: readWith(typedVolumeSchema, ({ amount, unit }) =>
      saved && amount === typedEntry(saved, { ...settings, volumeUnit: unit }).volume.amount
        ? saved.volumeL
        : parseNumber(amount, volumeIn(unit))
    ),
    surface: typedText(LIMITS.label),
    method: z.enum(METHODS),
    dwell: number(DWELL).refine(Number.isInteger, 'Use whole minutes.'),
    rinsed: z.boolean().nullable().pipe(z.boolean('Choose “Rinsed” or “Not rinsed”.')),
    date: readWith(z.string(), text => {
      const day = parseDay(text, settings.dateOrder, now);
      if (isOverAYearAhead(day, now)) {
        throw new Refusal(
          `${formatDate(day, settings.dateOrder)} is more than a year ahead. Check the year.`
        );
      }
      return moment.replace(dayOf(moment), day);
    }),
    airTemp: readWith(z.string(), text => {
      if (saved && text === typedEntry(saved, settings).airTemp) return saved.airTempC;
      return text.trim() ? parseNumber(text, temperatureIn(settings.tempUnit)) : null;
    }),
  });
};

/** `1:4`, product first. Four decimals hold a third of a part closely enough. */
export const ratioOf = (parts: { partsProduct: number; partsWater: number }): string =>
  [parts.partsProduct, parts.partsWater].map(part => Number(part.toFixed(4))).join(':');

import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/helpers/errors.helper';
import { tidy } from '@/helpers/text.helper';

export interface Quantity {
  /** What to say when nothing is typed. */
  missing: string;
  example: string;
  /** What may follow the number, in lower case without spaces or dots, and how it converts. */
  units: [spelling: RegExp, convert?: (value: number) => number][];
  /** Taken when no unit is typed. */
  unit: string;
  /** In the unit that is stored. */
  min: number;
  max: number;
  outOfRange: string;
}

const SIGN_DIGITS_UNIT = /^([+-]?) ?([\d.,][\d.,/ -]*)(\D*)$/;
const FRACTION = /^(?:(\d+)[ -]+)?(\d+)\/(\d+)$/;
const DECIMAL = /^\d*[.,]?\d*$/;
const GROUPED = /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const GROUPED_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;

const plainly = (text: string): string =>
  tidy(
    text
      // Spelled out without this space, 1½ would become 11/2.
      .replace(/[¼-¾⅐-⅞]/g, ' $&')
      .replace(/[º˚]/g, '°')
      .normalize('NFKC')
  )
    .toLowerCase()
    .replace(/[−–]/g, '-')
    .replace(/⁄/g, '/')
    .replace(/ ?\/ ?/g, '/');

/** NaN unless the digits and their separators make one number. */
const valueOf = (digits: string): number => {
  const [, whole = '0', over, under] = FRACTION.exec(digits) ?? [];
  if (over) return Number(whole) + Number(over) / Number(under);
  if (DECIMAL.test(digits)) return Number(digits.replace(',', '.'));
  const [, thousands, , decimals = ''] = GROUPED.exec(digits) ?? [];
  return thousands ? Number(`${thousands.replace(/\D/g, '')}.${decimals}`) : NaN;
};

/** Reads a number as people type it. A typed unit outranks the field's own. */
export const parseNumber = (text: string, quantity: Quantity): number => {
  const plain = plainly(text);
  if (!plain) throw new Refusal(quantity.missing);
  if (plain.length > LIMITS.label) throw new Refusal(`Use ${LIMITS.label} characters or fewer.`);
  if (/\d ?(:|to) ?\d|\d ?- ?[\d.,]+[^\d/]*$/.test(plain)) {
    throw new Refusal('Type one number here, not a ratio or a range.');
  }

  const [, sign, spaced = '?', suffix = ''] = SIGN_DIGITS_UNIT.exec(plain) ?? [];
  const digits = spaced.trim();
  const size = valueOf(digits);
  if (!Number.isFinite(size)) throw new Refusal(`Type a number, such as ${quantity.example}.`);

  const unit = suffix.replace(/[ .°]|deg(rees?)?/g, '') || quantity.unit.toLowerCase();
  const [known, convert = Number] = quantity.units.find(([spelling]) => spelling.test(unit)) ?? [];
  if (!known) throw new Refusal(`“${suffix}” is not a unit for this field.`);

  // The app itself writes decimals with a point, so one is doubted only where thousands would fit.
  const asThousands = Number(digits.replace(/\D/g, ''));
  const doubted = digits.includes(',') || convert(asThousands) <= quantity.max;
  if (GROUPED_OR_DECIMAL.test(digits) && doubted) {
    const asDecimal = digits.endsWith('0') ? size : `${size}0`;
    throw new Refusal(
      `“${digits}” could be thousands or a decimal. Type ${asThousands} or ${asDecimal}.`
    );
  }

  const value = convert(sign === '-' ? 0 - size : size);
  if (value < quantity.min || value > quantity.max) throw new Refusal(quantity.outOfRange);
  return value;
};

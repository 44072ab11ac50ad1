import type { ChemicalEntry, Settings } from '@/storage';

export type VolumeUnit = Settings['volumeUnit'];
export type TempUnit = Settings['tempUnit'];
type Mix = Pick<ChemicalEntry, 'baseConcPct' | 'mixRatio'>;

/** The gallon is the US one. */
export const LITERS_PER: Record<VolumeUnit, number> = { L: 1, gal: 3.785411784 };

export const METHOD_NAMES: Record<ChemicalEntry['method'], string> = {
  downstream: 'Downstream',
  pump: 'Pump',
  'pump-up': 'Pump-up',
  brush: 'Brush',
};

export const partsOf = ({ mixRatio }: Pick<Mix, 'mixRatio'>) => {
  const [product = 0, water = 0] = mixRatio.split(':').map(Number);
  return { product, water };
};

/** The strength that reaches the surface: 12.5% at 1:4 is 2.5%. */
export const strengthPct = (mix: Mix): number => {
  const { product, water } = partsOf(mix);
  return (mix.baseConcPct * product) / (product + water);
};

export const concentrateL = (entry: ChemicalEntry): number =>
  (entry.volumeL * strengthPct(entry)) / 100;

export const degreesIn = (celsius: number, unit: TempUnit): number =>
  Math.round((unit === 'C' ? celsius : celsius * 1.8 + 32) * 10) / 10;

/** Without trailing zeros. A small amount keeps two digits, so that it never reads as none. */
export const formatAmount = (value: number, decimals = 2): string =>
  String(Number(value < 1 ? value.toPrecision(2) : value.toFixed(decimals)));

/** `2.5%` */
export const formatPercent = (percent: number): string => `${formatAmount(percent)}%`;

/** `1 part product to 4 water`. In words, because the trade writes a bare ratio both ways round. */
export const formatMix = (mix: Pick<Mix, 'mixRatio'>): string => {
  const { product, water } = partsOf(mix);
  if (water === 0) return 'Undiluted';
  return `${product} ${product > 1 ? 'parts' : 'part'} product to ${water} water`;
};

/** `15 L` */
export const formatVolume = (liters: number, unit: VolumeUnit): string => {
  const amount = liters / LITERS_PER[unit];
  return `${formatAmount(amount, amount < 10 ? 2 : 1)} ${unit}`;
};

export const otherUnit = (unit: VolumeUnit): VolumeUnit => (unit === 'L' ? 'gal' : 'L');

/** `15 L (3.96 gal)` */
export const formatVolumes = (liters: number, first: VolumeUnit = 'L'): string =>
  `${formatVolume(liters, first)} (${formatVolume(liters, otherUnit(first))})`;

/** `72°F` */
export const formatTemperature = (celsius: number, unit: TempUnit): string =>
  `${degreesIn(celsius, unit)}°${unit}`;

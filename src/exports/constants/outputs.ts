/** In the order of the checklist. */
export const OUTPUTS = ['report', 'waiver', 'pairsPdf', 'pairImages', 'pins', 'zip'] as const;
export type Output = (typeof OUTPUTS)[number];

export const OUTPUT_NAMES: Record<Output, string> = {
  report: 'Full report PDF',
  waiver: 'Waiver PDF',
  pairsPdf: 'Before and after PDF',
  pairImages: 'Paired images',
  pins: 'pins.csv',
  zip: 'Evidence ZIP',
};

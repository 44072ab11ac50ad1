export const ELEVATIONS = ['front', 'right', 'back', 'left'] as const;

export const SERVICES = [
  'house',
  'roof',
  'driveway',
  'deck',
  'gutters',
  'windows',
  'commercial',
] as const;
export type Service = (typeof SERVICES)[number];

/** In walking order. */
export const STOP_KINDS = [...ELEVATIONS, ...SERVICES] as const;
export type StopKind = (typeof STOP_KINDS)[number];

/** A service and its stop share one name. */
export const STOP_NAMES: Record<StopKind, string> = {
  front: 'Front',
  right: 'Right',
  back: 'Back',
  left: 'Left',
  house: 'House wash',
  roof: 'Roof soft wash',
  driveway: 'Driveway and concrete',
  deck: 'Deck and fence',
  gutters: 'Gutters',
  windows: 'Windows',
  commercial: 'Commercial',
};

export const SURFACES = [
  'vinyl',
  'brick',
  'stucco',
  'fiber cement',
  'wood',
  'aluminum',
  'painted',
  'composite',
  'concrete',
  'pavers',
] as const;
export type Surface = (typeof SURFACES)[number];

export const METHODS = ['downstream', 'pump', 'pump-up', 'brush'] as const;

export const DATE_ORDERS = ['MDY', 'DMY', 'YMD'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const LENGTH_UNITS = ['ft', 'm'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

import type { StopKind } from '@/constants/trade';

/** One line on how to frame each stop's overview. */
export const FRAMING_ADVICE: Record<StopKind, string> = {
  front: 'Fit the whole side, roofline to ground',
  right: 'The right side, as seen from the street',
  back: 'Fit the whole back, corner to corner',
  left: 'The left side, as seen from the street',
  house: 'Show the siding where it is most worn',
  roof: 'Step back until the shingles show',
  driveway: 'From the street, with every slab in view',
  deck: 'Show the boards, rails and fence line',
  gutters: 'Aim along the run, with a downspout',
  windows: 'Stand at an angle to avoid glare',
  commercial: 'Fit the storefront, signs and sidewalk',
};

export const CLOSE_UP_ADVICE = 'Move in close, with a landmark in view';

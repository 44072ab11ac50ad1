import type { PaidPlan } from '@/interfaces';

const PRESELECTION_ORDER: PaidPlan[] = ['yearly', 'lifetime', 'weekly'];

/** The plan that the buy button offers. Nothing is preselected once a plan is owned. */
export const getSelectedPlan = (
  owned: PaidPlan | 'none',
  tapped: PaidPlan | null,
  prices: Partial<Record<PaidPlan, string>> = {}
): PaidPlan | undefined => {
  if (owned === 'lifetime') return undefined;
  if (tapped && tapped !== owned && prices[tapped]) return tapped;
  return owned === 'none' ? PRESELECTION_ORDER.find(plan => prices[plan]) : undefined;
};

import type { PaidPlan } from '@/interfaces';

export const PLAN_NAMES: Record<PaidPlan | 'none', string> = {
  none: 'No plan',
  weekly: 'Weekly',
  yearly: 'Yearly',
  lifetime: 'Lifetime',
};

export const OFFERS: { plan: PaidPlan; per: string; terms: string }[] = [
  { plan: 'weekly', per: 'a week', terms: 'Renews until you cancel' },
  { plan: 'yearly', per: 'a year', terms: 'Renews until you cancel' },
  { plan: 'lifetime', per: 'once', terms: 'One payment, no renewal' },
];

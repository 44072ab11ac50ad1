import type { Unsubscribe } from './sensors.interface';

export type PaidPlan = 'weekly' | 'yearly' | 'lifetime';

export interface OwnedPlan {
  plan: PaidPlan | 'none';
  /** ISO 8601. Null for lifetime, and where the store does not tell (Google Play). */
  expiresAt: string | null;
}

export type PurchaseOutcome =
  { status: 'purchased'; owned: OwnedPlan } | { status: 'pending' } | { status: 'cancelled' };

/** The `code` of an error from the store. */
export type BillingFault = 'unreachable' | 'refused';

/** The app store's own billing. */
export interface Billing {
  getPlan(): Promise<OwnedPlan>;
  purchase(plan: PaidPlan): Promise<PurchaseOutcome>;
  restore(): Promise<OwnedPlan>;
  /** As the store words them: "$4.99". A plan that it does not sell is left out. */
  getPrices(): Promise<Partial<Record<PaidPlan, string>>>;
  /** A renewal, a refund, or a pending purchase that went through. */
  onChange(listener: (owned: OwnedPlan) => void): Unsubscribe;
  /** Opens the store's page for cancelling or changing a subscription. */
  manageSubscription(): Promise<void>;
}

import { millisOf } from '@/helpers/time.helper';
import type { Moment } from '@/interfaces';
import type { Entitlement } from '@/storage';

/** What exports carry without a plan. */
export const WATERMARK = 'Preview';

export const NO_PLAN: Entitlement = { plan: 'none', expiresAt: null, lastCheckedAt: null };

/**
 * The last plan that the store reported applies until it reports another, even past the date on
 * record: a subscription renews while the phone is out of reach.
 */
export const isEntitled = (entitlement: Entitlement): boolean => entitlement.plan !== 'none';

const STALE_AFTER_MS = 24 * 3600e3;

/** Has the store not confirmed this for a day, or not since the plan's date passed? */
export const isStale = ({ lastCheckedAt, expiresAt }: Entitlement, now: Moment): boolean =>
  !lastCheckedAt ||
  millisOf(now) - millisOf(lastCheckedAt) > STALE_AFTER_MS ||
  (expiresAt !== null &&
    millisOf(lastCheckedAt) < millisOf(expiresAt) &&
    millisOf(expiresAt) < millisOf(now));

import { z } from 'zod';
import { momentSchema } from './common.schema';

export const entitlementSchema = z.object({
  plan: z.enum(['none', 'weekly', 'yearly', 'lifetime']),
  expiresAt: momentSchema.nullable(),
  /** When the store last answered; null until it first has. */
  lastCheckedAt: momentSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

import { z } from 'zod';
import { DATE_ORDERS, LENGTH_UNITS } from '@/constants/trade';
import { hashedFileSchema, inkSchema, momentSchema } from './common.schema';

/** An optional detail that was left out is ''. */
export const profileSchema = z.object({
  name: z.string().min(1),
  phone: z.string(),
  email: z.string(),
  policyNo: z.string(),
  taxId: z.string(),
  /** A JPEG. */
  logo: hashedFileSchema.extend({ width: z.number(), height: z.number() }).nullable(),
  signature: inkSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const settingsSchema = z.object({
  lengthUnit: z.enum(LENGTH_UNITS).default('ft'),
  tempUnit: z.enum(['F', 'C']).default('F'),
  volumeUnit: z.enum(['L', 'gal']).default('L'),
  dateOrder: z.enum(DATE_ORDERS).default('MDY'),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  pairLayout: z.enum(['side', 'stacked']).default('side'),
  pairRatio: z.enum(['1:1', '4:5']).default('1:1'),
  lastBackupAt: momentSchema.nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;

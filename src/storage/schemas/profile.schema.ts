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

/** A field that is missing or invalid takes its default. */
export const settingsSchema = z.object({
  lengthUnit: z.enum(LENGTH_UNITS).catch('ft'),
  tempUnit: z.enum(['F', 'C']).catch('F'),
  volumeUnit: z.enum(['L', 'gal']).catch('L'),
  dateOrder: z.enum(DATE_ORDERS).catch('MDY'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  pairLayout: z.enum(['side', 'stacked']).catch('side'),
  pairRatio: z.enum(['1:1', '4:5']).catch('1:1'),
  lastBackupAt: momentSchema.nullable().catch(null),
  /** The jobs that were locked in the backup last made or restored. */
  backedUpLockedJobIds: z.array(z.string()).catch([]),
});
export type Settings = z.infer<typeof settingsSchema>;

import { z } from 'zod';
import { METHODS } from '@/constants/trade';
import { idSchema, momentSchema } from './common.schema';

export const chemicalEntrySchema = z.object({
  id: idSchema,
  product: z.string().min(1),
  baseConcPct: z.number().positive().max(100),
  /** Parts product, then parts water: "1:4". */
  mixRatio: z.string().regex(/^\d+(\.\d+)?:\d+(\.\d+)?$/),
  surface: z.string(),
  method: z.enum(METHODS),
  dwellMin: z.int().nonnegative(),
  rinsed: z.boolean(),
  volumeL: z.number().positive(),
  airTempC: z.number().nullable(),
  at: momentSchema,
});
export type ChemicalEntry = z.infer<typeof chemicalEntrySchema>;

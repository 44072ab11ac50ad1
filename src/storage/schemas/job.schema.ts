import { z } from 'zod';
import { SERVICES, STOP_KINDS, SURFACES } from '@/constants/trade';
import { chemicalEntrySchema } from './chemical.schema';
import { hashedFileSchema, idSchema, momentSchema, sha256Schema } from './common.schema';
import { photoSchema, pinSchema } from './photo.schema';
import { absenceSchema, waiverSchema } from './waiver.schema';

export const stopSchema = z.object({
  id: idSchema,
  kind: z.enum(STOP_KINDS),
  order: z.int().nonnegative(),
  state: z.enum(['missing', 'done', 'no_access']),
  noAccess: z.object({ reason: z.string().min(1), at: momentSchema }).nullable(),
});
export type Stop = z.infer<typeof stopSchema>;

export const jobSchema = z.object({
  id: idSchema,
  customerName: z.string().min(1),
  site: z.string().min(1),
  surfaces: z.array(z.enum(SURFACES)),
  services: z.array(z.enum(SERVICES)),
  templateId: idSchema,
  /** Clauses switched on or off for this job only, by template id and then by clause key. */
  clauseOverrides: z.record(idSchema, z.record(z.string(), z.boolean())),
  status: z.enum(['draft', 'walked', 'signing', 'signed', 'absent']),
  createdAt: momentSchema,
  lockedAt: momentSchema.nullable(),
  stops: z.array(stopSchema),
  /** A stop's first before photo in this list is its overview. */
  photos: z.array(photoSchema),
  pins: z.array(pinSchema),
  waiver: waiverSchema.nullable(),
  absence: absenceSchema.nullable(),
  /** The absence form's unsubmitted text. It is never part of the record. */
  absenceReasonDraft: z.string(),
  /** The text of record.json and its hash, from the lock on. */
  seal: z.object({ text: z.string(), sha256: sha256Schema }).nullable(),
  /** PNGs of the signatures and initials, drawn from their strokes after the lock. */
  inkImages: z.array(hashedFileSchema),
  chemicals: z.array(chemicalEntrySchema),
});
export type Job = z.infer<typeof jobSchema>;

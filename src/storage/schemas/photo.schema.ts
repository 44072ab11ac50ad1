import { z } from 'zod';
import { DATE_ORDERS, LENGTH_UNITS } from '@/constants/trade';
import {
  fixSchema,
  hashedFileSchema,
  idSchema,
  momentSchema,
  pathSchema,
  sha256Schema,
  sizeShape,
} from './common.schema';

export const photoSchema = z.object({
  id: idSchema,
  /** Null for the door notice. */
  stopId: idSchema.nullable(),
  phase: z.enum(['before', 'after', 'notice']),
  /** For an after shot, the before photo that it matches. */
  pairOfId: idSchema.nullable(),
  originalPath: pathSchema,
  sha256: sha256Schema,
  bytes: z.int().positive(),
  /** Of the original, turned upright. */
  ...sizeShape,
  takenAt: momentSchema,
  fix: fixSchema.nullable(),
  /** True for up to ten seconds after the press, while a first fix may still arrive. */
  awaitingFix: z.boolean(),
  bearingDeg: z.number().min(0).lt(360).nullable(),
  zoom: z.number().positive(),
  /** As they were at the press. */
  band: z.object({
    businessName: z.string(),
    lengthUnit: z.enum(LENGTH_UNITS),
    dateOrder: z.enum(DATE_ORDERS),
  }),
  /** The handover copy, null until it is made. Its size is the picture's, above the band. */
  stamp: hashedFileSchema.extend({ ...sizeShape, bandHeight: z.number().positive() }).nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

const fraction = z.number().min(0).max(1);

export const pinSchema = z.object({
  id: idSchema,
  photoId: idSchema,
  typeId: idSchema,
  /** The type's label when it was chosen, so that a job reads whole by itself. */
  label: z.string().min(1),
  /** Fractions of the upright picture without its band. */
  x: fraction,
  y: fraction,
  note: z.string(),
  createdAt: momentSchema,
});
export type Pin = z.infer<typeof pinSchema>;

export const damageTypeSchema = z.object({
  id: idSchema,
  label: z.string().min(1),
  builtIn: z.boolean(),
  hidden: z.boolean(),
  useCount: z.int().nonnegative(),
});
export type DamageType = z.infer<typeof damageTypeSchema>;

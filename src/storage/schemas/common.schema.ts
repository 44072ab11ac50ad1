import { z } from 'zod';

export const idSchema = z.uuid();
export const momentSchema = z.iso.datetime({ offset: true });
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

/** Relative to the folder of the document that names it, and unable to leave it. */
export const pathSchema = z.string().regex(/^(\w[\w.-]*\/)*\w[\w.-]*$/);

export const hashedFileSchema = z.object({ path: pathSchema, sha256: sha256Schema });
export type HashedFile = z.infer<typeof hashedFileSchema>;

export const sizeShape = { width: z.number().positive(), height: z.number().positive() };

export const inkSchema = z.object({ ...sizeShape, strokes: z.array(z.array(z.number())) });

export const fixSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  accuracyM: z.number().nonnegative(),
  /** When the receiver made the fix, which is not when it was used. */
  at: momentSchema,
  mocked: z.boolean(),
});
export type Fix = z.infer<typeof fixSchema>;

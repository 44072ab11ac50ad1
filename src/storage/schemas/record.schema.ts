import { z } from 'zod';
import { fixSchema, idSchema, momentSchema, sha256Schema } from './common.schema';
import { jobSchema, stopSchema } from './job.schema';
import { photoSchema, pinSchema } from './photo.schema';
import { profileSchema } from './profile.schema';
import { absenceSchema, initialsSchema, waiverSchema, wordingSchema } from './waiver.schema';

const recordedPhotoSchema = photoSchema
  .pick({
    id: true,
    originalPath: true,
    sha256: true,
    width: true,
    height: true,
    takenAt: true,
    fix: true,
    bearingDeg: true,
  })
  .extend({
    pins: z.array(
      pinSchema
        .pick({ label: true, x: true, y: true, note: true, createdAt: true })
        .extend({ number: z.int().positive() })
    ),
  });
export type RecordedPhoto = z.infer<typeof recordedPhotoSchema>;

const recordedWaiverSchema = waiverSchema
  .pick({ openedAt: true, photosSeen: true, signerName: true, signerRole: true })
  .extend({
    /** `photosSeen` is the sentence that the checkbox showed at signing. */
    statements: waiverSchema.shape.statements.omit({ noPhotos: true }),
    clauses: z.array(
      wordingSchema.extend({
        initials: initialsSchema
          .pick({ method: true, at: true })
          .extend({ inkSha256: sha256Schema }),
      })
    ),
    signatureSha256: sha256Schema,
    signatureDrawnAt: momentSchema,
    signedAt: momentSchema,
    fix: fixSchema.nullable(),
  });

/** record.json: every fact that the seal covers. */
export const recordSchema = z.object({
  format: z.literal(1),
  jobId: idSchema,
  ...jobSchema.pick({
    customerName: true,
    site: true,
    services: true,
    surfaces: true,
    createdAt: true,
    lockedAt: true,
  }).shape,
  business: profileSchema
    .omit({ signature: true })
    .extend({ signatureSha256: sha256Schema.nullable() }),
  stops: z.array(
    stopSchema
      .pick({ kind: true, state: true, noAccess: true })
      .extend({ name: z.string(), photos: z.array(recordedPhotoSchema) })
  ),
  /** Null unless the customer signed. */
  waiver: recordedWaiverSchema.nullable(),
  absence: absenceSchema
    .omit({ noticePhotoId: true, business: true })
    .extend({ noticePhoto: recordedPhotoSchema, unsignedClauses: z.array(wordingSchema) })
    .nullable(),
  /** Door notices photographed for an absence that was never recorded: the customer turned up. */
  earlierNotices: z.array(recordedPhotoSchema),
});
export type ConditionRecord = z.infer<typeof recordSchema>;

import { z } from 'zod';
import { SERVICES } from '@/constants/trade';
import { fixSchema, idSchema, inkSchema, momentSchema } from './common.schema';
import { profileSchema } from './profile.schema';

export const wordingSchema = z.object({
  key: z.string().regex(/^[\w-]+$/),
  title: z.string().min(1),
  body: z.string().min(1),
});

const clauseSchema = wordingSchema.extend({
  enabled: z.boolean(),
  services: z.array(z.enum(SERVICES)),
});
export type Clause = z.infer<typeof clauseSchema>;

const templateSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  clauses: z.array(clauseSchema),
});
export type Template = z.infer<typeof templateSchema>;

/** The first is the default. */
export const templatesSchema = z.tuple([templateSchema], templateSchema);
export type Templates = z.infer<typeof templatesSchema>;

export const initialsSchema = z.object({
  clauseKey: z.string(),
  ink: inkSchema,
  method: z.enum(['drawn', 'applied']),
  at: momentSchema,
});
export type Initials = z.infer<typeof initialsSchema>;

export const SIGNER_ROLES = ['owner', 'tenant', 'manager'] as const;

/** The snapshot that "Start signing" takes, and what the customer has added to it. */
export const waiverSchema = z.object({
  id: idSchema,
  openedAt: momentSchema,
  /** Its logo is a copy in the job's folder. */
  business: profileSchema,
  clauses: z.array(wordingSchema).min(1),
  /** The checkbox shows `photosSeen`, or `noPhotos` while the job has no before photo. */
  statements: z.object({ photosSeen: z.string(), noPhotos: z.string(), consent: z.string() }),
  initials: z.array(initialsSchema),
  photosSeen: z.boolean(),
  signerName: z.string(),
  signerRole: z.enum(SIGNER_ROLES).nullable(),
  signature: inkSchema.nullable(),
  /** The time of the signature's last stroke. `signedAt` is the time of the tap on "Sign". */
  signatureDrawnAt: momentSchema.nullable(),
  signedAt: momentSchema.nullable(),
  fix: fixSchema.nullable(),
});
export type Waiver = z.infer<typeof waiverSchema>;

export const absenceSchema = z.object({
  reason: z.string().min(1),
  noticePhotoId: idSchema,
  /** Its logo is a copy in the job's folder. */
  business: profileSchema,
  at: momentSchema,
  fix: fixSchema.nullable(),
});

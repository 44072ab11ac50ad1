import { z } from 'zod';
import { idSchema, jobSchema, type Job } from '@/storage';
import { beforePhotos } from './job.helper';
import { resolvedStops } from './progress.helper';

const summarySchema = jobSchema
  .pick({
    id: true,
    customerName: true,
    site: true,
    status: true,
    createdAt: true,
    lockedAt: true,
    chemicals: true,
  })
  .extend({
    stops: z.int(),
    resolvedStops: z.int(),
    photos: z.int(),
    unstampedPhotos: z.int(),
    pins: z.int(),
    coverPhotoId: idSchema.nullable(),
    damageTypeIds: z.array(idSchema),
  });
export type JobSummary = z.infer<typeof summarySchema>;

const listedJobSchema = z.discriminatedUnion('status', [
  summarySchema,
  z.object({ id: idSchema, status: z.literal('unreadable') }),
]);
export type ListedJob = z.infer<typeof listedJobSchema>;

export const monthSchema = z.array(listedJobSchema);

export const isReadable = (job: ListedJob): job is JobSummary => job.status !== 'unreadable';

export const summarize = (job: Job): JobSummary => ({
  id: job.id,
  customerName: job.customerName,
  site: job.site,
  status: job.status,
  createdAt: job.createdAt,
  lockedAt: job.lockedAt,
  chemicals: job.chemicals,
  stops: job.stops.length,
  resolvedStops: resolvedStops(job),
  photos: job.photos.length,
  unstampedPhotos: job.photos.filter(photo => !photo.stamp).length,
  pins: job.pins.length,
  coverPhotoId: beforePhotos(job)[0]?.id ?? null,
  damageTypeIds: [...new Set(job.pins.map(pin => pin.typeId))],
});

/** A month's list with some jobs changed, or gone where null; newest first. */
export const withChanges = (
  jobs: ListedJob[],
  changes: Map<string, ListedJob | null>
): ListedJob[] =>
  [...changes.values(), ...jobs.filter(job => !changes.has(job.id))]
    .filter(job => job !== null)
    .sort((a, b) => (a.id < b.id ? 1 : -1));

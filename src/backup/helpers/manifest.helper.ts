import { z } from 'zod';
import { countOf, dotted } from '@/helpers/text.helper';
import { formatBytes } from '@/helpers/units.helper';
import { idSchema, momentSchema, settingsSchema, sha256Schema, type Settings } from '@/storage';

/** At the top of the ZIP, beside the contents of the data folder. */
export const MANIFEST = 'asfound-backup.json';

/** The manifest of a restored data folder, until the app has first opened it. */
export const JUST_RESTORED = 'just-restored.json';

const listedFileSchema = z.object({ path: z.string(), size: z.int(), sha256: sha256Schema });
export type ListedFile = z.infer<typeof listedFileSchema>;
export type SizedFile = Pick<ListedFile, 'path' | 'size'>;

const flawSchema = z.object({
  path: z.string(),
  /** 'damaged': a document's newest generation is invalid. 'unreadable': all of them are. */
  problem: z.enum(['altered', 'missing', 'damaged', 'unreadable']),
  /** For the user: "Alder residence, Front, before photo 2". */
  subject: z.string(),
});
export type Flaw = z.infer<typeof flawSchema>;

const outlineSchema = z.object({
  id: idSchema,
  locked: z.boolean(),
  photos: z.int(),
  /** A fingerprint of each piece of work in the job. */
  work: z.array(z.string()),
});
export type JobOutline = z.infer<typeof outlineSchema>;

/** Omits `backedUpLockedJobIds`, which a restore derives from the manifest's `jobs`. */
export const manifestSettingsSchema = settingsSchema.omit({ backedUpLockedJobIds: true });

// `files` has each file's hash as it was when backed up, while a job has its photos' hashes as they
// were when taken. A file that fails the first was damaged in the ZIP. One that fails only the
// second was already altered on the phone, and is among `flaws`.
export const manifestSchema = z.object({
  createdAt: momentSchema,
  appVersion: z.string(),
  businessName: z.string().nullable(),
  settings: manifestSettingsSchema,
  jobs: z.array(outlineSchema),
  flaws: z.array(flawSchema),
  files: z.array(listedFileSchema),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** The settings that record `manifest` as this phone's last backup. */
export const getLastBackupSettings = (manifest: Manifest): Partial<Settings> => ({
  lastBackupAt: manifest.createdAt,
  backedUpLockedJobIds: manifest.jobs.filter(job => job.locked).map(job => job.id),
});

export const bytesOf = (files: SizedFile[]): number =>
  files.reduce((sum, file) => sum + file.size, 0);

/** The path of a file that only one list has, or whose sizes differ. */
export const firstDifference = (expected: SizedFile[], found: SizedFile[]): string | undefined => {
  const sizes = new Map(expected.map(({ path, size }) => [path, size]));
  for (const { path, size } of found) {
    if (sizes.get(path) !== size) return path;
    sizes.delete(path);
  }
  return [...sizes.keys()][0];
};

export const contentsOf = ({ jobs, files }: Manifest) => ({
  jobs: jobs.length,
  locked: jobs.filter(job => job.locked).length,
  photos: jobs.reduce((sum, job) => sum + job.photos, 0),
  bytes: bytesOf(files),
});

/** `12 jobs · 340 photos · 1.4 GB` */
export const describeContents = (manifest: Manifest): string => {
  const { jobs, photos, bytes } = contentsOf(manifest);
  return dotted(countOf(jobs, 'job'), countOf(photos, 'photo'), formatBytes(bytes));
};

export const describeFlaw = ({ subject, problem }: Flaw): string => `${subject}: ${problem}`;

const MOST_LINES = 50;

/** Few enough lines to draw at once. */
export const shortened = (lines: string[]): string[] =>
  lines.length > MOST_LINES
    ? [...lines.slice(0, MOST_LINES), `And ${lines.length - MOST_LINES} more`]
    : lines;

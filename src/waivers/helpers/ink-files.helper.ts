import type { Ink, Moment } from '@/interfaces';
import type { Fix, Job } from '@/storage';
import { initialsFor, sealedBusinessOf } from './waiver.helper';

interface InkFile {
  /** Without an extension: `signatures/customer`, `initials/03-plants`. */
  basePath: string;
  ink: Ink;
  /** Null for the contractor's signature, which is drawn once for all jobs. */
  at: Moment | null;
  fix: Fix | null;
}

export const INK_PATHS = {
  customer: 'signatures/customer',
  contractor: 'signatures/contractor',
  initials: (index: number, key: string) => `initials/${String(index + 1).padStart(2, '0')}-${key}`,
};

/** The ink that a job's seal covers. Before the lock there is none. */
export const inkFilesOf = (job: Job): InkFile[] => {
  const files: InkFile[] = [];
  const waiver = job.waiver?.signedAt ? job.waiver : null;
  if (waiver?.signature) {
    const { signature: ink, signedAt: at, fix } = waiver;
    files.push({ basePath: INK_PATHS.customer, ink, at, fix });
  }
  const ink = sealedBusinessOf(job)?.signature;
  if (ink) files.push({ basePath: INK_PATHS.contractor, ink, at: null, fix: null });
  waiver?.clauses.forEach(({ key }, index) => {
    const initials = initialsFor(waiver, key);
    const basePath = INK_PATHS.initials(index, key);
    if (initials) files.push({ basePath, ink: initials.ink, at: initials.at, fix: null });
  });
  return files;
};

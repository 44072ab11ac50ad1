import { pairsOf } from '@/jobs';
import type { Job, Photo } from '@/storage';
import type { Output } from '../constants/outputs';

/** The user-facing reason why `output` is unavailable for `job`, or null if it is available. */
export const getDisabledReason = (output: Output, job: Job, hasPlan: boolean): string | null => {
  switch (output) {
    case 'report': {
      const hasResolvedStop = job.stops.some(stop => stop.state !== 'missing');
      return hasResolvedStop || job.chemicals.length > 0 ? null : 'Nothing is recorded yet';
    }
    case 'waiver':
      return job.lockedAt ? null : 'The waiver is not signed yet';
    case 'pairsPdf':
    case 'pairImages':
      return pairsOf(job).length > 0 ? null : 'No after shots yet';
    case 'pins':
      return job.pins.length > 0 ? null : 'No damage is pinned';
    case 'zip':
      if (!hasPlan) return 'Needs a plan';
      // `sha256sum -c` rejects an empty SHA256SUMS, so at least one hashed file is required.
      return job.photos.length > 0 || job.lockedAt ? null : 'No photos yet';
  }
};

/** JPEG size of a detailed scene at the stamped copy's quality. */
const STAMP_BYTES_PER_PIXEL = 0.2;
const PAIR_IMAGE_BYTES = 1e6;
/** Left free after an export, so that saving a job still succeeds. */
const RESERVED_BYTES = 20e6;

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

const estimateStampBytes = ({ stamp }: Photo) =>
  stamp ? stamp.width * stamp.height * STAMP_BYTES_PER_PIXEL : 0;

/** Estimates the size of `output` from the job document alone, without file I/O. */
export const estimateOutputBytes = (output: Output, job: Job): number => {
  if (output === 'pins') return 0;
  if (output === 'pairImages') return pairsOf(job).length * PAIR_IMAGE_BYTES;
  const originalBytes = output === 'zip' ? sumValues(job.photos.map(photo => photo.bytes)) : 0;
  return originalBytes + sumValues(job.photos.map(estimateStampBytes));
};

/** Peak disk usage. The ZIP (staging) and paired images (preview cache) are stored twice. */
export const estimateRequiredBytes = (outputs: readonly Output[], job: Job): number => {
  const peakBytes = outputs.map(output => {
    const copyCount = output === 'zip' || output === 'pairImages' ? 2 : 1;
    return copyCount * estimateOutputBytes(output, job);
  });
  return RESERVED_BYTES + sumValues(peakBytes);
};

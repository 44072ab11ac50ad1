import { inkText } from '@/helpers/ink.helper';
import type { Moment } from '@/interfaces';
import { jobFile } from '@/jobs';
import type { FileStatus, Fix, HashedFile } from '@/storage';
import { INK_PATHS, type CheckedInk } from '@/waivers';
import type { ExportPhoto, ExportSource } from '../interfaces/export-source.interface';
import { statusOfText } from './problems.helper';

interface Metadata {
  description: string;
  takenAt?: Moment | null;
  fix?: Fix | null;
  bearingDeg?: number | null;
}

/** A file with a recorded hash. `path` is relative to the root of the ZIP. */
export interface EvidenceFile extends HashedFile, Metadata {
  status: FileStatus;
  content: { sourcePath: string } | { text: string };
}

interface RecordedInk extends Metadata {
  basePath: string;
  sha256: string;
  checkedInk: CheckedInk | null | undefined;
}

/** Reads the record rather than the job, so that ink removed from the job is listed as missing. */
const listRecordedInks = ({ record: { waiver, business }, ink }: ExportSource): RecordedInk[] => {
  const inks: RecordedInk[] = [];
  if (waiver) {
    inks.push({
      basePath: INK_PATHS.customer,
      description: 'Customer’s signature',
      sha256: waiver.signatureSha256,
      checkedInk: ink.customer,
      takenAt: waiver.signedAt,
      fix: waiver.fix,
    });
  }
  if (business.signatureSha256) {
    inks.push({
      basePath: INK_PATHS.contractor,
      description: 'Contractor’s signature',
      sha256: business.signatureSha256,
      checkedInk: ink.contractor,
    });
  }
  waiver?.clauses.forEach(({ key, title, initials }, index) => {
    inks.push({
      basePath: INK_PATHS.initials(index, key),
      description: `Initials for “${title}”, ${initials.method}`,
      sha256: initials.inkSha256,
      checkedInk: ink.initials[key],
      takenAt: initials.at,
    });
  });
  return inks;
};

const describeJobFile = (
  { workspace, job }: ExportSource,
  { path, sha256 }: HashedFile,
  status: FileStatus,
  metadata: Metadata
): EvidenceFile => ({
  ...metadata,
  path,
  sha256,
  status,
  content: { sourcePath: jobFile(workspace, job.id, path) },
});

const getPhotoMetadata = ({ title, takenAt, fix, bearingDeg }: ExportPhoto, variant: string) => ({
  description: `${title}: ${variant}`,
  takenAt,
  fix,
  bearingDeg,
});

const listPhotoFiles = (source: ExportSource): EvidenceFile[] => {
  const photos = [...source.photos.values()];
  const originals = photos.map(photo => {
    const file = { path: photo.originalPath, sha256: photo.sha256 };
    return describeJobFile(source, file, photo.originalStatus, getPhotoMetadata(photo, 'original'));
  });
  const stampedCopies = photos.flatMap(photo => {
    const metadata = getPhotoMetadata(photo, 'stamped copy');
    return photo.stamp ? [describeJobFile(source, photo.stamp, photo.copyStatus, metadata)] : [];
  });
  return [...originals, ...stampedCopies];
};

/** The seal covers the hash of the strokes, so each PNG is accompanied by its strokes as JSON. */
const listInkFiles = (source: ExportSource): EvidenceFile[] =>
  listRecordedInks(source).flatMap(({ basePath, sha256, checkedInk, ...metadata }) => {
    const image = source.inkImages.find(({ path }) => path === `${basePath}.png`);
    const strokes = {
      ...metadata,
      description: `${metadata.description}: pen strokes`,
      path: `${basePath}.json`,
      sha256,
      status: statusOfText(checkedInk),
      content: { text: checkedInk ? inkText(checkedInk.ink) : '' },
    };
    return image ? [describeJobFile(source, image, image.status, metadata), strokes] : [strokes];
  });

const listLogoFiles = (source: ExportSource): EvidenceFile[] => {
  const { logo } = source.record.business;
  if (!logo || !source.logo) return [];
  return [describeJobFile(source, logo, source.logo.status, { description: 'Business logo' })];
};

/** Every hashed file of the ZIP. An unsealed job has only photos: no ink, logo or record.json. */
export const listEvidenceFiles = (source: ExportSource): EvidenceFile[] => {
  const { job, record, seal } = source;
  if (!job.seal) return listPhotoFiles(source);
  const recordFile = {
    description: 'Sealed record',
    path: 'record.json',
    sha256: job.seal.sha256,
    status: statusOfText(seal),
    content: { text: job.seal.text },
    takenAt: record.lockedAt,
    fix: (record.waiver ?? record.absence)?.fix,
  };
  return [...listPhotoFiles(source), ...listInkFiles(source), ...listLogoFiles(source), recordFile];
};

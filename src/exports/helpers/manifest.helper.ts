import type { ExportSource } from '../interfaces/export-source.interface';
import type { EvidenceFile } from './evidence-files.helper';
import { describeWaiverStatus } from './waiver-status.helper';

const toManifestEntry = ({ path, description, sha256, status, fix, ...file }: EvidenceFile) => ({
  path,
  description,
  sha256,
  takenAt: file.takenAt ?? null,
  location: fix ? { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM } : null,
  ...(fix?.mocked ? { locationSimulated: true } : {}),
  bearingDeg: file.bearingDeg ?? null,
  status,
});

export const formatManifest = (source: ExportSource, files: EvidenceFile[]): string => {
  const { record } = source;
  const manifest = {
    format: 1,
    app: `Asfound ${source.workspace.services.system.appVersion}`,
    exportedAt: source.exportedAt,
    jobId: record.jobId,
    business: record.business.name,
    customerName: record.customerName,
    site: record.site,
    waiver: describeWaiverStatus(record),
    lockedAt: record.lockedAt,
    seal: source.seal?.sha256 ?? null,
    stops: record.stops.map(({ name, state, noAccess }) => ({ name, state, noAccess })),
    problems: source.problems,
    files: files.map(toManifestEntry),
  };
  return `${JSON.stringify(manifest, null, 2)}\n`;
};

/** Lists the recorded hashes, so `sha256sum -c` fails on an altered or missing file. */
export const formatChecksums = (files: EvidenceFile[]): string =>
  files.map(({ sha256, path }) => `${sha256}  ${path}\n`).join('');

import { Refusal } from '@/helpers/errors.helper';
import type { Services } from '@/interfaces';
import { listTree } from '@/storage';
import { listEvidenceFiles } from '../helpers/evidence-files.helper';
import { formatChecksums, formatManifest } from '../helpers/manifest.helper';
import { encodePinsCsv } from '../helpers/pins-csv.helper';
import { formatReadme } from '../helpers/readme.helper';
import { mapAFewAtATime } from '../helpers/steps.helper';
import type { ExportSource, StepOptions } from '../interfaces/export-source.interface';

const ZIP_DIRECTORIES = ['originals', 'stamped', 'signatures', 'initials'];
/** The fraction of the step's progress assigned to staging; archiving takes the rest. */
const STAGING_FRACTION = 0.25;

const stageContents = async (source: ExportSource, directory: string, options: StepOptions) => {
  const { files } = source.workspace.services;
  const evidenceFiles = listEvidenceFiles(source);
  for (const name of ZIP_DIRECTORIES) await files.makeFolder(`${directory}/${name}`);
  await mapAFewAtATime(
    evidenceFiles.filter(({ status }) => status !== 'missing'),
    ({ path, content }) =>
      'text' in content
        ? files.writeText(`${directory}/${path}`, content.text)
        : files.copy(content.sourcePath, `${directory}/${path}`),
    options
  );
  await files.writeText(`${directory}/manifest.json`, formatManifest(source, evidenceFiles));
  await files.writeText(`${directory}/SHA256SUMS`, formatChecksums(evidenceFiles));
  await files.writeText(`${directory}/README.txt`, formatReadme(source));
  await files.appendBytes(`${directory}/pins.csv`, encodePinsCsv(source));
};

/** The iOS archiver ignores write errors, so entry sizes are compared with the staged files. */
const verifyEntries = async (services: Services, zipPath: string, stagingDirectory: string) => {
  const entries = await services.archive.entries(zipPath);
  const entrySizes = new Map(entries.map(({ path, size }) => [path, size]));
  const stagedFiles = await listTree(services.files, stagingDirectory);
  if (stagedFiles.some(({ path, size }) => entrySizes.get(path) !== size)) {
    throw new Refusal('The ZIP came out incomplete. Free some space and try again.');
  }
};

/** Stages the contents first: the native archiver keeps subdirectories only for a whole directory. */
export const writeEvidenceZip = async (
  source: ExportSource,
  zipPath: string,
  { signal, onProgress }: StepOptions
): Promise<void> => {
  const { services } = source.workspace;
  const stagingDirectory = `${zipPath}.staging`;
  await stageContents(source, stagingDirectory, {
    signal,
    onProgress: (completed, total) => onProgress?.((STAGING_FRACTION * completed) / total, 1),
  });
  await services.archive.zip(stagingDirectory, zipPath, {
    signal,
    onProgress: fraction => onProgress?.(STAGING_FRACTION + (1 - STAGING_FRACTION) * fraction, 1),
  });
  await verifyEntries(services, zipPath, stagingDirectory);
};

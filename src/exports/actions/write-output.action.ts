import { OUTPUT_NAMES, type Output } from '../constants/outputs';
import { buildFileName } from '../helpers/file-name.helper';
import { encodePinsCsv } from '../helpers/pins-csv.helper';
import { startStep } from '../helpers/progress.helper';
import type { ExportStep, OutputFile, RunOptions } from '../interfaces/export-run.interface';
import type { ExportSource, StepOptions } from '../interfaces/export-source.interface';
import { writePairsPdf, writeReportPdf, writeWaiverPdf } from '../pdf';
import { writeEvidenceZip } from './write-evidence-zip.action';
import { writePairImages } from './write-pair-images.action';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv', zip: 'application/zip' };

interface FileWriter {
  step: ExportStep;
  suffix: string;
  extension: keyof typeof MIME_TYPES;
  writeFile: (source: ExportSource, path: string, options: StepOptions) => Promise<void>;
}

const FILE_WRITERS: Record<Exclude<Output, 'pairImages'>, FileWriter> = {
  report: {
    step: { label: 'Building the report', unit: 'Photo' },
    suffix: 'report',
    extension: 'pdf',
    writeFile: writeReportPdf,
  },
  waiver: {
    step: { label: 'Building the waiver', unit: 'Photo' },
    suffix: 'waiver',
    extension: 'pdf',
    writeFile: writeWaiverPdf,
  },
  pairsPdf: {
    step: { label: 'Building before and after', unit: 'Photo' },
    suffix: 'before-after',
    extension: 'pdf',
    writeFile: writePairsPdf,
  },
  pins: {
    step: { label: 'Listing the pins' },
    suffix: 'pins',
    extension: 'csv',
    writeFile: (source, path) =>
      source.workspace.services.files.appendBytes(path, encodePinsCsv(source)),
  },
  zip: {
    step: { label: 'Packing the ZIP' },
    suffix: 'evidence',
    extension: 'zip',
    writeFile: writeEvidenceZip,
  },
};

/** Writes the files of `output` into `directory`, which must exist. */
export const writeOutput = async (
  source: ExportSource,
  { output, directory }: { output: Output; directory: string },
  runOptions: RunOptions
): Promise<OutputFile[]> => {
  if (output === 'pairImages') {
    const step = { label: 'Drawing the pairs', unit: 'Pair' };
    return writePairImages(source, directory, startStep(step, runOptions));
  }
  const { step, suffix, extension, writeFile } = FILE_WRITERS[output];
  const name = buildFileName(source.record, suffix, extension);
  await writeFile(source, `${directory}/${name}`, startStep(step, runOptions));
  return [{ output, name, title: OUTPUT_NAMES[output], mimeType: MIME_TYPES[extension] }];
};

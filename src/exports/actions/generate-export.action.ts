import { hasPlan } from '@/billing';
import { Refusal } from '@/helpers/errors.helper';
import { formatBytes } from '@/helpers/units.helper';
import { readJob } from '@/jobs';
import { explainFailure, type Job, type Workspace } from '@/storage';
import { ensureInkImages } from '@/waivers';
import { createRun } from '../api/runs.api';
import { OUTPUT_NAMES, OUTPUTS, type Output } from '../constants/outputs';
import { estimateRequiredBytes, getDisabledReason } from '../helpers/outputs.helper';
import { startStep } from '../helpers/progress.helper';
import { stopIfCanceled, unlessCanceled } from '../helpers/steps.helper';
import type {
  ExportedFile,
  ExportRun,
  OutputFile,
  RunOptions,
} from '../interfaces/export-run.interface';
import { attemptStamps, gatherExport } from './gather-export.action';
import { writeOutput } from './write-output.action';
import { describeSkippedPairs } from './write-pair-images.action';

interface Input extends RunOptions {
  jobId: string;
  outputs: readonly Output[];
}

const validateOutputs = async (workspace: Workspace, job: Job, outputs: Output[]) => {
  if (outputs.length === 0) throw new Refusal('Choose something to export.');
  const isPaid = await hasPlan(workspace);
  for (const output of outputs) {
    const reason = getDisabledReason(output, job, isPaid);
    if (reason) throw new Refusal(`${OUTPUT_NAMES[output]}: ${reason.toLowerCase()}.`);
  }
};

const checkFreeSpace = async (workspace: Workspace, requiredBytes: number) => {
  const freeBytes = await workspace.services.disk.freeBytes();
  if (freeBytes !== null && freeBytes < requiredBytes) {
    throw new Refusal(
      `This export needs about ${formatBytes(requiredBytes)} of storage, and ${formatBytes(freeBytes)} is free. Free some space and try again.`
    );
  }
};

/** Stamped copies and ink PNGs are rendered in the background, and may still be queued. */
const waitForDerivedFiles = async (workspace: Workspace, job: Job, input: Input) => {
  if (job.photos.some(photo => !photo.stamp)) {
    startStep({ label: 'Finishing the stamps' }, input);
    await unlessCanceled(attemptStamps(workspace, job.id), input.signal);
  }
  if (input.outputs.includes('zip')) {
    await unlessCanceled(ensureInkImages(workspace, job.id), input.signal);
  }
};

/** Writes every one of `input.outputs` into a new directory, or rejects and leaves no file. */
export const generateExport = async (workspace: Workspace, input: Input): Promise<ExportRun> => {
  const { files } = workspace.services;
  const outputs = OUTPUTS.filter(output => input.outputs.includes(output));
  const job = await readJob(workspace, input.jobId);
  await validateOutputs(workspace, job, outputs);
  await checkFreeSpace(workspace, estimateRequiredBytes(outputs, job));

  const { workDirectory, outputDirectory, createWorkDirectory } = createRun(workspace, job.id);
  try {
    await waitForDerivedFiles(workspace, job, input);
    await createWorkDirectory();
    const source = await gatherExport(workspace, job.id, {
      ...startStep({ label: 'Checking the hashes', unit: 'Photo' }, input),
      workDirectory,
    });
    const outputFiles: OutputFile[] = [];
    for (const output of outputs) {
      outputFiles.push(...(await writeOutput(source, { output, directory: workDirectory }, input)));
    }
    // Only 'pairImages' can produce no file.
    if (outputFiles.length === 0) {
      throw new Refusal(
        'Each pair has a photo that could not be stamped, is missing or has been altered.'
      );
    }

    const exportedFiles: ExportedFile[] = [];
    await files.makeFolder(outputDirectory);
    for (const file of outputFiles) {
      const path = `${outputDirectory}/${file.name}`;
      await files.move(`${workDirectory}/${file.name}`, path);
      const bytes = await files.size(path);
      exportedFiles.push({ ...file, path, bytes, watermark: source.watermark });
    }
    stopIfCanceled(input.signal);
    const skipped = outputs.includes('pairImages') ? describeSkippedPairs(source) : [];
    return { files: exportedFiles, evidence: source, warnings: [...source.problems, ...skipped] };
  } catch (error) {
    // Must precede the cleanup, which frees the space that `explainFailure` measures.
    const message = await explainFailure(workspace.services, error);
    await Promise.allSettled([files.remove(outputDirectory)]);
    // Normalizes each service's own abort error to the code 'cancelled'.
    stopIfCanceled(input.signal);
    throw new Refusal(message);
  } finally {
    await Promise.allSettled([files.remove(workDirectory)]);
  }
};

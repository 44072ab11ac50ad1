import { renderPair } from '@/jobs';
import { buildPairImageName } from '../helpers/file-name.helper';
import { stopIfCanceled } from '../helpers/steps.helper';
import type { OutputFile } from '../interfaces/export-run.interface';
import type { ExportSource, StepOptions } from '../interfaces/export-source.interface';

const isRenderable = ({ before, after }: ExportSource['pairs'][number]) =>
  before.copy !== null && after.copy !== null;

/** One warning per pair in which a photo has neither an intact original nor an intact copy. */
export const describeSkippedPairs = ({ pairs }: ExportSource): string[] =>
  pairs
    .filter(pair => !isRenderable(pair))
    .map(({ before }) => `${before.title}: no paired image could be made.`);

/** Copies each pair's preview image into `directory`, so the export equals the preview. */
export const writePairImages = async (
  { workspace, job, record, pairs }: ExportSource,
  directory: string,
  { signal, onProgress }: StepOptions
): Promise<OutputFile[]> => {
  const outputFiles: OutputFile[] = [];
  for (const [index, pair] of pairs.entries()) {
    stopIfCanceled(signal);
    if (isRenderable(pair)) {
      const name = buildPairImageName(record, pair.after, index);
      const title = `${pair.before.title} pair`;
      const previewPath = await renderPair(workspace, { jobId: job.id, beforeId: pair.before.id });
      await workspace.services.files.copy(previewPath, `${directory}/${name}`);
      outputFiles.push({ output: 'pairImages', name, title, mimeType: 'image/jpeg' });
    }
    onProgress?.(index + 1, pairs.length);
  }
  return outputFiles;
};

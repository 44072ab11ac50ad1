import { generationPath, readLatest, type DocumentSpec } from '@/storage';
import type { TestApp } from './app';

/** Empties the document's newest generation, as a power loss before the flush would. */
export const tearLatestSave = async ({ services }: TestApp, spec: DocumentSpec<unknown>) => {
  const { highest } = await readLatest(services.files, spec);
  await services.files.writeText(generationPath(spec, highest), '');
};

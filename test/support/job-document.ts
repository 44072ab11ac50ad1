import { jobFile } from '@/jobs';
import type { TestApp } from './app';

/** Applies `edit` to the text of every stored generation. A running app keeps what it has loaded. */
export const editJobDocument = async (
  { workspace, services: { files } }: TestApp,
  job: { id: string },
  edit: (text: string) => string
) => {
  for (const { name } of await files.list(jobFile(workspace, job.id, ''))) {
    const path = jobFile(workspace, job.id, name);
    if (name.endsWith('.json')) await files.writeText(path, edit(await files.readText(path)));
  }
};

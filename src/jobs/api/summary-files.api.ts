import { newId } from '@/helpers/id.helper';
import { readLatest, type Workspace } from '@/storage';
import { monthSchema, summarize, withChanges, type ListedJob } from '../helpers/summary.helper';
import { jobSpec, listJobIds } from './job-paths.api';

// A month's summaries are one file. A mark is written before a job changes and removed once that
// file has caught up, so a crash between the two writes leaves word of which job to read again.

export interface StaleMark {
  jobId: string;
  path: string;
}

const marksFolder = (workspace: Workspace) => `${workspace.indexFolder}/stale`;
const monthFile = (workspace: Workspace, month: string) => `${workspace.indexFolder}/${month}.json`;

export const listStaleMarks = async (workspace: Workspace): Promise<StaleMark[]> =>
  (await workspace.services.files.list(marksFolder(workspace))).map(({ name }) => ({
    jobId: name.slice(0, name.indexOf('.')),
    path: `${marksFolder(workspace)}/${name}`,
  }));

export const writeStaleMark = async (workspace: Workspace, jobId: string): Promise<StaleMark> => {
  const path = `${marksFolder(workspace)}/${jobId}.${newId()}`;
  await workspace.services.files.makeFolder(marksFolder(workspace));
  await workspace.services.files.writeText(path, '');
  return { jobId, path };
};

const summarizeFromDisk = async (workspace: Workspace, id: string): Promise<ListedJob | null> => {
  try {
    const { data } = await readLatest(workspace.services.files, jobSpec(workspace.dataFolder, id));
    return data && summarize(data);
  } catch {
    return { id, status: 'unreadable' };
  }
};

/** Reads a month's file and corrects the marked jobs, or rebuilds it when it is missing or torn. */
export const readMonth = async (workspace: Workspace, month: string, marks: StaleMark[]) => {
  const { files } = workspace.services;
  const stored = await files
    .readText(monthFile(workspace, month))
    .then(text => monthSchema.parse(JSON.parse(text)))
    .catch(() => null);
  const ids = stored
    ? [
        ...marks.map(mark => mark.jobId),
        ...stored.filter(job => job.status === 'unreadable').map(job => job.id),
      ]
    : await listJobIds(files, workspace.dataFolder, month);

  const changes = new Map<string, ListedJob | null>();
  for (const id of ids) changes.set(id, await summarizeFromDisk(workspace, id));
  return { jobs: withChanges(stored ?? [], changes), corrected: changes.size + marks.length > 0 };
};

export const writeMonth = async (
  workspace: Workspace,
  month: string,
  jobs: ListedJob[],
  caughtUp: StaleMark[]
): Promise<void> => {
  const { files } = workspace.services;
  await files.makeFolder(workspace.indexFolder);
  await files.writeText(monthFile(workspace, month), JSON.stringify(jobs));
  for (const mark of caughtUp) await files.remove(mark.path);
};

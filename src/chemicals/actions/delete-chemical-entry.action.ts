import type { ChemicalEntry, Job, Workspace } from '@/storage';
import { updateLog } from '../api/log.api';

interface Input {
  jobId: string;
  entry: ChemicalEntry;
}

const without = (entries: ChemicalEntry[], { id }: ChemicalEntry) =>
  entries.filter(entry => entry.id !== id);

export const deleteChemicalEntry = (workspace: Workspace, { jobId, entry }: Input): Promise<Job> =>
  updateLog(workspace, jobId, entries => without(entries, entry));

export const restoreChemicalEntry = (workspace: Workspace, { jobId, entry }: Input): Promise<Job> =>
  updateLog(workspace, jobId, entries => [...without(entries, entry), entry]);

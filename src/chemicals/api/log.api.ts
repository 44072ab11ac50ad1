import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/helpers/errors.helper';
import { updateJob } from '@/jobs';
import type { ChemicalEntry, Job, Workspace } from '@/storage';
import { byDate } from '../helpers/totals.helper';

export const entryIn = (entries: ChemicalEntry[], entryId: string): ChemicalEntry => {
  const entry = entries.find(({ id }) => id === entryId);
  if (!entry) throw new Refusal('This entry has been deleted.');
  return entry;
};

/** Changes a job's log, which is kept oldest first. `change` gives a new list. */
export const updateLog = (
  workspace: Workspace,
  jobId: string,
  change: (entries: ChemicalEntry[]) => ChemicalEntry[]
): Promise<Job> =>
  updateJob(workspace, jobId, job => {
    const chemicals = change(job.chemicals).sort(byDate);
    if (chemicals.length > LIMITS.chemicalEntriesPerJob) {
      throw new Refusal(`A job holds at most ${LIMITS.chemicalEntriesPerJob} chemical entries.`);
    }
    return { ...job, chemicals };
  });

import { finishTransfers } from '@/backup';
import { followPlan } from '@/billing';
// Not through the index, which would load the PDF library before the first screen.
import { clearOldRuns } from '@/exports/api/runs.api';
import type { Services } from '@/interfaces';
import { finishDeletions, resumeStamping } from '@/jobs';
import { loadSettings } from '@/profile';
import { openWorkspace, type Workspace } from '@/storage';

/** Opens the data, finishes what a crash interrupted, and starts the background work. */
export const launch = async (services: Services, tell: Workspace['tell']): Promise<Workspace> => {
  const workspace = await openWorkspace(services, tell);
  await Promise.all([loadSettings(workspace), finishDeletions(workspace)]);
  await finishTransfers(workspace);
  followPlan(workspace);
  resumeStamping(workspace);
  clearOldRuns(workspace);
  return workspace;
};

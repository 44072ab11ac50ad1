import { updateJob } from '@/jobs';
import type { Job, Workspace } from '@/storage';

interface TemplateInput {
  jobId: string;
  templateId: string;
}

interface ClauseInput extends TemplateInput {
  clauseKey: string;
  enabled: boolean;
}

export const selectTemplate = (
  workspace: Workspace,
  { jobId, templateId }: TemplateInput
): Promise<Job> => updateJob(workspace, jobId, job => ({ ...job, templateId }));

/** Switches a clause of `templateId` on or off for this job only. */
export const overrideClause = (
  workspace: Workspace,
  { jobId, templateId, clauseKey, enabled }: ClauseInput
): Promise<Job> =>
  updateJob(workspace, jobId, job => ({
    ...job,
    clauseOverrides: {
      ...job.clauseOverrides,
      [templateId]: { ...job.clauseOverrides[templateId], [clauseKey]: enabled },
    },
  }));

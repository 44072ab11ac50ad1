import { Refusal } from '@/helpers/errors.helper';
import { newId } from '@/helpers/id.helper';
import { refuseIfLocked, updateJob } from '@/jobs';
import type { Job, Workspace } from '@/storage';
import { snapshotBusiness } from '../api/business.api';
import { readTemplates } from '../api/templates.api';
import { STATEMENTS } from '../constants/wording';
import { clausesFor, templateOrDefault, type Switched } from '../helpers/template.helper';
import { CLAUSE_NEEDED, refuseIfUnwalked, UNFILLED } from '../helpers/waiver.helper';

interface Input {
  jobId: string;
  /** In place of the job's template. */
  templateId?: string;
  switched?: Switched;
}

/** Takes the snapshot. One that is already open stays as it is. */
export const startSigning = (
  workspace: Workspace,
  { jobId, templateId, switched = {} }: Input
): Promise<Job> =>
  updateJob(workspace, jobId, async job => {
    refuseIfLocked(job);
    refuseIfUnwalked(job);
    if (job.waiver) return job;

    const openedAt = workspace.services.clock.now();
    const templates = await readTemplates(workspace);
    const template = templateOrDefault(templates, templateId ?? job.templateId);
    const clauses = clausesFor(template, job.services, switched)
      .filter(clause => clause.enabled)
      .map(({ key, title, body }) => ({ key, title, body }));
    if (clauses.length === 0) throw new Refusal(CLAUSE_NEEDED);

    const business = await snapshotBusiness(workspace, jobId);
    return {
      ...job,
      templateId: template.id,
      waiver: { id: newId(), openedAt, business, clauses, statements: STATEMENTS, ...UNFILLED },
    };
  });

export const discardSnapshot = (workspace: Workspace, jobId: string): Promise<Job> =>
  updateJob(workspace, jobId, job => {
    refuseIfLocked(job);
    return job.waiver ? { ...job, waiver: null } : job;
  });

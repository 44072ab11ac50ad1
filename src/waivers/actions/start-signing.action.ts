import { Refusal } from '@/helpers/errors.helper';
import { newId } from '@/helpers/id.helper';
import { refuseIfLocked, updateJob } from '@/jobs';
import type { Job, Workspace } from '@/storage';
import { snapshotBusiness } from '../api/business.api';
import { verifyOriginals } from '../api/originals.api';
import { readTemplates } from '../api/templates.api';
import { STATEMENTS } from '../constants/wording';
import { clausesFor, templateOrDefault } from '../helpers/template.helper';
import { CLAUSE_NEEDED, refuseIfUnwalked, UNFILLED } from '../helpers/waiver.helper';

/** Takes the snapshot. One that is already open stays as it is. */
export const startSigning = (workspace: Workspace, { jobId }: { jobId: string }): Promise<Job> =>
  updateJob(workspace, jobId, async job => {
    refuseIfLocked(job);
    refuseIfUnwalked(job);
    if (job.waiver) return job;

    const openedAt = workspace.services.clock.now();
    const templates = await readTemplates(workspace);
    const template = templateOrDefault(templates, job.templateId);
    const clauses = clausesFor(template, job.services, job.clauseOverrides[template.id])
      .filter(clause => clause.enabled)
      .map(({ key, title, body }) => ({ key, title, body }));
    if (clauses.length === 0) throw new Refusal(CLAUSE_NEEDED);
    await verifyOriginals(workspace, job);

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

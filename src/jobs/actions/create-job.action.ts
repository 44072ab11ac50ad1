import { newDatedId } from '@/helpers/id.helper';
import { accept } from '@/helpers/input.helper';
import type { Job, Workspace } from '@/storage';
import { insertJob } from '../api/jobs.api';
import { jobDetailsSchema, stopsFor, type JobDetails } from '../helpers/job-details.helper';

export const createJob = async (workspace: Workspace, input: JobDetails): Promise<Job> => {
  const details = accept(jobDetailsSchema, input);
  const createdAt = workspace.services.clock.now();
  return insertJob(workspace, {
    id: newDatedId(createdAt),
    ...details,
    clauseOverrides: {},
    status: 'draft',
    createdAt,
    lockedAt: null,
    stops: stopsFor(details.services),
    photos: [],
    pins: [],
    waiver: null,
    absence: null,
    absenceReasonDraft: '',
    seal: null,
    inkImages: [],
    chemicals: [],
  });
};

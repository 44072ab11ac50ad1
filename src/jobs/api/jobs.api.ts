import { Refusal } from '@/helpers/errors.helper';
import {
  perWorkspace,
  workspaceDocument,
  type Job,
  type StoredDocument,
  type Workspace,
} from '@/storage';
import { applyJobRules } from '../helpers/job-rules.helper';
import { jobCacheFolder, jobSpec } from './job-paths.api';
import { keepingSummary } from './summaries.api';

export const jobKey = (jobId: string) => ['job', jobId];

const openJobs = perWorkspace(() => new Map<string, StoredDocument<Job>>());

/** A fallback must neither unlock a job nor name a dropped photo, whose files are then removed. */
const isFinalChange = (before: Job | null, after: Job): boolean => {
  const locksJob = !before?.lockedAt && after.lockedAt !== null;
  const keptPhotoIds = new Set(after.photos.map(photo => photo.id));
  const dropsPhoto = before?.photos.some(photo => !keptPhotoIds.has(photo.id)) ?? false;
  return locksJob || dropsPhoto;
};

const jobDocument = (workspace: Workspace, jobId: string): StoredDocument<Job> => {
  const document: StoredDocument<Job> =
    openJobs(workspace).get(jobId) ??
    workspaceDocument(workspace, jobKey(jobId), {
      ...jobSpec(workspace.dataFolder, jobId),
      isFinal: isFinalChange,
      // The summary still tells of the damaged save. If this fails, the next opening does it.
      onFallback: () =>
        void keepingSummary(workspace, jobId, () => document.read()).catch(() => undefined),
    });
  openJobs(workspace).set(jobId, document);
  return document;
};

const existing = (job: Job | null): Job => {
  if (!job) throw new Refusal('This job no longer exists.');
  return job;
};

/** The one function that writes a job, so that no caller can get around its rules. */
const writeJob = (
  workspace: Workspace,
  jobId: string,
  change: (job: Job | null) => Job | Promise<Job>
): Promise<Job> =>
  keepingSummary(workspace, jobId, () =>
    jobDocument(workspace, jobId).update(async before => {
      const after = await change(before);
      return after === before ? after : applyJobRules(before, after);
    })
  );

export const readJob = async (workspace: Workspace, jobId: string): Promise<Job> =>
  existing(await jobDocument(workspace, jobId).read());

export const insertJob = (workspace: Workspace, job: Job): Promise<Job> =>
  writeJob(workspace, job.id, () => job);

/** `change` gets the latest job and gives a new one. It must not read or write this job itself. */
export const updateJob = (
  workspace: Workspace,
  jobId: string,
  change: (job: Job) => Job | Promise<Job>
): Promise<Job> => writeJob(workspace, jobId, job => change(existing(job)));

// A folder is removed a file at a time. The note in `deleted/` makes a deletion one step, so that
// a crash cannot bring back half a job, or the save from before it was signed.
const deletedFolder = (workspace: Workspace) => `${workspace.dataFolder}/deleted`;

const removeDeleted = async (workspace: Workspace, jobId: string) => {
  await workspace.services.files.remove(jobSpec(workspace.dataFolder, jobId).folder);
  await workspace.services.files.remove(jobCacheFolder(jobId));
  await workspace.services.files.remove(`${deletedFolder(workspace)}/${jobId}`);
};

export const eraseJob = async (workspace: Workspace, jobId: string): Promise<void> => {
  const { files } = workspace.services;
  await keepingSummary(workspace, jobId, async () => {
    await jobDocument(workspace, jobId).erase(async () => {
      await files.makeFolder(deletedFolder(workspace));
      await files.writeText(`${deletedFolder(workspace)}/${jobId}`, '');
    });
    return null;
  });
  await removeDeleted(workspace, jobId);
};

export const finishDeletions = async (workspace: Workspace): Promise<void> => {
  for (const { name } of await workspace.services.files.list(deletedFolder(workspace))) {
    await removeDeleted(workspace, name);
  }
};

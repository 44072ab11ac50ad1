import { momentOfId } from '@/helpers/id.helper';
import { monthOf } from '@/helpers/time.helper';
import type { FileService } from '@/interfaces';
import { idSchema, jobSchema, type DocumentSpec, type Job, type Workspace } from '@/storage';

/** Jobs are filed by the month in their id, so that no listing grows with the years. */
export const monthOfJob = (jobId: string): string => monthOf(momentOfId(jobId));

export const jobSpec = (dataFolder: string, jobId: string): DocumentSpec<Job> => ({
  folder: `${dataFolder}/jobs/${monthOfJob(jobId)}/${jobId}`,
  name: 'job',
  title: 'this job',
  schema: jobSchema,
});

/** Where a file that a job names is, for the file service. */
export const jobFile = (workspace: Workspace, jobId: string, path: string): string =>
  `${jobSpec(workspace.dataFolder, jobId).folder}/${path}`;

export const JOBS_CACHE_DIRECTORY = 'cache/jobs';

/** For a job's thumbnails and paired images. */
export const jobCacheFolder = (jobId: string): string => `${JOBS_CACHE_DIRECTORY}/${jobId}`;

const foldersIn = async (files: FileService, folder: string) =>
  (await files.list(folder)).filter(entry => entry.isFolder).map(entry => entry.name);

/** Newest first. */
export const listMonths = async (files: FileService, dataFolder: string): Promise<string[]> =>
  (await foldersIn(files, `${dataFolder}/jobs`)).sort().reverse();

export const listJobIds = async (files: FileService, dataFolder: string, month: string) =>
  (await foldersIn(files, `${dataFolder}/jobs/${month}`)).filter(
    name => idSchema.safeParse(name).success
  );

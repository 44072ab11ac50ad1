import { Refusal } from '@/helpers/errors.helper';
import type { FileService, TransferOptions } from '@/interfaces';
import { damageTypesSpec, jobSpec, listJobIds, listMonths, subjectOf } from '@/jobs';
import { profileSpec } from '@/profile';
import {
  generationPath,
  readLatest,
  type DocumentSpec,
  type HashedFile,
  type Job,
  type Workspace,
} from '@/storage';
import { isRecordUnaltered, readRecord, templatesSpec } from '@/waivers';
import type { Flaw, JobOutline, ListedFile, Manifest } from '../helpers/manifest.helper';
import { inTurns } from '../helpers/progress.helper';
import { outlineOf } from '../helpers/work.helper';

type NamedFile = HashedFile & { name: string };

/** From the folders, newest first. The summaries are only a cache, and no backup has them. */
export const allJobIds = async (files: FileService, dataFolder: string): Promise<string[]> => {
  const months = await listMonths(files, dataFolder);
  const ids = await Promise.all(months.map(month => listJobIds(files, dataFolder, month)));
  return ids.flat().sort().reverse();
};

const recordedFiles = (job: Job): NamedFile[] => {
  const counts = new Map<string, number>();
  const photos = job.photos.flatMap(photo => {
    const kind = `${subjectOf(job, photo)}, ${photo.phase} photo`;
    counts.set(kind, (counts.get(kind) ?? 0) + 1);
    const name = `${kind} ${counts.get(kind)}`;
    const original = { name, path: photo.originalPath, sha256: photo.sha256 };
    return photo.stamp ? [original, { ...photo.stamp, name: `${name} (stamped copy)` }] : original;
  });
  const logo = (job.absence ?? job.waiver)?.business.logo;
  return [
    ...photos,
    ...job.inkImages.map(image => ({ ...image, name: image.path })),
    ...(logo ? [{ ...logo, name: 'logo' }] : []),
  ];
};

const isSealWhole = (workspace: Workspace, job: Job) =>
  readRecord(workspace, job).then(isRecordUnaltered, () => false);

/**
 * Reads every document in a data folder, checks each seal, and holds the files that the documents
 * name to their recorded hashes. `listed` has the files' present hashes. It writes nothing.
 */
export const surveyRecords = async (
  workspace: Workspace,
  dataFolder: string,
  listed: ListedFile[],
  options: TransferOptions
): Promise<Pick<Manifest, 'businessName' | 'jobs' | 'flaws'>> => {
  const { files } = workspace.services;
  const hashes = new Map(listed.map(({ path, sha256 }) => [`${dataFolder}/${path}`, sha256]));
  const jobs: JobOutline[] = [];
  const flaws: Flaw[] = [];

  const report = (path: string, problem: Flaw['problem'], subject: string) =>
    void flaws.push({ path: path.slice(dataFolder.length + 1), problem, subject });
  const read = async <Data>(
    spec: DocumentSpec<Data>,
    subject: string,
    getName: (data: Data) => string = () => subject
  ) => {
    try {
      const {
        data,
        unreadable: [damagedGeneration],
      } = await readLatest(files, spec);
      if (data && damagedGeneration !== undefined) {
        report(generationPath(spec, damagedGeneration), 'damaged', `${getName(data)}, last save`);
      }
      return data;
    } catch (error) {
      // An I/O error is no evidence about the content, so it must not be recorded as a flaw.
      if (!(error instanceof Refusal)) throw error;
      report(spec.folder, 'unreadable', subject);
      return null;
    }
  };
  const check = (folder: string, { path, sha256 }: HashedFile, subject: string) => {
    const found = hashes.get(`${folder}/${path}`);
    if (found !== sha256) report(`${folder}/${path}`, found ? 'altered' : 'missing', subject);
  };

  const profile = await read(profileSpec(dataFolder), 'Business profile');
  if (profile?.logo) check(profileSpec(dataFolder).folder, profile.logo, 'Business logo');
  await read(templatesSpec(dataFolder), 'Waiver templates');
  await read(damageTypesSpec(dataFolder), 'Damage types');

  await inTurns(await allJobIds(files, dataFolder), options, async id => {
    const spec = jobSpec(dataFolder, id);
    const job = await read(spec, 'A job', ({ customerName }) => customerName);
    if (!job) return;
    jobs.push(outlineOf(job));
    for (const file of recordedFiles(job)) {
      check(spec.folder, file, `${job.customerName}, ${file.name}`);
    }
    if (job.lockedAt && !(await isSealWhole({ ...workspace, dataFolder }, job))) {
      report(spec.folder, 'altered', `${job.customerName}, sealed record`);
    }
  });
  return { businessName: profile?.name ?? null, jobs, flaws };
};

import { countOf } from '@/helpers/text.helper';
import type { TransferOptions } from '@/interfaces';
import { jobFile, jobSpec } from '@/jobs';
import { checkFile, readLatest, type Job, type Workspace } from '@/storage';
import type { Manifest } from '../helpers/manifest.helper';
import { inTurns } from '../helpers/progress.helper';
import { SIGNATURE, workMissingFrom } from '../helpers/work.helper';
import { allJobIds } from './records.api';

/** What restoring a backup would take from this phone: one line for each job, newest first. */
export interface Losses {
  /** Jobs that the backup lacks. */
  jobs: string[];
  /** Jobs that it holds without their later work. */
  laterWork: string[];
  /** How many of them all have a signature that the backup lacks. */
  signatures: number;
}

export const findLosses = async (
  workspace: Workspace,
  manifest: Manifest,
  options: TransferOptions
): Promise<Losses> => {
  const { dataFolder, services } = workspace;
  const outlines = new Map(manifest.jobs.map(job => [job.id, job]));
  const flawed = new Set(manifest.flaws.map(({ path }) => `${dataFolder}/${path}`));
  const losses: Losses = { jobs: [], laterWork: [], signatures: 0 };

  const wholeOnlyHere = async (job: Job) => {
    let count = 0;
    for (const { originalPath, sha256 } of job.photos) {
      const path = jobFile(workspace, job.id, originalPath);
      if (flawed.has(path) && (await checkFile(services.files, path, sha256)) === 'ok') count++;
    }
    return count > 0 ? [`${countOf(count, 'photo')} that only this phone has whole`] : [];
  };

  await inTurns(await allJobIds(services.files, dataFolder), options, async id => {
    const spec = jobSpec(dataFolder, id);
    const outline = outlines.get(id);
    const latest = await readLatest(services.files, spec).catch(() => null);
    if (!latest && !flawed.has(spec.folder)) {
      if (outline) losses.laterWork.push('A job that can’t be read here: any later work');
      else losses.jobs.push('A job that can’t be read');
    }
    const job = latest?.data;
    if (!job) return;

    const missing = workMissingFrom(outline, job);
    if (missing.includes(SIGNATURE)) losses.signatures++;
    const title = `${job.customerName}, ${job.site}`;
    if (!outline) return losses.jobs.push(job.lockedAt ? `${title} (${job.status})` : title);
    missing.push(...(await wholeOnlyHere(job)));
    if (missing.length > 0) losses.laterWork.push(`${title}: ${missing.join(', ')}`);
  });
  return losses;
};

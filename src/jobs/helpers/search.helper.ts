import { matcherFor, searchable } from '@/helpers/text.helper';
import { isReadable, type JobSummary, type ListedJob } from './summary.helper';

/** A summary is replaced, never changed, so its text is folded once however much is typed. */
const foldedTexts = new WeakMap<JobSummary, string>();

const textOf = (job: JobSummary): string => {
  let text = foldedTexts.get(job);
  if (text === undefined) {
    text = searchable(`${job.customerName} ${job.site}`);
    foldedTexts.set(job, text);
  }
  return text;
};

export const searchJobs = (jobs: ListedJob[], query: string): ListedJob[] => {
  if (!query.trim()) return jobs;
  const matches = matcherFor(query);
  return jobs.filter(job => isReadable(job) && matches(textOf(job)));
};

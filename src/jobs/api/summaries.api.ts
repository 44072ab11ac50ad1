import { oncePerKey } from '@/helpers/memo.helper';
import { createQueue } from '@/helpers/queue.helper';
import { perWorkspace, type Job, type Workspace } from '@/storage';
import { summarize, withChanges, type ListedJob } from '../helpers/summary.helper';
import { newestFirst, summariesStore } from '../store/summaries.store';
import { listMonths, monthOfJob } from './job-paths.api';
import {
  listStaleMarks,
  readMonth,
  writeMonth,
  writeStaleMark,
  type StaleMark,
} from './summary-files.api';

/** Month files are written this long after the last change, so that no save waits for one. */
const FLUSH_AFTER_MS = 2000;

const summariesOf = perWorkspace(workspace => {
  const store = summariesStore(workspace);
  const enqueue = createQueue();
  /** Jobs written since the launch: newer than any month file. */
  const written = new Map<string, ListedJob | null>();
  let writing = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const show = (month: string, jobs: ListedJob[]) => {
    const changes = new Map([...written].filter(([id]) => monthOfJob(id) === month));
    store.setState({ [month]: withChanges(jobs, changes) });
  };

  // When this fails the marks stay, and the next launch reads those jobs again.
  const save = (month: string, marks: StaleMark[]) =>
    enqueue(() => writeMonth(workspace, month, store.getState()[month] ?? [], marks)).catch(
      () => undefined
    );

  const earlierMarks = oncePerKey<void, StaleMark[]>(() => listStaleMarks(workspace));
  const inMonth = (marks: StaleMark[], month: string) =>
    marks.filter(mark => monthOfJob(mark.jobId) === month);

  const mark = oncePerKey(async (jobId: string) => {
    // Listed first, so that a mark of this launch is never taken for one that can be cleared.
    await earlierMarks();
    return writeStaleMark(workspace, jobId);
  });

  const loadMonth = oncePerKey(async (month: string) => {
    const marks = inMonth(await earlierMarks(), month);
    const { jobs, corrected } = await readMonth(workspace, month, marks);
    show(month, jobs);
    if (corrected) void save(month, marks);
  });

  const flush = async () => {
    clearTimeout(timer);
    if (writing > 0) return;
    const taken = [...mark.runs.values()];
    mark.runs.clear();
    const marks = await Promise.all(taken);
    const months = new Set(marks.map(({ jobId }) => monthOfJob(jobId)));
    await Promise.allSettled(
      [...months].map(month => loadMonth(month).then(() => save(month, inMonth(marks, month))))
    );
    await enqueue(() => Promise.resolve());
  };
  workspace.onClose(flush);

  const track = async <Result extends Job | null>(jobId: string, write: () => Promise<Result>) => {
    writing++;
    try {
      await mark(jobId);
      const job = await write();
      written.set(jobId, job && summarize(job));
      const month = monthOfJob(jobId);
      const shown = store.getState()[month];
      // A month that fails to load here is tried again, and reported, when the list asks for it.
      if (shown) show(month, shown);
      else loadMonth(month).catch(() => undefined);
      return job;
    } finally {
      writing--;
      clearTimeout(timer);
      timer = setTimeout(() => void flush(), FLUSH_AFTER_MS);
    }
  };

  return { loadMonth, track };
});

/** Wraps every write of a job, so that its summary follows. `write` gives null for a deletion. */
export const keepingSummary = <Result extends Job | null>(
  workspace: Workspace,
  jobId: string,
  write: () => Promise<Result>
): Promise<Result> => summariesOf(workspace).track(jobId, write);

/** Every job's summary, newest first. Each month reaches the store as soon as it has loaded. */
export const listJobs = async (workspace: Workspace): Promise<ListedJob[]> => {
  const months = await listMonths(workspace.services.files, workspace.dataFolder);
  for (const month of months) await summariesOf(workspace).loadMonth(month);
  return newestFirst(summariesStore(workspace).getState());
};

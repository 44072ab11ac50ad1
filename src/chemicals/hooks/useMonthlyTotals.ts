import { useMemo, useState } from 'react';
import { monthOf } from '@/helpers/time.helper';
import { useWorkspace } from '@/hooks';
import { isReadable } from '@/jobs';
import { useJobList } from '@/jobs/ui';
import { totalsOf, usesByMonth } from '../helpers/totals.helper';

/** From the job summaries alone. It starts at the latest month with entries, up to this one. */
export const useMonthlyTotals = () => {
  const { jobs, load } = useJobList();
  const thisMonth = monthOf(useWorkspace().services.clock.now());
  const [chosen, setMonth] = useState<string>();

  // An old job can hold an entry of this month, so no total is right until every job is listed.
  const readable = useMemo(
    () => (load.isSuccess ? jobs.filter(isReadable) : []),
    [jobs, load.isSuccess]
  );
  const byMonth = useMemo(() => usesByMonth(readable), [readable]);
  const shown = useMemo(() => {
    const logged = [...byMonth.keys()].sort();
    const nearest = logged.filter(one => one <= (chosen ?? thisMonth)).pop() ?? logged[0];
    if (!nearest) return null;
    const month = chosen ?? nearest;
    const uses = byMonth.get(month) ?? [];
    const loggedMonths = logged
      .map(key => ({ month: key, entryCount: byMonth.get(key)?.length ?? 0 }))
      .reverse();
    return { month, nearest, loggedMonths, entries: uses.length, totals: totalsOf(uses) };
  }, [byMonth, chosen, thisMonth]);

  return { load, shown, setMonth, unreadableJobs: jobs.length - readable.length };
};

import { newId } from '@/helpers/id.helper';
import { accept } from '@/helpers/input.helper';
import { settingsOf } from '@/profile';
import type { ChemicalEntry, Job, Workspace } from '@/storage';
import { entryIn, updateLog } from '../api/log.api';
import { ratioOf, typedEntrySchema, type TypedEntry } from '../helpers/typed-entry.helper';

/** Adds an entry as it was typed or, given its id, changes one. A locked job takes both. */
export const saveChemicalEntry = (
  workspace: Workspace,
  { jobId, entryId, ...typed }: TypedEntry & { jobId: string; entryId?: string }
): Promise<Job> =>
  updateLog(workspace, jobId, entries => {
    const saved = entryId ? entryIn(entries, entryId) : undefined;
    const schema = typedEntrySchema(settingsOf(workspace), workspace.services.clock.now(), saved);
    const read = accept(schema, typed);
    const entry: ChemicalEntry = {
      id: entryId ?? newId(),
      product: read.product,
      baseConcPct: read.concentration,
      mixRatio: ratioOf(read),
      surface: read.surface,
      method: read.method,
      dwellMin: read.dwell,
      rinsed: read.rinsed,
      volumeL: read.volume,
      airTempC: read.airTemp,
      at: read.date,
    };
    return saved ? entries.map(one => (one === saved ? entry : one)) : [...entries, entry];
  });

import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useWorkspace } from '@/hooks';
import { useSettings } from '@/profile/ui';
import type { ChemicalEntry, Job } from '@/storage';
import { blankEntry, typedEntry, typedEntrySchema } from '../helpers/typed-entry.helper';

/** The form comes with its schema, so that a field can show how it reads while it is typed. */
export const useEntryForm = (job: Job, saved: ChemicalEntry | undefined) => {
  const settings = useSettings();
  const { clock } = useWorkspace().services;
  const [now] = useState(() => clock.now());
  const schema = useMemo(() => typedEntrySchema(settings, now, saved), [settings, now, saved]);
  const form = useForm({
    resolver: zodResolver(schema, undefined, { raw: true }),
    defaultValues: saved ? typedEntry(saved, settings) : blankEntry(job, settings, now),
  });
  return { form, schema, now };
};

export type EntryForm = ReturnType<typeof useEntryForm>;

import { useState } from 'react';
import { Button, IconButton, Screen, Section, toast, useSubmit } from '@/components';
import { withJob, type JobPageProps } from '@/jobs/ui';
import { saveChemicalEntry } from '../../actions/save-chemical-entry.action';
import { useDeleteEntry } from '../../hooks/useDeleteEntry';
import { useEntryForm } from '../../hooks/useEntryForm';
import { ApplicationFields } from './ui/ApplicationFields';
import { DateField } from './ui/DateField';
import { MixFields } from './ui/MixFields';
import { ProductField } from './ui/ProductField';
import { VolumeField } from './ui/VolumeField';

const ChemicalEntry = ({ job, route, navigation }: JobPageProps<'ChemicalEntry'>) => {
  const [saved] = useState(() => job.chemicals.find(({ id }) => id === route.params.entryId));
  const entry = useEntryForm(job, saved);
  const deletion = useDeleteEntry();
  const { submit, busy, release } = useSubmit(
    entry.form,
    (workspace, typed) => saveChemicalEntry(workspace, { ...route.params, ...typed }),
    () => navigation.goBack()
  );
  // An invalid text field is focused and scrolls into view. The rinse choice can stay off screen.
  const showRinseError = () => {
    const message = entry.form.getFieldState('rinsed').error?.message;
    if (message) toast('warning', message);
  };
  const onDeleted = () => {
    release();
    navigation.goBack();
  };

  return (
    <Screen
      title={saved ? 'Edit entry' : 'New entry'}
      subtitle={job.customerName}
      trailing={
        saved && (
          <IconButton
            variant="glass"
            icon="trash-can-outline"
            label="Delete entry"
            disabled={deletion.isPending || deletion.isSuccess}
            onPress={() =>
              deletion.mutate({ jobId: job.id, entry: saved }, { onSuccess: onDeleted })
            }
          />
        )
      }
      footer={<Button title="Save entry" busy={busy} onPress={() => submit(showRinseError)} />}>
      <Section title="The mix">
        <ProductField {...entry} />
        <MixFields {...entry} />
      </Section>
      <Section title="How it was applied">
        <VolumeField {...entry} />
        <ApplicationFields {...entry} surfaces={job.surfaces} />
        <DateField {...entry} />
      </Section>
    </Screen>
  );
};

export const ChemicalEntryPage = withJob(ChemicalEntry);

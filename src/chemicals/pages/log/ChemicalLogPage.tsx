import { Button, Placeholder, Screen } from '@/components';
import { countOf, dotted } from '@/helpers/text.helper';
import { withJob, type JobPageProps } from '@/jobs/ui';
import { EntryCard } from './ui/EntryCard';

const ChemicalLog = ({ job, navigation }: JobPageProps<'ChemicalLog'>) => {
  const open = (entryId?: string) =>
    navigation.navigate('ChemicalEntry', { jobId: job.id, entryId });
  const count = job.chemicals.length;
  const newestFirst = [...job.chemicals].reverse();
  return (
    <Screen
      title="Chemical log"
      subtitle={dotted(job.customerName, count > 0 && countOf(count, 'entry', 'entries'))}
      footer={<Button title="Add entry" icon="plus" onPress={() => open()} />}>
      {newestFirst.map(entry => (
        <EntryCard key={entry.id} entry={entry} onPress={() => open(entry.id)} />
      ))}
      {count === 0 && (
        <Placeholder
          icon="flask-outline"
          title="No entries yet"
          message="Log each mix that you apply. It prints in the report, and you can add to it after signing."
        />
      )}
    </Screen>
  );
};

export const ChemicalLogPage = withJob(ChemicalLog);

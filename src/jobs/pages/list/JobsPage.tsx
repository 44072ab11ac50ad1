import { useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { BackupReminder } from '@/backup/ui';
import {
  Banner,
  Button,
  Placeholder,
  ScrollBody,
  SearchField,
  TabPage,
  Waiting,
} from '@/components';
import { countOf } from '@/helpers/text.helper';
import { useOpenPages, useTabInput } from '@/hooks';
import { searchJobs } from '../../helpers/search.helper';
import { useJobList } from '../../hooks/useJobList';
import { JobList } from './ui/JobList';

const TAB = { title: 'Jobs', icon: 'clipboard-text-outline' } as const;

const setSearch = (jobSearch: string) => useTabInput.setState({ jobSearch });

const NoJobs = () => {
  const openPages = useOpenPages();
  const openNewJob = () => {
    // A search left from before the last job was deleted would hide the new one.
    setSearch('');
    openPages({ name: 'NewJob' });
  };
  return (
    <Placeholder
      icon="home-search-outline"
      title="No jobs yet"
      message="Walk the property, pin what is already damaged, and get it signed before you wash.">
      <Button title="New job" icon="plus" onPress={openNewJob} />
    </Placeholder>
  );
};

export const JobsPage = () => {
  const { jobs, load } = useJobList();
  const search = useTabInput(input => input.jobSearch);
  const query = useDeferredValue(search);
  const found = useMemo(() => searchJobs(jobs, query), [jobs, query]);
  const total = countOf(jobs.length, 'job');

  if (jobs.length === 0) {
    return <TabPage {...TAB}>{load.isSuccess ? <NoJobs /> : <Waiting query={load} />}</TabPage>;
  }

  const tally = found === jobs ? total : `${found.length} of ${total}`;
  return (
    <TabPage {...TAB} tally={load.isPending ? 'Loading…' : tally} scrolls={false}>
      <View className="gap-2.5 px-4 pb-2.5">
        <SearchField
          placeholder="Search customer or address"
          value={search}
          onChangeText={setSearch}
        />
        {!search && <BackupReminder />}
        {load.error && (
          <Banner tone="danger" title="Older jobs didn’t load" message={load.error.message}>
            <Button title="Try again" variant="quiet" size="sm" onPress={() => load.refetch()} />
          </Banner>
        )}
      </View>
      {found.length > 0 && <JobList jobs={found} query={query} />}
      {found.length === 0 && load.isPending && <Waiting query={load} />}
      {found.length === 0 && !load.isPending && (
        <ScrollBody>
          <Placeholder
            icon="magnify"
            tone="muted"
            title="No matching jobs"
            message="Try part of the customer’s name or the street.">
            <Button title="Show all jobs" variant="outline" onPress={() => setSearch('')} />
          </Placeholder>
        </ScrollBody>
      )}
    </TabPage>
  );
};

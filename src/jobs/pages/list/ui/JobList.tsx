import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { useOpenItem } from '@/hooks';
import type { ListedJob } from '../../../helpers/summary.helper';
import { useOpenJob } from '../../../hooks/useOpenJob';
import { JobCard } from './JobCard';

interface Props {
  jobs: ListedJob[];
  /** Each new search starts from the top. */
  query: string;
}

export const JobList = memo(({ jobs, query }: Props) => {
  const list = useRef<FlashListRef<ListedJob>>(null);
  const openJob = useOpenJob();
  const params = useOpenItem()?.params;
  const openId = params && 'jobId' in params ? params.jobId : null;

  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [query]);

  return (
    <FlashList
      ref={list}
      data={jobs}
      extraData={openId}
      keyExtractor={job => job.id}
      keyboardShouldPersistTaps="handled"
      // Left on, it would push a new job out of sight above the first.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: 32 }}
      renderItem={({ item }) => <JobCard job={item} isOpen={item.id === openId} onOpen={openJob} />}
    />
  );
});

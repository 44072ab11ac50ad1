import { withJob, type JobPageProps } from '@/jobs/ui';
import { LockedWaiver } from './ui/LockedWaiver';
import { OpenSnapshot } from './ui/OpenSnapshot';
import { StopsLeft } from './ui/StopsLeft';
import { WaiverSetup } from './ui/WaiverSetup';

export const WaiverPage = withJob(({ job }: JobPageProps<'Waiver'>) => {
  if (job.lockedAt) return <LockedWaiver job={job} />;
  if (job.status === 'draft') return <StopsLeft job={job} />;
  return job.waiver ? <OpenSnapshot job={job} waiver={job.waiver} /> : <WaiverSetup job={job} />;
});

import { Screen } from '@/components';
import { withJob, type JobPageProps } from '../../components/withJob';

const JobView = ({ job }: JobPageProps<'Job'>) => <Screen title={job.customerName} />;

export const JobPage = withJob(JobView);

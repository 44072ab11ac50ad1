import { Card, Screen, Section, Waiting } from '@/components';
import { STOP_NAMES } from '@/constants/trade';
import { capitalize } from '@/helpers/text.helper';
import type { PageProps } from '@/interfaces';
import { useJob } from '../../hooks/useJob';
import { Fact } from './ui/Fact';
import { JobCover } from './ui/JobCover';
import { JobMenu } from './ui/JobMenu';
import { JobSteps } from './ui/JobSteps';
import { NextStepButton } from './ui/NextStepButton';

export const JobPage = ({ route }: PageProps<'Job'>) => {
  const { jobId } = route.params;
  const query = useJob(jobId);
  const job = query.data;

  if (!job) {
    return (
      <Screen title="Job" trailing={query.isError && <JobMenu jobId={jobId} />}>
        <Waiting query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      title={job.customerName}
      subtitle={job.site}
      trailing={<JobMenu jobId={jobId} job={job} />}
      footer={<NextStepButton job={job} />}>
      <JobCover job={job} />
      <JobSteps job={job} />
      <Section title="Details">
        <Card className="gap-3">
          <Fact label="Customer" value={job.customerName} />
          <Fact label="Site" value={job.site} />
          <Fact label="Services" value={job.services.map(kind => STOP_NAMES[kind]).join(', ')} />
          <Fact label="Surfaces" value={job.surfaces.map(capitalize).join(', ')} />
        </Card>
      </Section>
    </Screen>
  );
};

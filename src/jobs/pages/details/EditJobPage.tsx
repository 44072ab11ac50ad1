import { ask } from '@/components';
import { STOP_NAMES } from '@/constants/trade';
import type { Job, Workspace } from '@/storage';
import { editJob } from '../../actions/edit-job.action';
import { withJob, type JobPageProps } from '../../components/withJob';
import type { JobDetails } from '../../helpers/job-details.helper';
import { lossesOf, type Losses } from '../../helpers/job-edit.helper';
import { tallyOf } from '../../helpers/progress.helper';
import { JobForm } from './ui/JobForm';

const askAbout = (job: Job, { stops, snapshot }: Losses) => {
  const lines = stops.map(stop => {
    const photos = job.photos.filter(photo => photo.stopId === stop.id);
    return `${STOP_NAMES[stop.kind]} (${tallyOf(job, photos) || 'no access'}) will be deleted from the record.`;
  });
  if (snapshot) {
    lines.push(
      'The open waiver is for the earlier details. It will be discarded, with any initials on it.'
    );
  }
  const services = stops.length === 1 ? 'service' : 'services';
  return ask({
    ...(stops.length > 0
      ? { title: `Remove the ${services}?`, yes: 'Remove and save' }
      : { title: 'Discard the open waiver?', yes: 'Discard and save' }),
    message: lines.join('\n\n'),
    no: 'Keep editing',
    danger: true,
  });
};

const EditJob = ({ job, navigation }: JobPageProps<'EditJob'>) => {
  const save = async (workspace: Workspace, details: JobDetails) => {
    const losses = lossesOf(job, details);
    if (losses && !(await askAbout(job, losses))) return null;
    return editJob(workspace, { jobId: job.id, details, acceptsLosses: losses !== null });
  };
  return (
    <JobForm
      title="Edit job"
      button={{ title: 'Save changes', icon: 'check' }}
      from={job}
      hasSnapshot={job.waiver !== null}
      save={save}
      onSaved={() => navigation.goBack()}
    />
  );
};

export const EditJobPage = withJob(EditJob);

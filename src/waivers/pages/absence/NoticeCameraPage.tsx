import { CameraView, withJob, type JobPageProps } from '@/jobs/ui';

export const NoticeCameraPage = withJob(({ job, navigation }: JobPageProps<'NoticeCamera'>) => (
  <CameraView
    job={job}
    shot={{ phase: 'notice' }}
    title="Door notice"
    subtitle={job.site}
    advice="Show the notice on the door, with the house number if you can."
    onTaken={() => navigation.goBack()}
    onClose={() => navigation.goBack()}
  />
));

import { useState } from 'react';
import { beforePhotos } from '@/jobs';
import { withJob, type JobPageProps } from '@/jobs/ui';
import { PhotoGallery } from '../../components/PhotoGallery';
import { useCustomerLock } from '../../hooks/useCustomerLock';
import { HandBack } from './ui/HandBack';
import { explainExit, HoldToExit } from './ui/HoldToExit';
import { SigningForm } from './ui/SigningForm';

/** The customer's page. It shows this job alone, and only "Hold to exit" leaves it. */
export const SigningPage = withJob(({ job }: JobPageProps<'Signing'>) => {
  const [photoId, setPhotoId] = useState<string | null>(null);
  const leave = useCustomerLock(job.id, () => (photoId ? setPhotoId(null) : explainExit()));
  const exit = <HoldToExit onExit={leave} />;

  if (job.lockedAt || !job.waiver) return <HandBack job={job} exit={exit} />;
  return (
    <PhotoGallery job={job} photos={beforePhotos(job)} photoId={photoId} onShow={setPhotoId}>
      <SigningForm job={job} snapshot={job.waiver} exit={exit} onOpenPhoto={setPhotoId} />
    </PhotoGallery>
  );
});

import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, ProgressBar, Screen, Text, type Scroller } from '@/components';
import { dotted } from '@/helpers/text.helper';
import { useStack } from '@/hooks';
import type { Job, Waiver } from '@/storage';
import { nameServices } from '../../../helpers/template.helper';
import { signingProgress, stillNeeded, tallyInitials } from '../../../helpers/waiver.helper';
import { useSignWaiver } from '../../../hooks/useSignWaiver';
import { ClauseList } from './ClauseList';
import { PhotosCard } from './PhotosCard';
import { SignerCard } from './SignerCard';
import { SignFooter } from './SignFooter';

interface Props {
  job: Job;
  snapshot: Waiver;
  exit: ReactNode;
  onOpenPhoto: (photoId: string) => void;
}

export const SigningForm = ({ job, snapshot, exit, onOpenPhoto }: Props) => {
  const jobId = job.id;
  const stack = useStack();
  const scroller = useRef<Scroller>(null);
  const { control, waiver, signing, sign } = useSignWaiver(jobId, snapshot);

  return (
    <Screen
      title="Before we wash"
      subtitle={dotted(tallyInitials(waiver), job.site)}
      leading={null}
      trailing={exit}
      scrollRef={scroller}
      pinned={<ProgressBar label="Signing" fraction={signingProgress(waiver)} className="h-1" />}
      footer={<SignFooter needed={stillNeeded(waiver)} signing={signing} onSign={sign} />}>
      <View className="gap-2.5">
        <Card padding="none" className="px-4 pt-4">
          <Text variant="overline" tone="accent-ink">
            {waiver.business.name}
          </Text>
          <Text variant="strong" className="mt-1">
            {job.customerName}
          </Text>
          <Text variant="caption" tone="muted">
            {dotted(job.site, nameServices(job.services))}
          </Text>
          <Text className="mt-2">
            Please read and initial each point, look over the photos, then sign.
          </Text>
          <View className="mt-3 flex-row flex-wrap items-center justify-between border-t border-line">
            <Text variant="caption" tone="muted" className="py-2">
              Not legal advice
            </Text>
            <Button
              title="Customer absent"
              variant="plain"
              size="sm"
              icon="door-closed"
              className="-mx-3"
              onPress={() => stack.navigate('Absence', { jobId })}
            />
          </View>
        </Card>
        <ClauseList
          jobId={jobId}
          waiver={snapshot}
          scrollTo={y => scroller.current?.scrollTo({ y })}
        />
        <PhotosCard job={job} waiver={snapshot} onOpen={onOpenPhoto} />
        <SignerCard jobId={jobId} waiver={waiver} control={control} />
        {signing && <View className="absolute inset-0 bg-page/60" />}
      </View>
    </Screen>
  );
};

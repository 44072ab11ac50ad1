import { useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Button, Card, ProgressBar, Screen, Text } from '@/components';
import { dotted } from '@/helpers/text.helper';
import { useStack } from '@/hooks';
import type { Job, Waiver } from '@/storage';
import { nameServices } from '../../../helpers/template.helper';
import {
  findCurrentStep,
  signingProgress,
  STEP_KEYS,
  stillNeeded,
  tallyInitials,
} from '../../../helpers/waiver.helper';
import { useSignWaiver } from '../../../hooks/useSignWaiver';
import { useStepScroll } from '../../../hooks/useStepScroll';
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
  const { scrollRef, contentRef, registerStep, scrollToStep } = useStepScroll();
  const { control, waiver, signing, sign } = useSignWaiver(jobId, snapshot);
  const shouldResume = useRef(signingProgress(snapshot) > 0);

  const resumeAtCurrentStep = () => {
    if (!shouldResume.current) return;
    shouldResume.current = false;
    // `onLayout` can fire before the native scroll view has its content size.
    requestAnimationFrame(() => scrollToStep(findCurrentStep(waiver), { animated: false }));
  };

  const showCurrentStep = () => {
    Keyboard.dismiss();
    scrollToStep(findCurrentStep(waiver));
  };

  return (
    <Screen
      title="Before we wash"
      subtitle={dotted(tallyInitials(waiver), job.site)}
      leading={null}
      trailing={exit}
      scrollRef={scrollRef}
      pinned={<ProgressBar label="Signing" fraction={signingProgress(waiver)} className="h-1" />}
      footer={
        <SignFooter
          needed={stillNeeded(waiver)}
          signing={signing}
          onShowNeeded={showCurrentStep}
          onSign={sign}
        />
      }>
      <View ref={contentRef} collapsable={false} className="gap-2.5" onLayout={resumeAtCurrentStep}>
        <Card>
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
          <Text variant="caption" tone="muted" className="mt-2">
            Not legal advice
          </Text>
        </Card>
        <ClauseList
          jobId={jobId}
          waiver={snapshot}
          registerStep={registerStep}
          scrollToStep={scrollToStep}
        />
        <View ref={view => registerStep(STEP_KEYS.photos, view)} collapsable={false}>
          <PhotosCard job={job} waiver={snapshot} onOpen={onOpenPhoto} />
        </View>
        <View ref={view => registerStep(STEP_KEYS.name, view)} collapsable={false}>
          <SignerCard
            jobId={jobId}
            waiver={waiver}
            control={control}
            signatureRef={view => registerStep(STEP_KEYS.signature, view)}
          />
        </View>
        <Button
          title="Customer absent"
          variant="plain"
          size="sm"
          icon="door-closed"
          className="self-center"
          onPress={() => stack.navigate('Absence', { jobId })}
        />
        {signing && <View className="absolute inset-0 bg-page/60" />}
      </View>
    </Screen>
  );
};

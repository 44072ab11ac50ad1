import { ask, Button, Card, Progress, Screen, Text } from '@/components';
import { formatDateTime } from '@/helpers/time.helper';
import { useAction, useStack } from '@/hooks';
import { useSettings } from '@/profile/ui';
import type { Job, Waiver } from '@/storage';
import { discardSnapshot } from '../../../actions/start-signing.action';
import { LegalNotice } from '../../../components/LegalNotice';
import {
  initialsFor,
  signingProgress,
  stillNeeded,
  tallyInitials,
} from '../../../helpers/waiver.helper';
import { AbsentButton } from './AbsentButton';
import { WordingList } from './WordingList';

export const OpenSnapshot = ({ job, waiver }: { job: Job; waiver: Waiver }) => {
  const jobId = job.id;
  const stack = useStack();
  const { dateOrder } = useSettings();
  const discard = useAction(discardSnapshot);

  const askToStartOver = async () => {
    const yes = await ask({
      title: 'Discard this waiver?',
      message:
        'Any initials, name and signature on it are lost. The next one takes your current wording and business details.',
      yes: 'Discard waiver',
      danger: true,
    });
    if (yes) discard.mutate(jobId);
  };

  return (
    <Screen
      title="Waiver"
      subtitle={job.site}
      footer={
        <>
          <AbsentButton jobId={jobId} />
          <Button
            title="Continue signing"
            icon="draw-pen"
            onPress={() => stack.navigate('Signing', { jobId })}
          />
        </>
      }>
      <Card className="gap-3">
        <Progress
          label="Not signed yet"
          detail={tallyInitials(waiver)}
          fraction={signingProgress(waiver)}
        />
        <Text>
          {stillNeeded(waiver) ?? 'Everything is filled in. The customer only has to tap Sign.'}
        </Text>
        <Text variant="caption" tone="muted">
          {`Opened ${formatDateTime(waiver.openedAt, dateOrder)}. Later changes to your templates and business details don’t reach it.`}
        </Text>
        <Button
          title="Discard and start over"
          icon="restore"
          variant="quiet"
          size="sm"
          busy={discard.isPending}
          onPress={askToStartOver}
        />
      </Card>
      <WordingList
        title="Wording"
        clauses={waiver.clauses.map(one => ({ ...one, initials: initialsFor(waiver, one.key) }))}
      />
      <LegalNotice />
    </Screen>
  );
};

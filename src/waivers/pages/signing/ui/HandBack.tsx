import type { ReactNode } from 'react';
import { Card, Placeholder, Screen } from '@/components';
import type { Job } from '@/storage';
import { SealFacts } from '../../../components/SealFacts';

const wordsFor = ({ status, waiver }: Job) => {
  if (status !== 'signed' || !waiver) {
    const title = status === 'absent' ? 'Absence recorded' : 'This waiver is not open';
    const message = 'Nothing was signed. Press and hold the button above to exit.';
    return { icon: 'door-closed', tone: 'warning', title, message } as const;
  }
  return {
    icon: 'shield-check',
    tone: 'success',
    title: 'Signed. Thank you.',
    message: `Please hand this device back. ${waiver.business.name} can send you a copy, with the photos.`,
  } as const;
};

/** What the customer is left holding: it leads nowhere but back to the contractor. */
export const HandBack = ({ job, exit }: { job: Job; exit: ReactNode }) => (
  <Screen title="Before we wash" subtitle={job.site} leading={null} trailing={exit}>
    <Placeholder {...wordsFor(job)}>
      {job.seal && (
        <Card>
          <SealFacts of={job} seal={job.seal} />
        </Card>
      )}
    </Placeholder>
  </Screen>
);

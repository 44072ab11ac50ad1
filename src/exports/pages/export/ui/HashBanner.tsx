import { Banner, Button } from '@/components';
import { countOf } from '@/helpers/text.helper';
import { useStack } from '@/hooks';
import type { Job } from '@/storage';
import { summarizeProblems } from '../../../helpers/problems.helper';
import { useEvidenceCheck } from '../../../hooks/useEvidenceCheck';

const describeMatches = (photoCount: number) =>
  photoCount === 1
    ? 'The original matches its hash'
    : `All ${photoCount} originals match their hashes`;

export const HashBanner = ({ job }: { job: Job }) => {
  const stack = useStack();
  const { data: evidence, error, refetch } = useEvidenceCheck(job);

  if (error) {
    return (
      <Banner tone="warning" title="The hashes could not be checked" message={error.message}>
        <Button title="Check again" variant="quiet" size="sm" onPress={() => refetch()} />
      </Banner>
    );
  }
  if (evidence?.problems.length) {
    return (
      <Banner
        tone="danger"
        icon="shield-alert"
        title={`${countOf(evidence.problems.length, 'problem')} with this record`}
        message={summarizeProblems(evidence.problems)}
      />
    );
  }
  if (job.photos.length === 0) {
    return (
      <Banner tone="muted" icon="camera-outline" title="This job has no photos">
        {!job.lockedAt && (
          <Button
            title="Open the walk-around"
            variant="quiet"
            size="sm"
            onPress={() => stack.replace('WalkAround', { jobId: job.id })}
          />
        )}
      </Banner>
    );
  }
  return evidence ? (
    <Banner tone="success" title={describeMatches(evidence.photos.size)} />
  ) : (
    <Banner
      tone="muted"
      icon="shield-sync-outline"
      title={`Checking ${countOf(job.photos.length, 'original')}…`}
    />
  );
};

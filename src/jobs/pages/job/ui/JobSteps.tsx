import { Icon, Row } from '@/components';
import { countOf, dotted } from '@/helpers/text.helper';
import { useStack } from '@/hooks';
import type { Job } from '@/storage';
import { beforePhotos } from '../../../helpers/job.helper';
import { pairsOf } from '../../../helpers/pair.helper';
import { tallyOf, walkProgress } from '../../../helpers/progress.helper';

const DONE = <Icon name="check-circle" tone="done" size={24} />;

const waiverStanding = ({ status, waiver }: Job): string => {
  if (status === 'draft') return 'Finish every stop first';
  if (status === 'absent') return 'Customer absent, notice left';
  if (!waiver) return 'Ready to sign';
  const clauses = `${countOf(waiver.clauses.length, 'clause')} initialed`;
  return status === 'signed' ? clauses : `${waiver.initials.length} of ${clauses}`;
};

export const JobSteps = ({ job }: { job: Job }) => {
  const stack = useStack();
  const params = { jobId: job.id };
  const isWalked = job.status !== 'draft';
  const befores = beforePhotos(job);
  const entries = job.chemicals.length;

  return (
    <>
      <Row
        icon="walk"
        title="Walk-around"
        subtitle={dotted(
          isWalked ? countOf(job.stops.length, 'stop') : walkProgress(job),
          tallyOf(job, befores)
        )}
        trailing={isWalked ? DONE : undefined}
        onPress={() => stack.navigate('WalkAround', params)}
      />
      <Row
        icon="draw-pen"
        title="Waiver"
        subtitle={waiverStanding(job)}
        disabled={!isWalked}
        trailing={isWalked && (job.lockedAt ? DONE : undefined)}
        onPress={() => stack.navigate('Waiver', params)}
      />
      <Row
        icon="flask-outline"
        title="Chemical log"
        subtitle={entries > 0 ? countOf(entries, 'entry', 'entries') : 'Nothing logged yet'}
        onPress={() => stack.navigate('ChemicalLog', params)}
      />
      <Row
        icon="compare"
        title="After shots"
        subtitle={
          befores.length > 0
            ? `${pairsOf(job).length} of ${befores.length} taken`
            : 'No before photo to match'
        }
        onPress={() => stack.navigate('AfterShots', params)}
      />
      <Row
        icon="export-variant"
        title="Export"
        subtitle="PDF, images, CSV, ZIP"
        onPress={() => stack.navigate('Export', params)}
      />
    </>
  );
};

import { Banner, Button, Chip, Row, Screen, Section } from '@/components';
import { STOP_NAMES } from '@/constants/trade';
import { countOf } from '@/helpers/text.helper';
import { useStack } from '@/hooks';
import type { Job } from '@/storage';

export const StopsLeft = ({ job }: { job: Job }) => {
  const stack = useStack();
  const missing = job.stops.filter(stop => stop.state === 'missing');
  const walk = () => stack.popTo('WalkAround', { jobId: job.id });
  const kept = job.waiver ? ' The waiver you started is kept, with its initials.' : '';
  return (
    <Screen
      title="Waiver"
      subtitle={job.site}
      footer={<Button title="Continue walk-around" icon="walk" onPress={walk} />}>
      <Banner
        tone="warning"
        title="Finish the walk-around first"
        message={`Every stop needs a photo or a no-access reason before the customer signs.${kept}`}
      />
      <Section title={`${countOf(missing.length, 'stop')} left`}>
        {missing.map(stop => (
          <Row
            key={stop.id}
            icon="camera-outline"
            title={STOP_NAMES[stop.kind]}
            trailing={<Chip label="Missing" />}
            onPress={walk}
          />
        ))}
      </Section>
    </Screen>
  );
};

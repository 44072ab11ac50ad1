import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { Button, Card, Placeholder, ProgressBar, Screen, Section, Text } from '@/components';
import { dotted } from '@/helpers/text.helper';
import { withJob, type JobPageProps } from '../../components/withJob';
import { pairsOf, unpairedPhotos, viewName } from '../../helpers/pair.helper';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { ShotRow } from './ui/ShotRow';

const COLUMN = 'w-full max-w-form self-center px-4';

const Tally = ({ paired, total }: { paired: number; total: number }) => {
  // Starts the receiver early, so that the first shot has its fix.
  useLocationWatch();
  return (
    <View className={`${COLUMN} pb-2.5 pt-4`}>
      <Card className="gap-2">
        <Text variant="heading">
          {paired} of {total} paired
        </Text>
        <ProgressBar label="Photos paired" fraction={paired / total} />
        <Text variant="caption" tone="muted">
          {paired < total
            ? 'Stand where you stood before. A ghost of the first photo lines you up.'
            : 'Open a pair to share it, or export them all.'}
        </Text>
      </Card>
    </View>
  );
};

export const AfterShotsPage = withJob(({ job, navigation }: JobPageProps<'AfterShots'>) => {
  const jobId = job.id;
  const header = { title: 'After shots', subtitle: dotted(job.customerName, job.site) };
  const unpaired = unpairedPhotos(job);
  const paired = pairsOf(job).map(pair => pair.before);
  const photos = [...unpaired, ...paired];
  const [next] = unpaired;

  if (photos.length === 0) {
    return (
      <Screen {...header}>
        <Placeholder
          icon="compare"
          title="No before photos"
          message="Each after shot matches a photo from the walk-around, and this job has none.">
          {!job.lockedAt && (
            <Button
              title="Open walk-around"
              onPress={() => navigation.replace('WalkAround', { jobId })}
            />
          )}
        </Placeholder>
      </Screen>
    );
  }

  const footer = next ? (
    <Button
      title={`Shoot after: ${viewName(job, next)}`}
      icon="camera"
      onPress={() => navigation.navigate('AfterCamera', { jobId, beforeId: next.id })}
    />
  ) : (
    <Button
      title="Export"
      icon="export-variant"
      onPress={() => navigation.navigate('Export', { jobId })}
    />
  );

  return (
    <Screen {...header} scrolls={false} footer={footer}>
      <FlashList
        data={photos}
        keyExtractor={photo => photo.id}
        // A row moves down to the pairs when it is shot, and the list must not follow it there.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<Tally paired={paired.length} total={photos.length} />}
        renderItem={({ item }) => {
          const row = <ShotRow job={job} before={item} isNext={item === next} />;
          const title = (item === next && 'To shoot') || (item === paired[0] && 'Pairs');
          return (
            <View className={`${COLUMN} pb-2.5`}>
              {title ? <Section title={title}>{row}</Section> : row}
            </View>
          );
        }}
      />
    </Screen>
  );
});

import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components';
import { dotted } from '@/helpers/text.helper';
import type { Stop } from '@/storage';
import { NoAccessSheet } from '../../components/NoAccessSheet';
import { withJob, type JobPageProps } from '../../components/withJob';
import { firstMissingStop, photosOfStop } from '../../helpers/job.helper';
import { StopCard } from './ui/StopCard';
import { WalkButtons } from './ui/WalkButtons';
import { WalkProgress } from './ui/WalkProgress';

const WalkAround = ({ job, navigation }: JobPageProps<'WalkAround'>) => {
  const { bottom } = useSafeAreaInsets();
  const [blockedId, setBlockedId] = useState<string | null>(null);
  const blocked = job.stops.find(({ id }) => id === blockedId);
  const next = firstMissingStop(job);
  const jobId = job.id;

  const shoot = (stop: Stop) => navigation.navigate('Camera', { jobId, stopId: stop.id });
  const open = (stop: Stop) => {
    const [overview] = photosOfStop(job, stop.id);
    if (overview) navigation.navigate('Photo', { jobId, photoId: overview.id });
    else if (stop.noAccess) setBlockedId(stop.id);
    else shoot(stop);
  };

  return (
    <Screen
      title="Walk-around"
      subtitle={dotted(job.customerName, job.site)}
      scrolls={false}
      footer={
        !job.lockedAt && (
          <WalkButtons
            next={next}
            onShoot={shoot}
            onOpenWaiver={() => navigation.navigate('Waiver', { jobId })}
          />
        )
      }>
      <View className="w-full max-w-form flex-1 self-center">
        <FlashList
          data={job.stops}
          extraData={job}
          keyExtractor={stop => stop.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ padding: 16, paddingBottom: 6 + (job.lockedAt ? bottom : 0) }}
          ListHeaderComponent={<WalkProgress job={job} />}
          renderItem={({ item: stop }) => (
            <StopCard
              job={job}
              stop={stop}
              isNext={stop === next}
              onOpen={() => open(stop)}
              onNoAccess={() => setBlockedId(stop.id)}
            />
          )}
        />
      </View>
      {blocked && (
        <NoAccessSheet
          job={job}
          stop={blocked}
          onClose={() => setBlockedId(null)}
          onShoot={() => shoot(blocked)}
        />
      )}
    </Screen>
  );
};

export const WalkAroundPage = withJob(WalkAround);

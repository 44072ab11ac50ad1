import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components';
import type { Job, Stop } from '@/storage';
import { firstMissingStop } from '../../../helpers/job.helper';
import { StopCard } from './StopCard';
import { WalkProgress } from './WalkProgress';

/** The smallest scroll offset at which the bottom edge of the item at `index` is visible. */
const getRevealOffset = (list: FlashListRef<Stop>, index: number): number => {
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  return Math.ceil(list.getFirstItemOffset() + y + height - list.getWindowSize().height);
};

const WaiverHint = () => (
  <Text variant="caption" tone="muted" className="pb-2.5 pt-1 text-center">
    The waiver opens once no stop is missing.
  </Text>
);

interface Props {
  job: Job;
  onOpen: (stop: Stop) => void;
  onNoAccess: (stop: Stop) => void;
}

export const StopList = ({ job, onOpen, onNoAccess }: Props) => {
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Stop>>(null);
  const lastRevealOffset = useRef(0);
  const isFocused = useIsFocused();
  const nextStop = firstMissingStop(job);

  // Runs after every list layout, but scrolls only when the next stop's position has changed, so
  // that it never overrides the user's own scrolling.
  const revealNextStop = () => {
    const list = listRef.current;
    if (!list || !nextStop || !isFocused) return;
    const offset = getRevealOffset(list, nextStop.order);
    if (offset !== lastRevealOffset.current && offset > list.getAbsoluteLastScrollOffset()) {
      // The native scroll view clamps the offset until it has received the new content size.
      requestAnimationFrame(() => listRef.current?.scrollToOffset({ offset, animated: true }));
    }
    lastRevealOffset.current = offset;
  };

  return (
    <View className="w-full max-w-form flex-1 self-center">
      <FlashList
        ref={listRef}
        data={job.stops}
        extraData={job}
        keyExtractor={stop => stop.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: 16, paddingBottom: 6 + (job.lockedAt ? bottom : 0) }}
        onCommitLayoutEffect={revealNextStop}
        ListHeaderComponent={<WalkProgress job={job} />}
        ListFooterComponent={nextStop && <WaiverHint />}
        renderItem={({ item: stop }) => (
          <StopCard
            job={job}
            stop={stop}
            isNext={stop === nextStop}
            onOpen={() => onOpen(stop)}
            onNoAccess={() => onNoAccess(stop)}
          />
        )}
      />
    </View>
  );
};

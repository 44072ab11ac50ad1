import { FlatList, Keyboard, Pressable, View } from 'react-native';
import { Chip, Text } from '@/components';
import { STOP_NAMES } from '@/constants/trade';
import { countOf } from '@/helpers/text.helper';
import { beforePhotos, subjectOf } from '@/jobs';
import { Thumbnail } from '@/jobs/ui';
import type { Job, Photo } from '@/storage';

interface Props {
  job: Job;
  onOpen: (photoId: string) => void;
}

const PhotoTile = ({ job, photo, onOpen }: Props & { photo: Photo }) => {
  const name = subjectOf(job, photo);
  const pins = job.pins.filter(pin => pin.photoId === photo.id).length;
  return (
    <Pressable
      role="button"
      aria-label={`${name} photo, ${countOf(pins, 'pin')}`}
      onPress={() => {
        Keyboard.dismiss();
        onOpen(photo.id);
      }}
      className="w-22 gap-1 active:opacity-70">
      <Thumbnail jobId={job.id} photoId={photo.id} className="h-22 w-22 rounded-lg" />
      <View>
        <Text variant="tiny" tone="muted" numberOfLines={1}>
          {name}
        </Text>
        {pins > 0 && (
          <Text variant="tiny" tone="danger">
            {countOf(pins, 'pin')}
          </Text>
        )}
      </View>
    </Pressable>
  );
};

/** What the customer confirms: every pre-wash photo, and the stops with none. It fills a card. */
export const PhotoStrip = ({ job, onOpen }: Props) => (
  <>
    <FlatList
      horizontal
      data={beforePhotos(job)}
      keyExtractor={photo => photo.id}
      renderItem={({ item }) => <PhotoTile job={job} photo={item} onOpen={onOpen} />}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -16 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: 16, paddingVertical: 4 }}
    />
    {job.stops.map(
      ({ id, kind, noAccess }) =>
        noAccess && (
          <View key={id} className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Chip label="No access" tone="warning" />
            <Text className="shrink">{`${STOP_NAMES[kind]}: ${noAccess.reason}`}</Text>
          </View>
        )
    )}
  </>
);

import { useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Button, Chip, IconButton } from '@/components';
import { useLayout } from '@/hooks';
import type { Job, Photo } from '@/storage';
import { Thumbnail } from '../../../components/Thumbnail';
import { photosOfStop } from '../../../helpers/job.helper';

const THUMBNAIL_STEP = 56;

interface Props {
  job: Job;
  photo: Photo;
  onShow: (photoId: string) => void;
  /** Left out when the stop takes no more photos. */
  onCloseUp?: () => void;
  onDetails: () => void;
}

/** The stop's photos, the way to add one, and the start of the open one's hash. */
export const PhotoStrip = ({ job, photo, onShow, onCloseUp, onDetails }: Props) => {
  const { isNarrow } = useLayout();
  const scroll = useRef<ScrollView>(null);
  const photos = photo.phase === 'before' && photo.stopId ? photosOfStop(job, photo.stopId) : [];
  const shortHash = photo.sha256.slice(0, 8);
  const revealOpenPhoto = () =>
    scroll.current?.scrollTo({
      x: (photos.indexOf(photo) - 0.5) * THUMBNAIL_STEP,
      animated: false,
    });

  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
      <ScrollView
        ref={scroll}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={revealOpenPhoto}
        onLayout={revealOpenPhoto}
        className="-ml-1 max-w-full grow-0">
        {photos.map(({ id }, place) => (
          <Pressable
            key={id}
            role="button"
            aria-label={`${place === 0 ? 'Overview' : `Photo ${place + 1}`}${id === photo.id ? ', open' : ''}`}
            onPress={() => onShow(id)}
            className={`rounded-xl border-[3px] p-px active:opacity-70 ${id === photo.id ? 'border-accent' : 'border-transparent'}`}>
            <Thumbnail jobId={job.id} photoId={id} className="h-12 w-12 rounded-lg" />
          </Pressable>
        ))}
      </ScrollView>
      <View className="grow flex-row items-center justify-between gap-1.5">
        {onCloseUp &&
          (isNarrow ? (
            <IconButton
              label="Close-up"
              icon="camera-plus-outline"
              variant="quiet"
              onPress={onCloseUp}
            />
          ) : (
            <Button
              title="Close-up"
              icon="camera-plus-outline"
              variant="quiet"
              size="sm"
              onPress={onCloseUp}
            />
          ))}
        <Pressable
          role="button"
          aria-label={`${shortHash}, photo details`}
          onPress={onDetails}
          className="ml-auto min-h-12 justify-center active:opacity-70">
          <Chip label={shortHash} tone="success" icon="fingerprint" />
        </Pressable>
      </View>
    </View>
  );
};

import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Screen } from '@/components';
import { subjectOf } from '@/jobs';
import { PhotoViewer } from '@/jobs/ui';
import type { Job, Photo } from '@/storage';

interface Props extends PropsWithChildren {
  job: Job;
  photos: Photo[];
  /** The one that is open, if any. */
  photoId: string | null;
  onShow: (photoId: string | null) => void;
}

/** Opens photos full screen over its children, which keep their place. It leads to no other page. */
export const PhotoGallery = ({ job, photos, photoId, onShow, children }: Props) => {
  const place = photos.findIndex(({ id }) => id === photoId);
  const [previous, photo, next] = [photos[place - 1], photos[place], photos[place + 1]];
  return (
    <View className="flex-1">
      <View className="flex-1" collapsable={false} aria-hidden={!!photo}>
        {children}
      </View>
      {photo && (
        <View className="absolute inset-0">
          <Screen
            title={subjectOf(job, photo)}
            subtitle={`Photo ${place + 1} of ${photos.length}`}
            scrolls={false}
            leading={
              <IconButton variant="glass" icon="close" label="Close" onPress={() => onShow(null)} />
            }
            footer={
              <View className="flex-row gap-2">
                {photos.length > 1 && (
                  <Button
                    title="Previous"
                    variant="quiet"
                    className="flex-1"
                    disabled={!previous}
                    onPress={() => previous && onShow(previous.id)}
                  />
                )}
                <Button
                  title={next ? 'Next' : 'Done'}
                  className="flex-1"
                  onPress={() => onShow(next?.id ?? null)}
                />
              </View>
            }>
            <PhotoViewer key={photo.id} job={job} photo={photo} />
          </Screen>
        </View>
      )}
    </View>
  );
};

import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '@/components';
import { useWorkspace } from '@/hooks';
import { renderThumbnail } from '../actions/render-thumbnail.action';

interface Props {
  jobId: string;
  photoId: string;
}

const Picture = ({ jobId, photoId }: Props) => {
  const workspace = useWorkspace();
  const { files } = workspace.services;
  const [failedLoads, setFailedLoads] = useState(0);
  const {
    data: path,
    dataUpdatedAt,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['thumbnail', jobId, photoId],
    queryFn: ({ signal }) => renderThumbnail(workspace, { jobId, photoId, signal }),
  });

  if (isError || failedLoads > 1) return <Icon name="image-broken-variant" tone="muted" />;
  if (!path) return null;

  // The system may empty the cache while the app is open.
  const drawAgain = async () => {
    setFailedLoads(failedLoads + 1);
    if (failedLoads > 0) return;
    await Promise.allSettled([files.remove(path)]);
    await refetch();
  };

  return (
    <Image
      key={dataUpdatedAt}
      source={{ uri: files.uri(path) }}
      resizeMode="cover"
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
      onError={drawAgain}
    />
  );
};

/** Decoration, cropped to the box that `className` gives it. */
export const Thumbnail = ({
  className = 'h-14 w-14 rounded-lg',
  ...photo
}: Props & { className?: string }) => (
  <View aria-hidden className={`items-center justify-center overflow-hidden bg-line ${className}`}>
    {/* Keyed, so that a recycled row never shows the photo of the row that it was. */}
    <Picture key={photo.photoId} {...photo} />
  </View>
);

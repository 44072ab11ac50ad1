import { Image, useWindowDimensions, View } from 'react-native';
import { Sheet, Text } from '@/components';
import type { Photo } from '@/storage';
import { useJobFileUri } from '../../../hooks/useJobFileUri';

/** Of the window's height. It keeps the band visible without scrolling. */
const MAX_HEIGHT_RATIO = 0.62;

interface Props {
  jobId: string;
  stamp: NonNullable<Photo['stamp']>;
  onClose: () => void;
}

export const HandoverSheet = ({ jobId, stamp, onClose }: Props) => {
  const uri = useJobFileUri(jobId, stamp.path);
  const aspectRatio = stamp.width / (stamp.height + stamp.bandHeight);
  const maxWidth = useWindowDimensions().height * MAX_HEIGHT_RATIO * aspectRatio;
  return (
    <Sheet title="Handover copy" onClose={onClose}>
      <View
        accessible
        role="img"
        aria-label="The photo with its band"
        className="w-full self-center overflow-hidden rounded-lg bg-band"
        style={{ maxWidth }}>
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode="contain"
          style={{ width: '100%', aspectRatio }}
        />
      </View>
      <Text variant="caption" tone="muted">
        Reports carry this copy, with the band in its pixels. The original stays untouched.
      </Text>
    </Sheet>
  );
};

import { Image, View } from 'react-native';
import { Sheet, Text } from '@/components';
import type { Photo } from '@/storage';
import { useJobFileUri } from '../../../hooks/useJobFileUri';

interface Props {
  jobId: string;
  stamp: NonNullable<Photo['stamp']>;
  onClose: () => void;
}

export const HandoverSheet = ({ jobId, stamp, onClose }: Props) => {
  const uri = useJobFileUri(jobId, stamp.path);
  return (
    <Sheet title="Handover copy" onClose={onClose}>
      <View
        accessible
        role="img"
        aria-label="The photo with its band"
        className="overflow-hidden rounded-lg bg-band"
        style={{ aspectRatio: stamp.width / (stamp.height + stamp.bandHeight) }}>
        <Image aria-hidden source={{ uri }} resizeMode="contain" className="flex-1" />
      </View>
      <Text variant="caption" tone="muted">
        Reports carry this copy, with the band in its pixels. The original stays untouched.
      </Text>
    </Sheet>
  );
};

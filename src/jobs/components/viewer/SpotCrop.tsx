import { View } from 'react-native';
import type { Point } from '@/interfaces';
import type { Photo } from '@/storage';
import type { Spot } from '../../helpers/pin.helper';
import { pointOf, shownBox } from '../../helpers/zoom.helper';
import { useJobFileUri } from '../../hooks/useJobFileUri';
import { Picture } from './Picture';

/** The picture's long edge, in points: about twice what a phone's page shows. */
const LONG_EDGE = 800;

/** Marks a point and leaves it in sight. */
export const Ring = ({ x, y }: Point) => (
  <View
    className="absolute -ml-4 -mt-4 h-8 w-8 rounded-full border border-white"
    style={{ left: x, top: y }}>
    <View className="flex-1 rounded-full border-2 border-pin" />
  </View>
);

interface Props {
  jobId: string;
  photo: Photo;
  spot: Spot;
  size: number;
}

/** A magnified square of the photo around a spot. */
export const SpotCrop = ({ jobId, photo, spot, size }: Props) => {
  const uri = useJobFileUri(jobId, photo.originalPath);
  const frame = { width: size, height: size };
  const shown = shownBox({ picture: photo, frame }, { ...spot, scale: LONG_EDGE / size });
  return (
    <View
      accessible
      role="img"
      aria-label="The spot, magnified"
      className="overflow-hidden rounded-lg bg-band"
      style={frame}>
      <View className="absolute" style={{ left: shown.x, top: shown.y }}>
        <Picture uri={uri} size={shown} />
      </View>
      <Ring {...pointOf(shown, spot)} />
    </View>
  );
};

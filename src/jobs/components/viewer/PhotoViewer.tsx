import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Sheet, Text } from '@/components';
import type { Job, Photo } from '@/storage';
import { pinsOfPhoto } from '../../helpers/pin.helper';
import { PinBadge } from './Marker';
import { PhotoAndPins } from './PhotoAndPins';
import { SpotCrop } from './SpotCrop';

interface Props {
  job: Job;
  photo: Photo;
  /** Before the list of pins. */
  above?: ReactNode;
}

/** A photo with its band and pins, to look at and zoom but not to change. It fills its parent. */
export const PhotoViewer = ({ job, photo, above }: Props) => {
  const [openId, setOpenId] = useState<string | null>(null);
  const pins = pinsOfPhoto(job, photo.id);
  const open = pins.find(({ id }) => id === openId);
  return (
    <>
      <PhotoAndPins
        job={job}
        photo={photo}
        onOpenPin={setOpenId}
        above={above}
        below={
          photo.phase === 'before' &&
          pins.length === 0 && <Row icon="map-marker-off-outline" title="No damage pinned here" />
        }
      />
      {open && (
        <Sheet
          title={open.label}
          leading={<PinBadge number={open.number} />}
          onClose={() => setOpenId(null)}>
          <View className="flex-row gap-3">
            <SpotCrop jobId={job.id} photo={photo} spot={open} size={136} />
            <Text variant="lead" tone={open.note ? 'ink' : 'muted'} className="flex-1">
              {open.note || 'This pin has no note.'}
            </Text>
          </View>
        </Sheet>
      )}
    </>
  );
};

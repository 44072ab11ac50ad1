import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button, Row } from '@/components';
import { useAction, useWorkspace } from '@/hooks';
import type { Job, Photo } from '@/storage';
import { placePin } from '../../../actions/place-pin.action';
import { PhotoAndPins } from '../../../components/viewer/PhotoAndPins';
import { pinsOfPhoto, type Spot } from '../../../helpers/pin.helper';
import { useCanDictate } from '../../../hooks/useCanDictate';
import { useDamageTypes } from '../../../hooks/useDamageTypes';
import { useMovePin } from '../../../hooks/useMovePin';
import { AreaSheet } from './AreaSheet';
import { PinSheet } from './PinSheet';
import { TypePicker } from './TypePicker';

type OpenSheet = { for: 'area' } | { for: 'type'; spot: Spot } | { for: 'pin'; pinId: string };

interface Props {
  job: Job;
  photo: Photo;
  /** Before the list of pins. */
  above: ReactNode;
}

/** The photo that takes pins, and the sheets that place and change them. */
export const PinEditor = ({ job, photo, above }: Props) => {
  const jobId = job.id;
  const { haptics } = useWorkspace().services;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const close = () => setSheet(null);
  const askForType = (spot: Spot) => setSheet({ for: 'type', spot });

  // Prefetched, so that the sheets open at their final height.
  useDamageTypes();
  useCanDictate();
  const movePin = useMovePin(jobId);
  const place = useAction(placePin, {
    onSuccess: ({ label }) => {
      haptics.tick();
      AccessibilityInfo.announceForAccessibility(`${label} pinned`);
    },
  });

  const pins = pinsOfPhoto(job, photo.id);
  const openPin = sheet?.for === 'pin' && pins.find(({ id }) => id === sheet.pinId);
  const newSpot = sheet?.for === 'type' ? sheet.spot : null;
  const savingSpot = place.isPending ? { x: place.variables.x, y: place.variables.y } : null;

  return (
    <>
      <PhotoAndPins
        job={job}
        photo={photo}
        onOpenPin={pinId => setSheet({ for: 'pin', pinId })}
        editing={{
          newSpot: newSpot ?? savingSpot,
          isSheetOpen: sheet !== null,
          onTapSpot: askForType,
          onMovePin: movePin,
        }}
        above={above}
        below={
          <>
            {pins.length === 0 && (
              <Row
                icon="gesture-tap"
                title="No damage pinned"
                subtitle="Tap a spot to pin it. Pinch to look closer."
              />
            )}
            <Button
              title="Add a pin from a grid"
              icon="view-grid-plus-outline"
              variant="plain"
              size="sm"
              onPress={() => setSheet({ for: 'area' })}
            />
          </>
        }
      />
      {sheet?.for === 'area' && <AreaSheet onPick={askForType} onClose={close} />}
      {newSpot && (
        <TypePicker
          crop={{ jobId, photo, spot: newSpot }}
          onClose={close}
          onPick={type => {
            close();
            place.mutate({ jobId, photoId: photo.id, typeId: type.id, ...newSpot });
          }}
        />
      )}
      {openPin && <PinSheet jobId={jobId} photo={photo} pin={openPin} onClose={close} />}
    </>
  );
};

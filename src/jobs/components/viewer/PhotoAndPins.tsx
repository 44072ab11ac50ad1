import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Row, ScrollBody, Text } from '@/components';
import { useLayout } from '@/hooks';
import type { Size } from '@/interfaces';
import type { Job, Photo } from '@/storage';
import { bandText, subjectOf } from '../../helpers/band.helper';
import { pinsOfPhoto } from '../../helpers/pin.helper';
import { clamp } from '../../helpers/zoom.helper';
import { useJobFileUri } from '../../hooks/useJobFileUri';
import { PinBadge } from './Marker';
import { PinnedPhoto, type PinEditing } from './PinnedPhoto';
import { useZoom, type Lens } from './useZoom';

const LIST_WIDTH = 330;

/** On a phone a portrait photo takes all but what the band, the strip and a first pin need. */
const frameFor = (photo: Size, room: Size, beside: boolean): Size => {
  if (beside) return { width: room.width - LIST_WIDTH, height: room.height };
  const tallest = room.height - clamp(room.height * 0.32, 150, 220);
  const natural = (room.width * photo.height) / photo.width;
  return { width: room.width, height: Math.round(clamp(natural, room.width / 2, tallest)) };
};

/** The zoom buttons are here and not on the photo, where they would hide a corner from pins. */
const Band = ({ text, lens }: { text: string; lens: Lens }) => (
  <View className="flex-row gap-1.5 bg-band py-1.5 pl-3 pr-1.5">
    <Text variant="tag" tone="white" className="flex-1 self-center">
      {text}
    </Text>
    <IconButton
      variant="glass"
      icon="magnify-minus-outline"
      label="Zoom out"
      disabled={lens.depth === 'whole'}
      onPress={lens.zoomOut}
    />
    <IconButton
      variant="glass"
      icon="magnify-plus-outline"
      label="Zoom in"
      disabled={lens.depth === 'closest'}
      onPress={lens.zoomIn}
    />
  </View>
);

interface Props {
  job: Job;
  photo: Photo;
  onOpenPin: (pinId: string) => void;
  /** Without it the photo is read-only. */
  editing?: PinEditing;
  /** Before and after the list of pins. */
  above?: ReactNode;
  below?: ReactNode;
}

const Arranged = ({ job, photo, room, above, below, ...events }: Props & { room: Size }) => {
  const { isTablet } = useLayout();
  // A phone on its side has no height to share.
  const beside = (isTablet || room.width > room.height) && room.width > LIST_WIDTH * 1.7;
  const { width, height } = photo;
  const frame = useMemo(
    () => frameFor({ width, height }, room, beside),
    [width, height, room, beside]
  );
  const lens = useZoom(photo, frame);
  const pins = useMemo(() => pinsOfPhoto(job, photo.id), [job, photo.id]);

  return (
    <View className={`absolute inset-0 ${beside ? 'flex-row' : 'flex-col'}`}>
      <PinnedPhoto
        uri={useJobFileUri(job.id, photo.originalPath)}
        label={`Photo of ${subjectOf(job, photo)}`}
        lens={lens}
        pins={pins}
        {...events}
      />
      <ScrollBody className="flex-1">
        <Band text={bandText(job, photo)} lens={lens} />
        <View className="gap-2 px-4 pb-4 pt-2">
          {above}
          {pins.map(pin => (
            <Row
              key={pin.id}
              leading={<PinBadge number={pin.number} />}
              title={pin.label}
              subtitle={pin.note}
              onPress={() => events.onOpenPin(pin.id)}
            />
          ))}
          {below}
        </View>
      </ScrollBody>
    </View>
  );
};

/** Fills its parent with a zoomable photo, its band and its pins: below it, or beside it. */
export const PhotoAndPins = (props: Props) => {
  const [room, setRoom] = useState<Size | null>(null);
  return (
    <View
      className="flex-1 overflow-hidden bg-page"
      onLayout={({ nativeEvent: { layout } }) => {
        // A page that another covers can measure nothing.
        if (layout.height > 0) setRoom({ width: layout.width, height: layout.height });
      }}>
      {room && <Arranged key={props.photo.id} {...props} room={room} />}
    </View>
  );
};

import { useMemo, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Row, ScrollBody, Text } from '@/components';
import type { Size } from '@/interfaces';
import type { Job, Photo } from '@/storage';
import { bandText, subjectOf } from '../../helpers/band.helper';
import { pinsOfPhoto } from '../../helpers/pin.helper';
import { clamp } from '../../helpers/zoom.helper';
import { useJobFileUri } from '../../hooks/useJobFileUri';
import { PinBadge } from './Marker';
import { PinnedPhoto, type PinEditing } from './PinnedPhoto';
import { useZoom } from './useZoom';
import { ZoomButtons } from './ZoomButtons';

const LIST_WIDTH = 320;
const MIN_TWO_COLUMN_WIDTH = 560;
const MIN_BAND_HEIGHT = 28;
/** In a shorter container the band scrolls with the list, which leaves the photo the full height. */
const MIN_HEIGHT_FOR_FIXED_BAND = 480;

/** In one column, the photo leaves space for the band, the thumbnails and the first pin. */
const getSingleColumnFrame = (photo: Size, container: Size): Size => {
  const maxHeight = container.height - clamp(container.height * 0.32, 200, 220);
  const fullWidthHeight = (container.width * photo.height) / photo.width;
  const height = Math.round(clamp(fullWidthHeight, container.width / 2, maxHeight));
  return { width: container.width, height };
};

const Band = ({ text }: { text: string }) => (
  <View className="bg-band px-3 py-1.5">
    <Text variant="tag" tone="white" maxFontSizeMultiplier={1.2}>
      {text}
    </Text>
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

const MeasuredLayout = (props: Props & { container: Size }) => {
  const { job, photo, container, above, below, editing, onOpenPin } = props;
  const isLandscape = container.width > container.height;
  const isTwoColumn = isLandscape && container.width >= MIN_TWO_COLUMN_WIDTH;
  const isBandFixed = isTwoColumn && container.height >= MIN_HEIGHT_FOR_FIXED_BAND;
  const [bandHeight, setBandHeight] = useState(MIN_BAND_HEIGHT);

  const frame = isTwoColumn
    ? {
        width: container.width - LIST_WIDTH,
        height: container.height - (isBandFixed ? bandHeight : 0),
      }
    : getSingleColumnFrame(photo, container);
  const lens = useZoom(photo, frame);
  const pins = useMemo(() => pinsOfPhoto(job, photo.id), [job, photo.id]);
  const uri = useJobFileUri(job.id, photo.originalPath);
  const band = <Band text={bandText(job, photo)} />;

  return (
    <View className={`absolute inset-0 ${isTwoColumn ? 'flex-row' : 'flex-col'}`}>
      <View style={{ width: frame.width }}>
        <View>
          <PinnedPhoto
            uri={uri}
            label={`Photo of ${subjectOf(job, photo)}`}
            lens={lens}
            pins={pins}
            editing={editing}
            onOpenPin={onOpenPin}
          />
          <ZoomButtons lens={lens} />
        </View>
        {isBandFixed && (
          <View onLayout={event => setBandHeight(event.nativeEvent.layout.height)}>{band}</View>
        )}
      </View>
      <ScrollBody className={`flex-1 border-line ${isTwoColumn ? 'border-l' : 'border-l-0'}`}>
        {!isBandFixed && band}
        <View className={`gap-2 px-4 pb-4 ${isBandFixed ? 'pt-4' : 'pt-2'}`}>
          {above}
          {pins.map(pin => (
            <Row
              key={pin.id}
              leading={<PinBadge number={pin.number} />}
              title={pin.label}
              subtitle={pin.note}
              onPress={() => onOpenPin(pin.id)}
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
  const [container, setContainer] = useState<Size | null>(null);

  const updateContainer = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A page below the top of the stack can report a height of 0.
    if (layout.height === 0) return;
    // A sheet's keyboard shortens the page too. Resizing the photo would decode the original again.
    const isShortened = layout.width === container?.width && layout.height < container.height;
    if (isShortened && props.editing?.isSheetOpen) return;
    setContainer({ width: layout.width, height: layout.height });
  };

  return (
    <View className="flex-1 overflow-hidden bg-page" onLayout={updateContainer}>
      {container && <MeasuredLayout key={props.photo.id} {...props} container={container} />}
    </View>
  );
};

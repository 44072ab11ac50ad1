import { useCallback, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Icon, Text } from '@/components';
import type { NumberedPin } from '../../helpers/job.helper';
import { areaOf } from '../../helpers/marker.helper';
import type { Spot } from '../../helpers/pin.helper';
import { fittedBox, shownBox } from '../../helpers/zoom.helper';
import { Loupe } from './Loupe';
import { Marker } from './Marker';
import { FullDetail, Picture } from './Picture';
import { usePhotoGestures } from './usePhotoGestures';
import type { Lens } from './useZoom';

export interface PinEditing {
  /** The position of a pin that has no type yet, or is being saved. */
  newSpot: Spot | null;
  isSheetOpen: boolean;
  onTapSpot: (spot: Spot) => void;
  /** Rejects when the pin stays where it was. */
  onMovePin: (pin: NumberedPin, to: Spot) => Promise<unknown>;
}

interface Props {
  uri: string;
  /** Its accessible name. */
  label: string;
  lens: Lens;
  pins: NumberedPin[];
  onOpenPin: (pinId: string) => void;
  editing?: PinEditing;
}

const Unreadable = () => (
  <View role="alert" className="absolute inset-0 items-center justify-center gap-2 bg-band p-6">
    <Icon name="image-off-outline" size={40} tone="header-muted" />
    <Text tone="white" className="text-center">
      This photo’s file can’t be opened. Its record and its pins are kept.
    </Text>
  </View>
);

/** The original in its frame, with its pins, under the user's fingers. */
export const PinnedPhoto = ({ uri, label, lens, pins, onOpenPin, editing }: Props) => {
  const { stage, zoom } = lens;
  const { width, height } = fittedBox(stage);
  const [unreadable, setUnreadable] = useState(false);
  const onError = useCallback(() => setUnreadable(true), []);

  const saved = useMemo(
    () => Object.fromEntries(pins.map(({ id, x, y }) => [id, { x, y }])),
    [pins]
  );
  const spots = useSharedValue(saved);
  useEffect(() => spots.set(saved), [spots, saved]);

  const onDropPin = (pinId: string, spot: Spot) => {
    const pin = pins.find(({ id }) => id === pinId);
    if (pin) editing?.onMovePin(pin, spot).catch(() => spots.set(saved));
  };

  const canEdit = editing && !unreadable;
  const { gesture, pressedPinId, drag } = usePhotoGestures({
    stage,
    zoom,
    spots,
    onTapPin: onOpenPin,
    ...(canEdit && { onTapSpot: editing.onTapSpot, onDropPin }),
  });

  const placed = useAnimatedStyle(() => {
    const shown = shownBox(stage, zoom.get());
    return {
      transform: [
        { translateX: shown.x + (shown.width - width) / 2 },
        { translateY: shown.y + (shown.height - height) / 2 },
        { scale: zoom.get().scale },
      ],
    };
  });

  const markerProps = { stage, zoom, spots, pressedPinId, drag };
  const isZoomed = lens.depth !== 'whole';
  const size = { width, height };
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="overflow-hidden bg-band" style={stage.frame}>
        <Animated.View accessible role="img" aria-label={label} style={[size, placed]}>
          <Picture uri={uri} size={size} onError={onError} />
          {isZoomed && <FullDetail uri={uri} size={size} original={stage.picture} />}
        </Animated.View>
        {editing?.newSpot && (
          <Marker {...markerProps} {...editing.newSpot} aria-hidden pinId="" text="?" />
        )}
        {pins.map(pin => (
          <Marker
            key={pin.id}
            {...markerProps}
            pinId={pin.id}
            x={pin.x}
            y={pin.y}
            text={String(pin.number)}
            accessible
            role="button"
            // A keyboard reaches each pin through its row in the list.
            tabIndex={-1}
            aria-label={`Pin ${pin.number}`}
            accessibilityHint={`${pin.label}. ${areaOf(pin)} of the photo.`}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={() => onOpenPin(pin.id)}
            onAccessibilityTap={() => onOpenPin(pin.id)}
          />
        ))}
        {canEdit && <Loupe uri={uri} stage={stage} zoom={zoom} drag={drag} isZoomed={isZoomed} />}
        {unreadable && <Unreadable />}
      </View>
    </GestureDetector>
  );
};

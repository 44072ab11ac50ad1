import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { markerUnder } from '../../helpers/marker.helper';
import type { Spot } from '../../helpers/pin.helper';
import { isNear, panned, pointOf, shownBox, spotAt, zoomed } from '../../helpers/zoom.helper';
import type { Lens } from './useZoom';

/** Sized for gloves: a touch within both limits is a tap at its start point. */
const TOUCH_SLOP = 18;
const MAX_TAP_DURATION_MS = 3000;
/** A fling pans by the release velocity times this many seconds. */
const FLING_PROJECTION_S = 0.1;
const FLING_TIMING = { duration: 300, easing: Easing.out(Easing.cubic) };

/** The pin being dragged, and its unsaved position. */
export interface PinDrag {
  pinId: string;
  spot: Spot;
}

interface Options extends Pick<Lens, 'stage' | 'zoom'> {
  /** Pin positions by id. A drop updates it optimistically. */
  spots: SharedValue<Record<string, Spot>>;
  onTapPin: (pinId: string) => void;
  onTapSpot?: (spot: Spot) => void;
  /** Without it, a drag that starts on a pin pans the photo. */
  onDropPin?: (pinId: string, spot: Spot) => void;
}

/**
 * Handles every touch on the photo. Markers are hit-tested here, so a pinch may start on one, and
 * the nearest of overlapping markers wins. There is no double tap, which would delay single taps.
 */
export const usePhotoGestures = (options: Options) => {
  const { stage, zoom, spots, onTapPin, onTapSpot, onDropPin } = options;
  const startPoint = useSharedValue({ x: 0, y: 0 });
  const isMultiTouch = useSharedValue(false);
  const pressedPinId = useSharedValue<string | null>(null);
  /** From the pointer to the pressed pin's tip, in points. */
  const tipOffset = useSharedValue({ x: 0, y: 0 });
  const drag = useSharedValue<PinDrag | null>(null);

  const findPinAtStartPoint = () => {
    'worklet';
    return markerUnder(stage.frame, shownBox(stage, zoom.get()), spots.get(), startPoint.get());
  };

  const releasePin = () => {
    'worklet';
    pressedPinId.set(null);
    drag.set(null);
  };

  const tap = useTapGesture({
    maxDistance: TOUCH_SLOP,
    maxDuration: MAX_TAP_DURATION_MS,
    shouldCancelWhenOutside: false,
    onActivate: () => {
      if (isMultiTouch.get()) return;
      // The pan may already have finalized and cleared `pressedPinId`.
      const pinId = findPinAtStartPoint();
      const imageBox = shownBox(stage, zoom.get());
      if (pinId) scheduleOnRN(onTapPin, pinId);
      else if (onTapSpot && isNear(imageBox, startPoint.get(), TOUCH_SLOP / 2)) {
        scheduleOnRN(onTapSpot, spotAt(imageBox, startPoint.get()));
      }
    },
  });

  const pan = usePanGesture({
    minDistance: TOUCH_SLOP,
    averageTouches: true,
    onTouchesDown: ({ numberOfTouches }) => {
      isMultiTouch.set(numberOfTouches > 1);
      if (numberOfTouches > 1) releasePin();
    },
    onBegin: ({ x, y }) => {
      // Assigning a value cancels a running fling animation.
      zoom.set({ ...zoom.get() });
      startPoint.set({ x, y });
      const pinId = findPinAtStartPoint();
      const spot = pinId && spots.get()[pinId];
      if (!spot) return;
      const tip = pointOf(shownBox(stage, zoom.get()), spot);
      tipOffset.set({ x: tip.x - x, y: tip.y - y });
      pressedPinId.set(pinId);
    },
    onActivate: () => {
      if (!onDropPin || isMultiTouch.get()) releasePin();
    },
    onUpdate: ({ x, y, changeX, changeY }) => {
      const pinId = pressedPinId.get();
      if (pinId) {
        const tip = { x: x + tipOffset.get().x, y: y + tipOffset.get().y };
        drag.set({ pinId, spot: spotAt(shownBox(stage, zoom.get()), tip) });
      } else {
        zoom.set(panned(stage, zoom.get(), { x: changeX, y: changeY }));
      }
    },
    onDeactivate: ({ canceled, velocityX, velocityY }) => {
      if (canceled || isMultiTouch.get()) return;
      const drop = drag.get();
      if (drop && onDropPin) {
        spots.set({ ...spots.get(), [drop.pinId]: drop.spot });
        scheduleOnRN(onDropPin, drop.pinId, drop.spot);
      } else {
        const offset = { x: velocityX * FLING_PROJECTION_S, y: velocityY * FLING_PROJECTION_S };
        zoom.set(withTiming(panned(stage, zoom.get(), offset), FLING_TIMING));
      }
    },
    onFinalize: releasePin,
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      zoom.set(zoomed(stage, zoom.get(), scaleChange, { x: focalX, y: focalY })),
  });

  const gesture = useCompetingGestures(tap, useSimultaneousGestures(pan, pinch));
  return { gesture, pressedPinId, drag };
};

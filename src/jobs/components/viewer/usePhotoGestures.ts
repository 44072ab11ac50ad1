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

/** A gloved finger rolls and lingers. Within these it has still tapped where it came down. */
const WOBBLE = 18;
const SLOWEST_TAP_MS = 3000;
/** A flick carries the picture as far as its speed would in this many seconds. */
const GLIDE_S = 0.1;
const GLIDE = { duration: 300, easing: Easing.out(Easing.cubic) };

/** The pin under the finger, and where it was when the finger came down. */
export interface Grip {
  pinId: string;
  from: Spot;
  dragging: boolean;
}

interface Options extends Pick<Lens, 'stage' | 'zoom'> {
  /** Where each pin is drawn, by id. A drag changes it. */
  spots: SharedValue<Record<string, Spot>>;
  onTapPin: (pinId: string) => void;
  onTapSpot?: (spot: Spot) => void;
  onDropPin?: (pinId: string, spot: Spot) => void;
}

/**
 * Every touch on the photo. The markers take none themselves, so a pinch may start on one, and
 * where they overlap the nearest wins. There is no double tap for a tap to wait on.
 */
export const usePhotoGestures = (options: Options) => {
  const { stage, zoom, spots, onTapPin, onTapSpot, onDropPin } = options;
  const down = useSharedValue({ x: 0, y: 0 });
  const oneFinger = useSharedValue(true);
  const grip = useSharedValue<Grip | null>(null);

  const pinUnderFinger = () => {
    'worklet';
    return markerUnder(stage.frame, shownBox(stage, zoom.get()), spots.get(), down.get());
  };

  const drawPinAt = (pinId: string, spot: Spot) => {
    'worklet';
    spots.set({ ...spots.get(), [pinId]: spot });
  };

  const letGo = () => {
    'worklet';
    const held = grip.get();
    if (held?.dragging) drawPinAt(held.pinId, held.from);
    grip.set(null);
  };

  const tap = useTapGesture({
    maxDistance: WOBBLE,
    maxDuration: SLOWEST_TAP_MS,
    shouldCancelWhenOutside: false,
    onActivate: () => {
      if (!oneFinger.get()) return;
      const pinId = pinUnderFinger();
      const shown = shownBox(stage, zoom.get());
      if (pinId) scheduleOnRN(onTapPin, pinId);
      else if (onTapSpot && isNear(shown, down.get(), WOBBLE / 2)) {
        scheduleOnRN(onTapSpot, spotAt(shown, down.get()));
      }
    },
  });

  const pan = usePanGesture({
    minDistance: WOBBLE,
    averageTouches: true,
    onTouchesDown: ({ numberOfTouches }) => {
      oneFinger.set(numberOfTouches === 1);
      if (numberOfTouches > 1) letGo();
    },
    onBegin: ({ x, y }) => {
      // Setting it stops a glide under the finger.
      zoom.set({ ...zoom.get() });
      down.set({ x, y });
      const pinId = pinUnderFinger();
      const from = pinId && spots.get()[pinId];
      grip.set(from ? { pinId, from, dragging: false } : null);
    },
    onActivate: () => {
      const held = grip.get();
      grip.set(held && onDropPin && oneFinger.get() ? { ...held, dragging: true } : null);
    },
    onUpdate: ({ x, y, changeX, changeY }) => {
      const held = grip.get();
      if (!held) return zoom.set(panned(stage, zoom.get(), { x: changeX, y: changeY }));
      const shown = shownBox(stage, zoom.get());
      const tip = pointOf(shown, held.from);
      const moved = { x: tip.x + x - down.get().x, y: tip.y + y - down.get().y };
      drawPinAt(held.pinId, spotAt(shown, moved));
    },
    onDeactivate: ({ canceled, velocityX, velocityY }) => {
      if (canceled || !oneFinger.get()) return;
      const held = grip.get();
      const dropped = held && spots.get()[held.pinId];
      if (dropped && onDropPin) {
        grip.set(null);
        scheduleOnRN(onDropPin, held.pinId, dropped);
      } else {
        const flick = { x: velocityX * GLIDE_S, y: velocityY * GLIDE_S };
        zoom.set(withTiming(panned(stage, zoom.get(), flick), GLIDE));
      }
    },
    onFinalize: letGo,
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      zoom.set(zoomed(stage, zoom.get(), scaleChange, { x: focalX, y: focalY })),
  });

  return { gesture: useCompetingGestures(tap, useSimultaneousGestures(pan, pinch)), grip };
};

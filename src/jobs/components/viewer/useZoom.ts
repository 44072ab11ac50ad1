import { useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '@/interfaces';
import { maxScaleOf, WHOLE_PICTURE, zoomed } from '../../helpers/zoom.helper';

const STEP = 2;
const STEP_MS = 160;
const NEARLY = 1.01;

/** How a picture is zoomed in its frame. React hears only of `depth`, not of each movement. */
export const useZoom = ({ width, height }: Size, frame: Size) => {
  const stage = useMemo(
    () => ({ picture: { width, height }, frame: { width: frame.width, height: frame.height } }),
    [width, height, frame.width, frame.height]
  );
  const zoom = useSharedValue(WHOLE_PICTURE);
  const [depth, setDepth] = useState<'whole' | 'closer' | 'closest'>('whole');

  useAnimatedReaction(
    () => {
      const { scale } = zoom.get();
      if (scale < NEARLY) return 'whole';
      return scale * NEARLY < maxScaleOf(stage) ? 'closer' : 'closest';
    },
    (now, before) => {
      if (now !== before) scheduleOnRN(setDepth, now);
    }
  );

  const zoomBy = (factor: number) => {
    const middle = { x: frame.width / 2, y: frame.height / 2 };
    zoom.set(withTiming(zoomed(stage, zoom.get(), factor, middle), { duration: STEP_MS }));
  };

  return { stage, zoom, depth, zoomIn: () => zoomBy(STEP), zoomOut: () => zoomBy(1 / STEP) };
};

export type Lens = ReturnType<typeof useZoom>;

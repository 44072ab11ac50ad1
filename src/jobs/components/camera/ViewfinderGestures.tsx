import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { Point } from '@/interfaces';

const RING_SIZE = 72;
const RING_DURATION_MS = 1200;

interface Props {
  zoom: number;
  /** Receives the zoom factor that the pinch asks for, which may be outside the lens's range. */
  onZoom: (zoom: number) => void;
  onFocus: (point: Point) => void;
}

/** Covers the viewfinder: a tap focuses and shows a ring, and a pinch zooms. */
export const ViewfinderGestures = ({ zoom, onZoom, onFocus }: Props) => {
  const [focusPoint, setFocusPoint] = useState<Point | null>(null);
  const zoomAtPinchStart = useRef(zoom);

  const tap = useTapGesture({
    disableReanimated: true,
    onActivate: ({ x, y }) => {
      setFocusPoint({ x, y });
      onFocus({ x, y });
    },
  });
  const pinch = usePinchGesture({
    disableReanimated: true,
    onActivate: () => {
      zoomAtPinchStart.current = zoom;
    },
    onUpdate: ({ scale }) => onZoom(zoomAtPinchStart.current * scale),
  });
  const gesture = useCompetingGestures(pinch, tap);

  useEffect(() => {
    const timer = setTimeout(() => setFocusPoint(null), RING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [focusPoint]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {focusPoint && (
          <View
            testID="focus-ring"
            className="pointer-events-none absolute rounded-full border-2 border-gold"
            style={{
              left: focusPoint.x - RING_SIZE / 2,
              top: focusPoint.y - RING_SIZE / 2,
              width: RING_SIZE,
              height: RING_SIZE,
            }}
          />
        )}
      </View>
    </GestureDetector>
  );
};

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

const RING = 72;
const SHOWN_MS = 1200;

interface Point {
  x: number;
  y: number;
}

/** Lies over the viewfinder, and rings the spot that was tapped. */
export const FocusArea = ({ onFocus }: { onFocus: (point: Point) => void }) => {
  const [spot, setSpot] = useState<Point | null>(null);
  const tap = useTapGesture({
    disableReanimated: true,
    onActivate: ({ x, y }) => {
      setSpot({ x, y });
      onFocus({ x, y });
    },
  });

  useEffect(() => {
    const timer = setTimeout(() => setSpot(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {spot && (
          <View
            testID="focus-ring"
            className="pointer-events-none absolute rounded-full border-2 border-gold"
            style={{ left: spot.x - RING / 2, top: spot.y - RING / 2, width: RING, height: RING }}
          />
        )}
      </View>
    </GestureDetector>
  );
};

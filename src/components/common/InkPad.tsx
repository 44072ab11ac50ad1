import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';
import { clampStroke, isScrollSwipe } from '@/helpers/ink.helper';
import type { Ink } from '@/interfaces';
import { InkStrokes } from './InkView';
import { Text } from './Text';

/** A pad keeps these proportions at every width, so turning the device cannot distort its ink. */
const PADS = { initials: { width: 320, height: 110 }, signature: { width: 320, height: 170 } };

interface Props {
  kind: keyof typeof PADS;
  /** Its accessible name. */
  label: string;
  placeholder: string;
  /** Read once: the pad holds its own strokes. Change its `key` to clear it. */
  initial?: Ink | null;
  /** All the ink so far, after each stroke. */
  onStroke: (ink: Ink) => void;
}

interface PadState {
  finishedStrokes: Ink['strokes'];
  /** The stroke under the finger, not yet clamped to the pad. Empty between strokes. */
  activeStroke: number[];
  showsScrollHint: boolean;
}

export const InkPad = ({ kind, label, placeholder, initial, onStroke }: Props) => {
  const pad = PADS[kind];
  const [shownWidth, setShownWidth] = useState(pad.width);
  // A store, since several touch events can arrive between two renders.
  const [store] = useState(() =>
    createStore<PadState>(() => ({
      finishedStrokes: initial?.strokes ?? [],
      activeStroke: [],
      showsScrollHint: false,
    }))
  );
  const { finishedStrokes, activeStroke, showsScrollHint } = useStore(store);
  const strokes =
    activeStroke.length > 0
      ? [...finishedStrokes, clampStroke(activeStroke, pad)]
      : finishedStrokes;

  const appendPoint = ({ x, y }: { x: number; y: number }) => {
    const scale = pad.width / shownWidth;
    const point = [x, y].map(value => Math.round(value * scale * 10) / 10);
    store.setState(state => ({ activeStroke: [...state.activeStroke, ...point] }));
  };

  const finishStroke = () => {
    const state = store.getState();
    if (state.activeStroke.length === 0) return;
    if (isScrollSwipe(state.activeStroke, pad.height)) {
      store.setState({ activeStroke: [], showsScrollHint: true });
      return;
    }
    const allStrokes = [...state.finishedStrokes, clampStroke(state.activeStroke, pad)];
    store.setState({ finishedStrokes: allStrokes, activeStroke: [] });
    onStroke({ ...pad, strokes: allStrokes });
  };

  const pan = usePanGesture({
    disableReanimated: true,
    // Activates before the parent ScrollView reaches its touch slop, which cancels the scroll.
    minDistance: 0,
    maxPointers: 1,
    onBegin: appendPoint,
    onUpdate: appendPoint,
    onFinalize: finishStroke,
  });

  return (
    // Yoga applies aspectRatio before maxWidth, so one view cannot have both.
    <View className="w-full max-w-[460px] self-center">
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          onLayout={event => setShownWidth(event.nativeEvent.layout.width || pad.width)}
          style={{ aspectRatio: pad.width / pad.height }}>
          <View className="pointer-events-none absolute inset-0 items-center justify-center rounded-lg border border-dashed border-edge bg-card">
            {strokes.length === 0 && <Text tone="muted">{placeholder}</Text>}
            {strokes.length === 0 && showsScrollHint && (
              <Text variant="tiny" tone="muted" className="px-2 text-center">
                To scroll, swipe outside this box
              </Text>
            )}
          </View>
          <View className="pointer-events-none absolute inset-0">
            <InkStrokes strokes={strokes} viewBox={`0 0 ${pad.width} ${pad.height}`} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
};

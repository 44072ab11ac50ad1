import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';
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

export const InkPad = ({ kind, label, placeholder, initial, onStroke }: Props) => {
  const pad = PADS[kind];
  const [shownWidth, setShownWidth] = useState(pad.width);
  // A store, since several touch events can arrive between two renders.
  const [store] = useState(() => createStore(() => ({ strokes: initial?.strokes ?? [] })));
  const { strokes } = useStore(store);

  const onPad = (value: number, limit: number) =>
    Math.round(Math.min(limit, Math.max(0, (value * pad.width) / shownWidth)) * 10) / 10;
  const pointOf = (touch: { x: number; y: number }) => [
    onPad(touch.x, pad.width),
    onPad(touch.y, pad.height),
  ];

  const pan = usePanGesture({
    disableReanimated: true,
    // Taking the touch at once is what keeps the page from scrolling under the pen.
    minDistance: 0,
    maxPointers: 1,
    onBegin: touch => store.setState(ink => ({ strokes: [...ink.strokes, pointOf(touch)] })),
    onUpdate: touch =>
      store.setState(ink => ({
        strokes: [...ink.strokes.slice(0, -1), [...(ink.strokes.at(-1) ?? []), ...pointOf(touch)]],
      })),
    onFinalize: () => onStroke({ ...pad, ...store.getState() }),
  });

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={event => setShownWidth(event.nativeEvent.layout.width || pad.width)}
        className="w-full max-w-[460px] self-center"
        style={{ aspectRatio: pad.width / pad.height }}>
        <View className="pointer-events-none absolute inset-0 items-center justify-center rounded-lg border border-dashed border-edge bg-card">
          {strokes.length === 0 && <Text tone="muted">{placeholder}</Text>}
        </View>
        <View className="pointer-events-none absolute inset-0">
          <InkStrokes strokes={strokes} viewBox={`0 0 ${pad.width} ${pad.height}`} />
        </View>
      </View>
    </GestureDetector>
  );
};

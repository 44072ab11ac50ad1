import { useRef, type RefObject } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { Scroller } from '@/components';

/** Scrolls to its own position once per mount. Must be a direct child of the scroll content. */
export const ScrollAnchor = ({ scrollRef }: { scrollRef: RefObject<Scroller | null> }) => {
  const hasScrolled = useRef(false);
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    if (!hasScrolled.current) scrollRef.current?.scrollTo({ y: nativeEvent.layout.y });
    hasScrolled.current = true;
  };
  return <View onLayout={handleLayout} />;
};

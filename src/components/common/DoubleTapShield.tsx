import type { PropsWithChildren } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import type { Point } from '@/interfaces';

const DOUBLE_TAP_TIMEOUT_MS = 300;
/** How far the second tap of a double tap can land from the first, in points. */
const DOUBLE_TAP_SLOP = 40;

const useShieldCenter = create<Point | null>(() => null);
let lastTouch: Point | null = null;
let shieldTimer: ReturnType<typeof setTimeout> | undefined;

/**
 * Covers the position of the last touch for a double-tap interval. Call it when a tap replaces the
 * control under the finger, so that a second tap cannot press the new one.
 */
export const blockSecondTap = (): void => {
  useShieldCenter.setState(lastTouch, true);
  clearTimeout(shieldTimer);
  shieldTimer = setTimeout(() => useShieldCenter.setState(null, true), DOUBLE_TAP_TIMEOUT_MS);
};

const recordTouch = ({ nativeEvent }: GestureResponderEvent) => {
  lastTouch = { x: nativeEvent.pageX, y: nativeEvent.pageY };
  // Never becomes the responder.
  return false;
};

const Shield = () => {
  const center = useShieldCenter();
  if (!center) return null;
  return (
    <View
      testID="double-tap-shield"
      collapsable={false}
      style={{
        position: 'absolute',
        left: center.x - DOUBLE_TAP_SLOP,
        top: center.y - DOUBLE_TAP_SLOP,
        width: 2 * DOUBLE_TAP_SLOP,
        height: 2 * DOUBLE_TAP_SLOP,
      }}
    />
  );
};

/** The host of `blockSecondTap`. It must fill the window, since it uses page coordinates. */
export const DoubleTapShield = ({ children }: PropsWithChildren) => (
  <View className="flex-1 overflow-hidden" onStartShouldSetResponderCapture={recordTouch}>
    {children}
    <Shield />
  </View>
);

import { useState } from 'react';
import { Animated, Easing, Pressable, StyleSheet, View } from 'react-native';
import { ask, Icon, Text, toast } from '@/components';
import { useLayout, useWorkspace } from '@/hooks';

const HOLD_MS = 1200;

export const explainExit = () =>
  toast('warning', 'To leave, hand this device back. The contractor presses and holds to exit.');

export const HoldToExit = ({ onExit }: { onExit: () => void }) => {
  const { haptics } = useWorkspace().services;
  const { isNarrow } = useLayout();
  const [progress] = useState(() => new Animated.Value(0));
  const width = progress.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });

  // The animation times the hold: `onLongPress` is cancelled once the finger drifts 10 points.
  const startHold = () =>
    Animated.timing(progress, {
      toValue: 1,
      duration: HOLD_MS,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start(({ finished }) => {
      if (!finished) return;
      haptics.tick();
      onExit();
    });
  const cancelHold = () => progress.setValue(0);

  // A screen reader or a switch cannot hold a button, so a question takes the place of the hold.
  const askToExit = async () => {
    const yes = await ask({
      title: 'Exit signing?',
      message: 'This is for the contractor. Everything entered so far is kept.',
      yes: 'Exit signing',
    });
    if (yes) onExit();
  };

  return (
    <Pressable
      role="button"
      accessibilityActions={[{ name: 'activate', label: 'Exit signing' }]}
      onAccessibilityAction={askToExit}
      onAccessibilityTap={askToExit}
      onPressIn={startHold}
      onPressOut={cancelHold}
      onPress={explainExit}
      className="max-w-[40%] overflow-hidden rounded-lg bg-white/15">
      <Animated.View style={[StyleSheet.absoluteFill, { width }]}>
        <View className="flex-1 bg-accent/60" />
      </Animated.View>
      <View className="min-h-12 flex-row items-center gap-1.5 px-2.5 py-1">
        {!isNarrow && <Icon name="lock-outline" size={18} tone="white" />}
        <Text variant="caption" tone="white" className="shrink select-none text-center">
          Hold to exit
        </Text>
      </View>
    </Pressable>
  );
};

import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Button } from '../common/Button';
import { blockSecondTap } from '../common/DoubleTapShield';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const KINDS = {
  success: { icon: 'check-circle', tone: 'lime', shownMs: 3000 },
  warning: { icon: 'alert', tone: 'gold', shownMs: 6000 },
  error: { icon: 'alert-circle', tone: 'gold', shownMs: 8000 },
} as const;

const UNDO_MS = 8000;
/** Clear of the main button and the tab bar. */
const ABOVE_FOOTER = 100;

interface Content {
  kind: keyof typeof KINDS;
  message: string;
  action?: { title: string; onPress: () => void };
}

export const toast = (kind: Content['kind'], message: string, action?: Content['action']): void => {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'app',
    visibilityTime: action ? UNDO_MS : KINDS[kind].shownMs,
    props: { kind, message, action },
  });
};

export const hideToast = (): void => Toast.hide();

const dismissOnTap = () => {
  blockSecondTap();
  hideToast();
};

/** It takes every touch on it, so that none reaches a control that it hides. */
const ToastCard = ({ kind, message, action }: Content) => (
  <Pressable
    role={kind === 'success' ? 'status' : 'alert'}
    // An accessible parent would hide the action's button from screen readers.
    accessible={false}
    tabIndex={-1}
    // A near miss of Undo must not dismiss it.
    onPress={action ? undefined : dismissOnTap}
    className="min-h-14 w-[92%] max-w-[480px] flex-row items-center gap-3 rounded-xl border border-white/25 bg-header px-3 py-2">
    <Icon name={KINDS[kind].icon} tone={KINDS[kind].tone} />
    <Text variant="label" tone="white" className="flex-1">
      {message}
    </Text>
    {action && (
      <Button
        title={action.title}
        variant="glass"
        size="sm"
        onPress={() => {
          hideToast();
          action.onPress();
        }}
      />
    )}
  </Pressable>
);

const config: ToastConfig = {
  app: ({ isVisible, props }: ToastConfigParams<Content>) => isVisible && <ToastCard {...props} />,
};

/** The toast library avoids the keyboard on iOS only, and an edge-to-edge window does not resize. */
const useKeyboardHeight = () => {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', event => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
};

const styles = StyleSheet.create({ clip: { overflow: 'hidden', pointerEvents: 'box-none' } });

/**
 * The toast slides in from below its parent. The parent ends above the footer and clips, so that
 * the toast cannot cross the main button and take its tap.
 */
export const ToastHost = () => {
  const bottom = useKeyboardHeight() + useSafeAreaInsets().bottom + ABOVE_FOOTER;
  return (
    <View testID="toast-area" style={[StyleSheet.absoluteFill, styles.clip, { bottom }]}>
      <Toast
        type="app"
        config={config}
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        // The swipe handler takes any touch that moves 2 points, so a gloved press would miss Undo.
        swipeable={false}
      />
    </View>
  );
};

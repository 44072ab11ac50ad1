import { useId, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { hideToast } from './Toasts';

interface OpenOverlay {
  role: Props['role'];
  content: ReactNode;
}

/** By role. A question (`alertdialog`) stays above a sheet that remounts when a tablet rotates. */
const Z_ORDER = { dialog: 0, alertdialog: 1 };

// Overlays are drawn in the app's own tree, not in system modals: iOS presents one of those at a
// time, and a toast would be hidden behind it.
const useOverlays = create<ReadonlyMap<string, OpenOverlay>>(() => new Map());

const setOverlay = (id: string, overlay: OpenOverlay | null) => {
  const overlays = new Map(useOverlays.getState());
  if (overlay) overlays.set(id, overlay);
  else overlays.delete(id);
  useOverlays.setState(overlays, true);
};

/** A native View ignores `aria-modal`, so each overlay below the top one is hidden explicitly. */
const OpenOverlays = () =>
  [...useOverlays()]
    .sort(([, a], [, b]) => Z_ORDER[a.role] - Z_ORDER[b.role])
    .map(([id, { content }], index, overlays) => (
      <View
        key={id}
        collapsable={false}
        aria-hidden={index < overlays.length - 1}
        style={[StyleSheet.absoluteFill, styles.layer]}>
        {content}
      </View>
    ));

/** Draws the open sheets and dialogs over its children. */
export const OverlayHost = ({ children }: PropsWithChildren) => (
  <View className="flex-1 overflow-hidden">
    {/* If collapsable, each change of `aria-hidden` would detach and reattach the native stack. */}
    <View
      className="flex-1"
      collapsable={false}
      aria-hidden={useOverlays(overlays => overlays.size > 0)}>
      {children}
    </View>
    <OpenOverlays />
  </View>
);

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  modal: { margin: 0 },
  frame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});

interface Props extends PropsWithChildren {
  label: string;
  role: 'dialog' | 'alertdialog';
  place: 'bottom' | 'center';
  /** The backdrop was tapped, or Android's back button pressed. */
  onDismiss: () => void;
}

/** The frame that sheets and dialogs share. It is open for as long as it is mounted. */
export const Overlay = ({ label, role, place, onDismiss, children }: Props) => {
  const id = useId();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const atBottom = place === 'bottom';

  const content = (
    <Modal
      isVisible
      coverScreen={false}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      style={styles.modal}
      animationIn={atBottom ? 'fadeInUp' : 'fadeIn'}
      animationInTiming={150}
      backdropTransitionInTiming={150}
      backdropOpacity={0.55}
      onBackButtonPress={onDismiss}
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} className="flex-1 bg-black" onPress={onDismiss} />
      }>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { justifyContent: atBottom ? 'flex-end' : 'center' }]}>
        <View
          role={role}
          aria-modal
          aria-label={label}
          className={`shrink bg-card ${atBottom ? 'w-full rounded-t-2xl' : 'mb-6 w-[90%] max-w-[480px] rounded-2xl'}`}
          style={{
            marginTop: insets.top + 24,
            paddingBottom: Math.max(atBottom ? insets.bottom : 0, 16),
          }}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );

  useLayoutEffect(() => {
    Keyboard.dismiss();
    hideToast();
    return () => setOverlay(id, null);
  }, [id]);
  useLayoutEffect(() => setOverlay(id, { role, content }));
  return null;
};

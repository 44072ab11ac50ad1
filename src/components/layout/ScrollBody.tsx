import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

/** Room for the field's error, and time for the layout to settle above the keyboard. */
const MARGIN = 40;
const SETTLE_MS = 80;

export type Scroller = Pick<ScrollView, 'scrollTo'>;

/** Scrolls, lets a tap through while the keyboard is up, and keeps the focused field in view. */
export const ScrollBody = ({ ref, ...props }: ScrollViewProps & { ref?: Ref<Scroller> }) => {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  useImperativeHandle(ref, () => ({ scrollTo: to => scroll.current?.scrollTo(to) }), []);

  useEffect(() => {
    const revealFocusedInput = () => {
      const scrollView = scroll.current?.getNativeScrollRef();
      const input = TextInput.State.currentlyFocusedInput();
      // Pages lower in the stack, and the page behind a sheet, receive the same keyboard event.
      if (!input || !scrollView?.contains(input)) return;
      scrollView.measureInWindow((_x, top, _width, height) =>
        input.measureInWindow((_left, y, _wide, tall) => {
          const hidden = Math.min(y + tall + MARGIN - (top + height), y - top);
          if (hidden > 0) scroll.current?.scrollTo({ y: offset.current + hidden });
        })
      );
    };
    const listener = Keyboard.addListener('keyboardDidShow', () =>
      setTimeout(revealFocusedInput, SETTLE_MS)
    );
    return () => listener.remove();
  }, []);

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={event => (offset.current = event.nativeEvent.contentOffset.y)}
      {...props}
    />
  );
};

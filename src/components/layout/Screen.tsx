import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from './Header';
import { ScrollBody, type Scroller } from './ScrollBody';

const Footer = ({ children }: PropsWithChildren) => (
  <View
    className="border-t border-line bg-card pt-3"
    style={{ paddingBottom: Math.max(useSafeAreaInsets().bottom, 16) }}>
    <View className="w-full max-w-form gap-2 self-center px-4">{children}</View>
  </View>
);

interface Props extends HeaderProps, PropsWithChildren {
  /** Fixed at the bottom, above the keyboard: the main button. */
  footer?: ReactNode;
  /** Fixed under the header. */
  pinned?: ReactNode;
  /** False when the content scrolls by itself or fills the page. */
  scrolls?: boolean;
  scrollRef?: Ref<Scroller>;
}

/** The page ground and its footer, kept above the keyboard. For a page with a header of its own. */
export const Page = ({ footer, children }: Pick<Props, 'footer' | 'children'>) => (
  <View className="flex-1 bg-page">
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="flex-1">{children}</View>
      {!!footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  </View>
);

/** A page of the stack: the navy header, a column no wider than a form, and the main button. */
export const Screen = ({
  footer,
  pinned,
  scrolls = true,
  scrollRef,
  children,
  ...header
}: Props) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <Page footer={footer}>
      <Header {...header} />
      {pinned}
      {scrolls ? (
        <ScrollBody
          ref={scrollRef}
          contentContainerClassName="w-full max-w-form grow gap-2.5 self-center p-4">
          {children}
          {!footer && <View style={{ height: bottom }} />}
        </ScrollBody>
      ) : (
        children
      )}
    </Page>
  );
};

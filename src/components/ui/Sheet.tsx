import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/hooks';
import { IconButton } from '../common/Button';
import { blockSecondTap } from '../common/DoubleTapShield';
import { Text } from '../common/Text';
import { ScrollBody } from '../layout/ScrollBody';
import { Overlay } from './Overlay';

interface Props extends PropsWithChildren {
  title: string;
  /** Before the title. */
  leading?: ReactNode;
  /** Fixed above and below the content that scrolls. */
  pinned?: ReactNode;
  footer?: ReactNode;
  /** For a list that is searched, so that the sheet does not jump as it shortens. */
  bodyHeight?: number;
  onClose: () => void;
}

/** From the bottom on a phone, centered on a tablet. Mount it to open it. */
export const Sheet = ({ title, leading, pinned, footer, bodyHeight, onClose, children }: Props) => {
  useLayoutEffect(() => {
    blockSecondTap();
    return blockSecondTap;
  }, []);

  return (
    <Overlay
      role="dialog"
      label={title}
      place={useLayout().isTablet ? 'center' : 'bottom'}
      onDismiss={onClose}>
      <View className="flex-row items-center gap-3 py-2 pl-4 pr-1">
        {leading}
        <Text role="heading" variant="title" numberOfLines={3} className="flex-1">
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      {!!pinned && <View className="px-4 pb-3">{pinned}</View>}
      <ScrollBody
        className="shrink grow-0"
        style={{ height: bodyHeight }}
        contentContainerClassName="gap-2.5 px-4">
        {children}
      </ScrollBody>
      {!!footer && <View className="gap-2 px-4 pt-3">{footer}</View>}
    </Overlay>
  );
};

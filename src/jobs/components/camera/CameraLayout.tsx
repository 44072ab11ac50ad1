import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '@/components';
import { boxOf, fitInside } from '@/helpers/box.helper';
import type { Size } from '@/interfaces';

const UPRIGHT = { width: 3, height: 4 };
const WIDE = { width: 4, height: 3 };

interface Props {
  title: string;
  subtitle: string;
  onClose: () => void;
  torch: ReactNode;
  /** Gets the size of the largest viewfinder that fits. */
  children: (frame: Size) => ReactNode;
  /** Above the shutter. */
  guidance: ReactNode;
  leading: ReactNode;
  shutter: ReactNode;
  trailing: ReactNode;
}

/** The controls lie under the viewfinder, or beside it on a landscape screen. */
export const CameraLayout = ({ title, subtitle, onClose, children, ...parts }: Props) => {
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [room, setRoom] = useState<Size | null>(null);
  const wide = screen.width > screen.height;

  return (
    <View
      className="flex-1 bg-black"
      style={{
        paddingTop: insets.top,
        paddingRight: insets.right,
        // Low enough that a toast never covers the shutter.
        paddingBottom: insets.bottom + 12,
        paddingLeft: insets.left,
      }}>
      <View className="min-h-18 flex-row items-center gap-2 px-4 py-2">
        <IconButton round variant="glass" icon="close" label="Close" onPress={onClose} />
        <View className="flex-1">
          <Text
            role="heading"
            variant="title"
            tone="white"
            numberOfLines={2}
            className="text-center">
            {title}
          </Text>
          <Text variant="caption" tone="header-muted" numberOfLines={2} className="text-center">
            {subtitle}
          </Text>
        </View>
        <View className="w-12">{parts.torch}</View>
      </View>

      <View className={`flex-1 ${wide ? 'flex-row' : 'flex-col'}`}>
        <View
          className="flex-1 items-center justify-center overflow-hidden"
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setRoom(layout)}>
          {room && children(fitInside(wide ? WIDE : UPRIGHT, boxOf(room)))}
        </View>
        <View className={wide ? 'w-76 justify-center' : 'w-full max-w-120 self-center'}>
          <View className="min-h-15 justify-center px-4 py-1.5">{parts.guidance}</View>
          <View className="flex-row items-center px-2">
            <View className="flex-1 items-center">{parts.leading}</View>
            {parts.shutter}
            <View className="flex-1 items-center">{parts.trailing}</View>
          </View>
        </View>
      </View>
    </View>
  );
};

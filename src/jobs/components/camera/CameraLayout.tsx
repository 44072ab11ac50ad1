import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { boxOf, fitInside } from '@/helpers/box.helper';
import type { Size } from '@/interfaces';

const PORTRAIT_RATIO = { width: 3, height: 4 };
const LANDSCAPE_RATIO = { width: 4, height: 3 };

interface Props {
  /** Gets the size of the largest viewfinder that fits. */
  children: (size: Size) => ReactNode;
  /** Above the shutter. */
  guidance: ReactNode;
  leading: ReactNode;
  shutter: ReactNode;
  trailing: ReactNode;
}

/** The controls are below the viewfinder, or beside it in a landscape window. */
export const CameraLayout = ({ children, guidance, leading, shutter, trailing }: Props) => {
  const { width, height } = useWindowDimensions();
  const [availableSize, setAvailableSize] = useState<Size | null>(null);
  const isLandscape = width > height;
  const ratio = isLandscape ? LANDSCAPE_RATIO : PORTRAIT_RATIO;

  return (
    <View className={`flex-1 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
      <View
        className="flex-1 items-center justify-center overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setAvailableSize(layout)}>
        {availableSize && children(fitInside(ratio, boxOf(availableSize)))}
      </View>
      <View className={isLandscape ? 'w-76 justify-center' : 'w-full max-w-[480px] self-center'}>
        <View className="min-h-15 justify-center px-4 py-1.5">{guidance}</View>
        <View className="flex-row items-center px-2">
          <View className="flex-1 items-center">{leading}</View>
          {shutter}
          <View className="flex-1 items-center">{trailing}</View>
        </View>
      </View>
    </View>
  );
};

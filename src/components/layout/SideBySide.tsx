import { Children, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Equal columns, which stack on a small phone or under large text. */
export const SideBySide = ({ children }: PropsWithChildren) => {
  const basis = useWindowDimensions().fontScale > 1.15 ? 'basis-[14rem]' : 'basis-[9.5rem]';
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2.5">
      {Children.map(
        children,
        child => !!child && <View className={`min-w-0 shrink grow ${basis}`}>{child}</View>
      )}
    </View>
  );
};

import { Pressable, View, type PressableProps, type ViewProps } from 'react-native';
import { blockSecondTap } from './DoubleTapShield';

const PADDINGS = { none: '', sm: 'p-2.5', md: 'p-4' };

export interface CardProps extends ViewProps, Pick<PressableProps, 'onPress' | 'disabled'> {
  padding?: keyof typeof PADDINGS;
  /** A lime outline: the next step, or the item that is open. */
  highlighted?: boolean;
}

export const Card = ({
  padding = 'md',
  highlighted = false,
  onPress,
  disabled,
  className = '',
  children,
  ...props
}: CardProps) => {
  const box = `rounded-xl border border-line bg-card ${PADDINGS[padding]} ${className}`;
  const content = (
    <>
      {children}
      {highlighted && (
        <View className="pointer-events-none absolute -inset-px rounded-xl border-2 border-accent" />
      )}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={event => {
        blockSecondTap();
        onPress(event);
      }}
      disabled={disabled}
      className={`active:opacity-70 ${box}`}
      {...props}>
      {content}
    </Pressable>
  ) : (
    <View className={box} {...props}>
      {content}
    </View>
  );
};

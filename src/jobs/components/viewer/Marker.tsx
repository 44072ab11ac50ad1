import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Text, usePalette } from '@/components';
import { MARKER_PATH, MARKER_SIZE, markerAt } from '../../helpers/marker.helper';
import type { Spot } from '../../helpers/pin.helper';
import { shownBox } from '../../helpers/zoom.helper';
import type { PinDrag } from './usePhotoGestures';
import type { Lens } from './useZoom';

/** A pin's number keeps its size, since the disc around it does. */
const PinNumber = ({ text }: { text: string }) => (
  <Text
    variant="title"
    tone="white"
    allowFontScaling={false}
    style={{ fontSize: text.length > 2 ? 11 : 15, lineHeight: 20 }}>
    {text}
  </Text>
);

/** A pin's number in a list or a title. */
export const PinBadge = ({ number }: { number: number }) => (
  <View className="h-7.5 w-7.5 items-center justify-center rounded-full bg-pin">
    <PinNumber text={String(number)} />
  </View>
);

interface Props extends Pick<Lens, 'stage' | 'zoom'>, Spot, Omit<ViewProps, 'style'> {
  spots: SharedValue<Record<string, Spot>>;
  pressedPinId: SharedValue<string | null>;
  drag: SharedValue<PinDrag | null>;
  pinId: string;
  text: string;
}

/** A pin on the photo: the same size at any zoom, with its tip on the spot. */
export const Marker = ({
  stage,
  zoom,
  spots,
  pressedPinId,
  drag,
  pinId,
  text,
  x,
  y,
  ...props
}: Props) => {
  const { pin, white } = usePalette();
  const head = useDerivedValue(() => {
    const activeDrag = drag.get();
    const spot = activeDrag?.pinId === pinId ? activeDrag.spot : spots.get()[pinId];
    return markerAt(stage.frame, shownBox(stage, zoom.get()), spot ?? { x, y });
  });
  const placed = useAnimatedStyle(() => {
    const at = head.get() ?? { x: -MARKER_SIZE, y: -MARKER_SIZE };
    return {
      opacity: pressedPinId.get() === pinId ? 0.7 : 1,
      transform: [{ translateX: at.x - MARKER_SIZE / 2 }, { translateY: at.y - MARKER_SIZE / 2 }],
    };
  });
  const turned = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(head.get()?.turn ?? 0).toFixed(3)}rad` }],
  }));

  return (
    <Animated.View {...props} style={[styles.marker, placed]}>
      <Animated.View style={[StyleSheet.absoluteFill, turned]}>
        <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
          <Path d={MARKER_PATH} fill={pin} stroke={white} strokeWidth={2} strokeLinejoin="round" />
        </Svg>
      </Animated.View>
      <PinNumber text={text} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

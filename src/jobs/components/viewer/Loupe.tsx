import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fittedBox, pointOf, shownBox } from '../../helpers/zoom.helper';
import { FullDetail, Picture } from './Picture';
import { Ring } from './SpotCrop';
import type { PinDrag } from './usePhotoGestures';
import type { Lens } from './useZoom';

const SIZE = 104;
const MARGIN = 8;
const LEAST_SCALE = 2;

interface Props extends Pick<Lens, 'stage' | 'zoom'> {
  uri: string;
  drag: SharedValue<PinDrag | null>;
  isZoomed: boolean;
}

/** The finger that drags a pin hides its tip, so the far corner shows what the tip is on. */
export const Loupe = ({ uri, stage, zoom, drag, isZoomed }: Props) => {
  const fitted = fittedBox(stage);
  const [shown, setShown] = useState(false);
  useAnimatedReaction(
    () => drag.get() !== null,
    (now, before) => {
      if (now !== before) scheduleOnRN(setShown, now);
    }
  );

  const spot = useDerivedValue(() => drag.get()?.spot ?? { x: 0, y: 0 });
  const placed = useAnimatedStyle(() => {
    const isLeft = pointOf(shownBox(stage, zoom.get()), spot.get()).x < stage.frame.width / 2;
    return {
      opacity: drag.get() ? 1 : 0,
      transform: [{ translateX: isLeft ? stage.frame.width - SIZE - MARGIN : MARGIN }],
    };
  });
  const magnified = useAnimatedStyle(() => {
    const scale = Math.max(LEAST_SCALE, zoom.get().scale);
    return {
      transform: [
        { translateX: (SIZE - fitted.width) / 2 + (0.5 - spot.get().x) * fitted.width * scale },
        { translateY: (SIZE - fitted.height) / 2 + (0.5 - spot.get().y) * fitted.height * scale },
        { scale },
      ],
    };
  });

  return (
    shown && (
      <Animated.View aria-hidden style={[styles.loupe, placed]}>
        <View className="flex-1 overflow-hidden rounded-full bg-band">
          <Animated.View style={[{ width: fitted.width, height: fitted.height }, magnified]}>
            <Picture uri={uri} size={fitted} />
            {isZoomed && <FullDetail uri={uri} size={fitted} original={stage.picture} />}
          </Animated.View>
          <Ring x={SIZE / 2} y={SIZE / 2} />
          <View className="absolute inset-0 rounded-full border-2 border-white" />
        </View>
      </Animated.View>
    )
  );
};

const styles = StyleSheet.create({
  loupe: { position: 'absolute', left: 0, top: MARGIN, width: SIZE, height: SIZE },
});

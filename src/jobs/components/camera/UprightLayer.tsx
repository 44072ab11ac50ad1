import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '@/interfaces';

/** The viewfinder's size, and the clockwise rotation in degrees that makes an overlay upright. */
export type Frame = Size & { turn: number };

/** Text over the viewfinder scales less than other text, because it covers the subject. */
export const OVERLAY_MAX_FONT_SCALE = 1.25;

/**
 * Covers the viewfinder and rotates with the device. A phone's interface is locked to portrait, so
 * without this rotation text and arrows would point sideways in a landscape shot.
 */
export const UprightLayer = ({ frame, children }: PropsWithChildren<{ frame: Frame }>) => {
  const isSideways = frame.turn % 180 !== 0;
  const width = isSideways ? frame.height : frame.width;
  const height = isSideways ? frame.width : frame.height;
  const geometry = {
    width,
    height,
    left: (frame.width - width) / 2,
    top: (frame.height - height) / 2,
    transform: [{ rotate: `${frame.turn}deg` }],
  };
  return <View style={[styles.layer, geometry]}>{children}</View>;
};

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'box-none' } });

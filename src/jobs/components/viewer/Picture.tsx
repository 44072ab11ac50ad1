import { Image, PixelRatio, StyleSheet } from 'react-native';
import type { Size } from '@/interfaces';

/** Android refuses to draw a bitmap of more than 100 MB. */
const MOST_PIXELS = 24e6;

interface Props {
  uri: string;
  /** The size that it is laid out at, which has the upright picture's shape. */
  size: Size;
}

/**
 * A phone decodes a local file at the size of its view, turned as its EXIF says. iOS does so only
 * once, so a new size takes a new view.
 */
export const Picture = ({ uri, size, onError }: Props & { onError?: () => void }) => (
  <Image
    key={Math.round(size.width)}
    aria-hidden
    source={{ uri }}
    resizeMode="stretch"
    fadeDuration={0}
    onError={onError}
    style={{ width: size.width, height: size.height }}
  />
);

/**
 * The original's every pixel, to lie over a Picture that is zoomed. For iOS it is laid out at full
 * size and scaled down to fit; Android is told not to resize. Mount one at a time: 12 MP is 48 MB.
 */
export const FullDetail = ({ uri, size, original }: Props & { original: Size }) => {
  const share = Math.min(1, Math.sqrt(MOST_PIXELS / (original.width * original.height)));
  const width = (original.width * share) / PixelRatio.get();
  const height = (original.height * share) / PixelRatio.get();
  return (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode="stretch"
      resizeMethod={share === 1 ? 'none' : 'resize'}
      fadeDuration={0}
      style={[styles.over, { width, height, transform: [{ scale: size.width / width }] }]}
    />
  );
};

const styles = StyleSheet.create({
  over: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});

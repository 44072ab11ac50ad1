import { Image, PixelRatio, StyleSheet } from 'react-native';
import type { Size } from '@/interfaces';
import { getDetailSize } from '../../helpers/zoom.helper';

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
 * A full-resolution overlay for a zoomed Picture. Mount it only while zoomed: 12 MP is 48 MB.
 *
 * iOS decodes at the layout size, so the view is laid out at full size and scaled down. Android
 * (Fresco) caps a resized decode at 2048 px, so resizing is off unless the bitmap is too large to draw.
 */
export const FullDetail = ({ uri, size, original }: Props & { original: Size }) => {
  const detailSize = getDetailSize(original);
  const width = detailSize.width / PixelRatio.get();
  const height = detailSize.height / PixelRatio.get();
  return (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode="stretch"
      resizeMethod={detailSize.width < original.width ? 'resize' : 'none'}
      fadeDuration={0}
      style={[styles.over, { width, height, transform: [{ scale: size.width / width }] }]}
    />
  );
};

const styles = StyleSheet.create({
  over: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});

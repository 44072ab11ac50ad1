import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { inkBounds, inkPath, PEN_WIDTH } from '@/helpers/ink.helper';
import type { Ink } from '@/interfaces';
import { usePalette } from '../theme/Theme';

/** Strokes in the theme's text color, scaled evenly to fill the parent. */
export const InkStrokes = ({ strokes, viewBox }: Pick<Ink, 'strokes'> & { viewBox: string }) => (
  <Svg width="100%" height="100%" viewBox={viewBox}>
    <Path
      d={inkPath(strokes)}
      fill="none"
      stroke={usePalette().ink}
      strokeWidth={PEN_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

/** Finished ink, trimmed to its strokes. `className` gives it a size. */
export const InkView = ({
  ink,
  label,
  className,
}: {
  ink: Ink;
  label: string;
  className: string;
}) => {
  const { x, y, width, height } = inkBounds(ink.strokes);
  return (
    <View accessible role="img" aria-label={label} className={className}>
      <InkStrokes strokes={ink.strokes} viewBox={`${x} ${y} ${width} ${height}`} />
    </View>
  );
};

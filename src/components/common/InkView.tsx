import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { inkBounds, inkPath, PEN_WIDTH } from '@/helpers/ink.helper';
import type { Ink } from '@/interfaces';
import { usePalette } from '../theme/Theme';

/** Wider than the pen, because a preview is about half the size of its pad. */
const PREVIEW_STROKE_WIDTH = 1.4 * PEN_WIDTH;

interface InkStrokesProps extends Pick<Ink, 'strokes'> {
  viewBox: string;
  strokeWidth?: number;
}

/** Strokes in the theme's text color, scaled evenly to fill the parent. */
export const InkStrokes = ({ strokes, viewBox, strokeWidth = PEN_WIDTH }: InkStrokesProps) => (
  <Svg width="100%" height="100%" viewBox={viewBox}>
    <Path
      d={inkPath(strokes)}
      fill="none"
      stroke={usePalette().ink}
      strokeWidth={strokeWidth}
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
      <InkStrokes
        strokes={ink.strokes}
        viewBox={`${x} ${y} ${width} ${height}`}
        strokeWidth={PREVIEW_STROKE_WIDTH}
      />
    </View>
  );
};

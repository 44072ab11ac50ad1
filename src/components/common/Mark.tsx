import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../theme/Theme';

/** The app's mark, for a navy ground. */
export const Mark = ({ size = 40 }: { size?: number }) => {
  const { accent, header, white } = usePalette();
  return (
    <Svg aria-hidden width={size * 0.75} height={size} viewBox="21 12 54 72">
      <Path d="M48 84C38 72 22 57 22 39a26 26 0 0 1 52 0c0 18-16 33-26 45z" fill={accent} />
      <Path
        d="M48 22 32 36v17h32V36z"
        fill={header}
        stroke={header}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d="m40.5 41 5.5 5.5L56 36"
        fill="none"
        stroke={white}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
};

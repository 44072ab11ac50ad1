import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Text, usePalette, type Tone } from '@/components';
import { ELEVATIONS } from '@/constants/trade';
import type { Stop } from '@/storage';
import { firstMissingStop } from '../../../helpers/job.helper';

const SIDES = { front: 'M22 80h40', right: 'M80 62V22', back: 'M62 4H22', left: 'M4 22v40' };

/** Each state has a line of its own as well as a color. */
const LINES: Record<Stop['state'] | 'next', { tone: Tone; width: number; dashes?: string }> = {
  done: { tone: 'done', width: 8 },
  no_access: { tone: 'amber', width: 8, dashes: '14 12' },
  next: { tone: 'primary', width: 8, dashes: '0.1 13.1' },
  missing: { tone: 'edge', width: 3 },
};

/** The house from above, which settles what "right" and "left" mean. */
export const HousePlan = ({ stops }: { stops: Stop[] }) => {
  const palette = usePalette();
  const next = firstMissingStop({ stops });
  return (
    <View
      accessible
      role="img"
      aria-label="Plan of the house. Right and left are as seen from the street."
      className="items-center">
      <Svg width={76} height={76} viewBox="0 0 84 84">
        <Rect x={18} y={18} width={48} height={48} rx={4} fill={palette.header} />
        <Path
          d="M20 20l13 22-13 22M64 20 51 42l13 22M33 42h18M20 20h44v44H20z"
          fill="none"
          stroke={palette['header-muted']}
          strokeOpacity={0.5}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        {ELEVATIONS.map(kind => {
          const state = stops.find(stop => stop.kind === kind)?.state ?? 'missing';
          const { tone, width, dashes } = LINES[kind === next?.kind ? 'next' : state];
          return (
            <Path
              key={`${kind} ${tone}`}
              d={SIDES[kind]}
              stroke={palette[tone]}
              strokeWidth={width}
              strokeDasharray={dashes}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
      <Text variant="tiny" tone="muted">
        Street
      </Text>
    </View>
  );
};

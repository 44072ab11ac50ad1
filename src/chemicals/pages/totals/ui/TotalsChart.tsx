import { useState } from 'react';
import { View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Path, Text as SvgText } from 'react-native-svg';
import { Text, usePalette } from '@/components';
import { useSettings } from '@/profile/ui';
import { formatVolume } from '../../../helpers/measures.helper';
import type { ProductTotal } from '../../../helpers/totals.helper';

const HEIGHT = 204;
const WIDEST_BAR = 64;
const MIN_COLUMN_COUNT = 3;
/** Room above the tallest bar for its figure. */
const HEADROOM = 1.08;
/** What the chart keeps around its plot even with its own labels off. */
const MARGINS = { paddingLeft: 10, paddingRight: 14, marginTop: -34 };

type Column = { name: string; liters: number; isRest?: boolean };

/** The largest products that fit, then the rest as one column. The list below names them all. */
const columnsOf = (totals: ProductTotal[], room: number): Column[] => {
  const columns = totals.map(total => ({ name: total.product, liters: total.volumeL }));
  if (columns.length <= room) return columns;
  const rest = columns.splice(room - 1);
  const liters = rest.reduce((sum, column) => sum + column.liters, 0);
  return [...columns, { name: `${rest.length} others`, liters, isRest: true }];
};

const Bar = ({ bar }: BarChartRenderBarProps<Column>) => {
  const palette = usePalette();
  const { volumeUnit } = useSettings();
  const middle = bar.x + bar.width / 2;
  const half = Math.min(bar.width, WIDEST_BAR) / 2;
  const top = Math.min(bar.y, bar.baselineY - 2);
  const round = Math.min(6, bar.baselineY - top);
  const rise = `M${middle - half} ${bar.baselineY}V${top + round}q0 ${-round} ${round} ${-round}`;
  const fall = `H${middle + half - round}q${round} 0 ${round} ${round}V${bar.baselineY}z`;
  return (
    <G>
      <Path d={rise + fall} fill={bar.raw?.isRest ? palette.edge : palette.accent} />
      <SvgText
        x={middle}
        y={top - 7}
        textAnchor="middle"
        fontFamily="Inter-SemiBold"
        fontSize={15}
        fill={palette.ink}>
        {formatVolume(bar.value, volumeUnit)}
      </SvgText>
    </G>
  );
};

/** The names under the bars are the app's own text, because the chart's cannot wrap. */
export const TotalsChart = ({ totals }: { totals: ProductTotal[] }) => {
  const { card } = usePalette();
  const { volumeUnit } = useSettings();
  const [width, setWidth] = useState(0);
  const [columnWidth, setColumnWidth] = useState(0);
  const plotWidth = width - MARGINS.paddingLeft - MARGINS.paddingRight;
  const columns = columnsOf(
    totals,
    Math.max(MIN_COLUMN_COUNT, Math.floor(plotWidth / (columnWidth || 1)))
  );
  // Columns narrower than `columnWidth` scale their labels down instead of breaking a word.
  const labelRowWidth = Math.max(plotWidth, columns.length * columnWidth);
  const labelRowStyle = {
    width: labelRowWidth,
    transformOrigin: 'left top',
    transform: [{ scale: plotWidth / labelRowWidth }],
  };
  const spoken = columns.map(({ name, liters }) => `${name} ${formatVolume(liters, volumeUnit)}`);

  return (
    <View
      style={{ minHeight: HEIGHT }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {/* A column is as wide as the trade's longest word at the user's text size. */}
      <Text
        aria-hidden
        variant="caption"
        className="absolute px-1 opacity-0"
        onLayout={event => setColumnWidth(event.nativeEvent.layout.width)}>
        percarbonate
      </Text>
      {width > 0 && columnWidth > 0 && (
        <>
          <BarChart
            data={columns}
            xKey="name"
            yKey="liters"
            width={width}
            height={HEIGHT}
            yDomain={[0, Math.max(...columns.map(column => column.liters)) * HEADROOM]}
            theme={{ background: card, plotBackground: card }}
            showHorizontalGridLines={false}
            showXAxisLabels={false}
            showYAxisLabels={false}
            formatYLabel={() => ''}
            renderBar={props => <Bar {...props} />}
            accessibilityLabel={`Mix applied: ${spoken.join(', ')}`}
          />
          <View aria-hidden style={MARGINS}>
            <View className="flex-row border-t border-line pt-1.5" style={labelRowStyle}>
              {columns.map(({ name }) => (
                <Text
                  key={name}
                  variant="caption"
                  tone="muted"
                  numberOfLines={3}
                  className="flex-1 px-0.5 text-center">
                  {name}
                </Text>
              ))}
            </View>
          </View>
        </>
      )}
    </View>
  );
};

import { useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import Svg, { Line } from 'react-native-svg';
import { Text } from './Text';
import { useAppTheme } from '../context/AppThemeContext';
import { fonts } from '../theme/tokens';
import { formatDayMonth } from '../utils/dates';

export const DASH_PATTERN = [5, 4];
const CHART_HEIGHT = 200;

/** A full-width `LineChart` whose rows have a `date` of type Date. `onSelect` gets the tapped row. */
export function TimeChart({ onSelect, ...chartProps }) {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const theme = {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.border,
    axis: colors.border,
    text: colors.text,
    mutedText: colors.muted,
    typography: { fontFamily: fonts.regular, axisLabelSize: 12 },
  };

  return (
    <View
      style={{ height: CHART_HEIGHT }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <LineChart
          xKey="date"
          width={width}
          height={CHART_HEIGHT}
          theme={theme}
          curve="linear"
          legend={false}
          tooltip={false}
          crosshair
          showHorizontalGridLines
          labelStrategy="skip"
          labelMinGap={28}
          formatXLabel={date => formatDayMonth(date)}
          interaction={{
            mode: 'tap',
            onSelect: event => onSelect(chartProps.data[event.index]),
          }}
          {...chartProps}
        />
      )}
    </View>
  );
}

/** Each item is `{ label, color, shape }`, where `shape` is `line`, `dashed`, `dot` or `band`. */
export function ChartLegend({ items }) {
  const { tw } = useAppTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-x-4 gap-y-1`}>
      {items.map(({ label, color, shape }) => (
        <View key={label} style={tw`max-w-full flex-row items-center gap-1.5`}>
          <LegendSwatch color={color} shape={shape} />
          <Text
            variant="small"
            weight="regular"
            color="muted"
            style={tw`shrink`}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

function LegendSwatch({ color, shape }) {
  const { tw } = useAppTheme();
  if (shape === 'dot' || shape === 'band') {
    const classes =
      shape === 'dot' ? 'h-2.5 w-2.5 rounded-full' : 'h-3 w-3 rounded-sm';
    return <View style={[tw`${classes}`, { backgroundColor: color }]} />;
  }
  return (
    <Svg aria-hidden width={14} height={2}>
      <Line
        x1={0}
        x2={14}
        y1={1}
        y2={1}
        stroke={color}
        strokeWidth={2}
        strokeDasharray={shape === 'dashed' ? DASH_PATTERN : undefined}
      />
    </Svg>
  );
}

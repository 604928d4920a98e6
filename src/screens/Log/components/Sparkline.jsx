import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { useAppTheme } from '../../../context/AppThemeContext';

const HEIGHT = 76;
const PADDING = 6;
const LINE_HEIGHT = 50;
// A floor on the value range, so that a 0.1 kg change does not fill the chart.
const MIN_VALUE_RANGE = 1;

function computeCoordinates(series, width) {
  const values = series.map(point => point.value);
  const maxValue = Math.max(...values);
  const valueRange = Math.max(maxValue - Math.min(...values), MIN_VALUE_RANGE);
  const startTime = series[0].time;
  const timeRange = series.at(-1).time - startTime;
  return series.map(({ time, value }) => [
    PADDING + ((time - startTime) / timeRange) * (width - 2 * PADDING),
    PADDING + ((maxValue - value) / valueRange) * LINE_HEIGHT,
  ]);
}

/** An axis-free line on a true time scale. `series` is `{ time, value }`, oldest first, with two distinct times. */
export function Sparkline({ series, label }) {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const coordinates = computeCoordinates(series, width);
  const [lastX, lastY] = coordinates.at(-1);
  const line = coordinates.join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: HEIGHT }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Polygon
            points={`${line} ${lastX},${HEIGHT} ${PADDING},${HEIGHT}`}
            fill={colors.primary}
            fillOpacity={0.12}
          />
          <Polyline
            points={line}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Circle cx={lastX} cy={lastY} r={5} fill={colors.primary} />
        </Svg>
      )}
    </View>
  );
}

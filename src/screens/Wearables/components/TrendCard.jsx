import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, G, Line } from 'react-native-svg';
import {
  Card,
  ChartLegend,
  DASH_PATTERN,
  Text,
  TimeChart,
} from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatDayMonth, formatRelativeDay } from '../../../utils/dates';
import { buildChartData } from '../chartData';
import {
  formatAxisValue,
  formatCompactValue,
  formatProviders,
  METRICS,
} from '../metrics';
import { ValueTable } from './ValueTable';

const DRAW_LINE_TOP = 12;

/** The daily chart. `range` has the API's `startDate`, `endDate` and `drawDates`. */
export function TrendCard({ trend, range, dayCount }) {
  const { t } = useTranslation('wearables');
  const { tw, colors } = useAppTheme();
  const { metric, points, average } = trend;
  const [selectedPoint, setSelectedPoint] = useState(null);
  const shownPoint = selectedPoint ?? points[points.length - 1];
  const { rows, domain } = buildChartData(trend, range);

  const legendItems = [
    { label: t('trend.legendAverage'), color: colors.outline, shape: 'dashed' },
  ];
  if (range.drawDates.length > 0) {
    const dates = range.drawDates.map(date => formatDayMonth(date)).join(', ');
    legendItems.push({
      label: t('trend.legendDraw', { dates }),
      color: colors.highlight,
      shape: 'dot',
    });
  }

  function renderDot({ seriesKey, dataIndex, x, y }) {
    if (seriesKey === 'value') {
      return (
        <Circle
          key={`value-${dataIndex}`}
          cx={x}
          cy={y}
          r={dayCount > 30 ? 1.5 : 2.5}
          fill={colors.primary}
        />
      );
    }
    return (
      <G key={`draw-${dataIndex}`}>
        <Line
          x1={x}
          x2={x}
          y1={DRAW_LINE_TOP}
          y2={y}
          stroke={colors.highlight}
          strokeWidth={1.5}
        />
        <Circle
          cx={x}
          cy={y}
          r={5}
          fill={colors.highlight}
          stroke={colors.card}
          strokeWidth={2}
        />
      </G>
    );
  }

  return (
    <Card style={tw`gap-2 pb-1`}>
      <View
        aria-live="polite"
        style={tw`flex-row flex-wrap items-baseline justify-between gap-x-3`}
      >
        <Text variant="heading">
          {formatCompactValue(metric, shownPoint.value)}
        </Text>
        <Text variant="caption" color="muted">
          {t('trend.selectedDay', {
            day: formatRelativeDay(shownPoint.date),
            provider: formatProviders([shownPoint.source]),
          })}
        </Text>
      </View>
      <TimeChart
        data={rows}
        series={[
          { yKey: 'value', color: colors.primary, strokeWidth: 2 },
          { yKey: 'draw', color: colors.highlight, strokeOpacity: 0 },
        ]}
        yAxisLabelWidth={26}
        yDomain={domain}
        renderDot={renderDot}
        referenceLines={[
          {
            y: average / METRICS[metric].axisDivisor,
            color: colors.outline,
            strokeDasharray: DASH_PATTERN,
          },
        ]}
        formatYLabel={value => formatAxisValue(metric, value)}
        accessibilityLabel={t('trend.chartLabel', {
          metric: t(`metrics.${metric}`),
          count: dayCount,
        })}
        onSelect={row => row.point && setSelectedPoint(row.point)}
      />
      <ChartLegend items={legendItems} />
      <ValueTable
        rows={[...points].reverse().map(point => ({
          label: formatDayMonth(point.date),
          detail: range.drawDates.includes(point.date)
            ? t('trend.drawDay')
            : formatProviders([point.source]),
          value: formatCompactValue(metric, point.value),
        }))}
      />
    </Card>
  );
}

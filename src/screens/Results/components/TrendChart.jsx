import { differenceInMonths } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { Circle } from 'react-native-svg';
import { DASH_PATTERN, TimeChart } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import {
  formatDayMonth,
  formatMonthYear,
  parseDate,
} from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { isOutOfRange } from '../resultText';
import { getLabBand, getTrendDomain } from '../trendLayout';

const MONTHS_FOR_YEAR_LABELS = 4;

function TrendDot({ x, y, result, isSelected }) {
  const { colors } = useAppTheme();
  const flagColor = result.isCritical ? colors.danger : colors.highlight;
  const color = isOutOfRange(result) ? flagColor : colors.primary;
  const isFilled = isSelected || isOutOfRange(result);
  const restingRadius = isOutOfRange(result) ? 6 : 4;
  return (
    <Circle
      testID="trend-dot"
      cx={x}
      cy={y}
      r={isSelected ? 7 : restingRadius}
      fill={isFilled ? color : colors.card}
      stroke={isFilled ? colors.card : color}
      strokeWidth={2}
    />
  );
}

/** `results` are plottable and oldest first. The band is the range of the last one. */
export function TrendChart({ history, results, selectedResult, onSelect }) {
  const { t } = useTranslation('results');
  const { colors } = useAppTheme();
  const { name, personalRange } = history;
  // The chart spaces strings evenly, and only Date values by time.
  const data = results.map(result => ({
    date: parseDate(result.collectedOn),
    value: result.value,
    result,
  }));
  const latest = results.at(-1);
  const domain = getTrendDomain(
    results.map(result => result.value),
    personalRange,
    latest,
  );
  const labBand = getLabBand(domain, latest);
  const monthCount = differenceInMonths(data.at(-1).date, data[0].date);
  const formatTick =
    monthCount < MONTHS_FOR_YEAR_LABELS ? formatDayMonth : formatMonthYear;

  return (
    <TimeChart
      accessibilityLabel={t('trend.chartLabel', { name, count: data.length })}
      data={data}
      series={[{ yKey: 'value', color: colors.primary, strokeWidth: 2.5 }]}
      yDomain={domain}
      crosshair={false}
      activeDot={false}
      showHorizontalGridLines={false}
      labelMinGap={12}
      formatXLabel={date => formatTick(date)}
      formatYLabel={value => formatNumber(value)}
      referenceBands={
        labBand
          ? [{ ...labBand, color: colors.rangeInside, opacity: 0.18 }]
          : []
      }
      referenceLines={(personalRange
        ? [...new Set([personalRange.low, personalRange.high])]
        : []
      ).map(y => ({
        y,
        color: colors.clinician,
        opacity: 1,
        strokeWidth: 1.5,
        strokeDasharray: DASH_PATTERN,
      }))}
      renderDot={({ x, y, dataIndex }) => (
        <TrendDot
          x={x}
          y={y}
          result={results[dataIndex]}
          isSelected={results[dataIndex] === selectedResult}
        />
      )}
      onSelect={row => onSelect(row.result)}
    />
  );
}

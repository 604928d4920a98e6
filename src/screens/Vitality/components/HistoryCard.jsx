import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  ChartLegend,
  DASH_PATTERN,
  Text,
  TimeChart,
} from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatShortDate, parseDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { computeDomain } from '../../Wearables/chartData';
import { ValueTable } from '../../Wearables/components/ValueTable';

const AXIS_STEP_YEARS = 2;

export function HistoryCard({ history }) {
  const { t } = useTranslation('vitality');
  const { tw, colors } = useAppTheme();
  const [selectedRow, setSelectedRow] = useState(null);
  const rows = history.map(point => ({
    ...point,
    date: parseDate(point.date),
  }));
  const hasChart = rows.length > 1;

  return (
    <Card style={tw.style('gap-2', hasChart && 'pb-1')}>
      <View
        style={tw`flex-row flex-wrap items-baseline justify-between gap-x-3`}
      >
        <Text role="heading" variant="heading">
          {t('history.title')}
        </Text>
        {selectedRow && (
          <Text aria-live="polite" variant="caption" color="muted">
            {t('history.selected', {
              vitalityAge: formatNumber(selectedRow.vitalityAge, 1),
              date: formatShortDate(selectedRow.date),
            })}
          </Text>
        )}
      </View>
      {hasChart ? (
        <>
          <TimeChart
            data={rows}
            series={[
              {
                yKey: 'vitalityAge',
                color: colors.primary,
                strokeWidth: 2.5,
                dot: { radius: 2 },
              },
              {
                yKey: 'chronologicalAge',
                color: colors.outline,
                strokeWidth: 1.5,
                strokeDasharray: DASH_PATTERN,
                dot: false,
              },
            ]}
            yAxisLabelWidth={26}
            yDomain={computeDomain(
              rows.flatMap(row => [row.vitalityAge, row.chronologicalAge]),
              AXIS_STEP_YEARS,
            )}
            formatYLabel={value => formatNumber(value)}
            accessibilityLabel={t('history.chartLabel')}
            onSelect={setSelectedRow}
          />
          <ChartLegend
            items={[
              { label: t('title'), color: colors.primary, shape: 'line' },
              { label: t('yourAge'), color: colors.outline, shape: 'dashed' },
            ]}
          />
          <ValueTable
            rows={[...rows].reverse().map(row => ({
              label: formatShortDate(row.date),
              value: formatNumber(row.vitalityAge, 1),
            }))}
          />
        </>
      ) : (
        <Text color="muted">{t('history.empty')}</Text>
      )}
    </Card>
  );
}

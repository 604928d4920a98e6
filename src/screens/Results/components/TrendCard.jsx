import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, Text } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';
import { formatShortDate } from '../../../utils/dates';
import { ChartLegend } from '../../Wearables/components/TimeChart';
import {
  formatMeasurement,
  formatReferenceRange,
  isLargeChange,
  joinDetails,
  listOriginLabels,
} from '../resultText';
import { listPlottableResults } from '../trendLayout';
import { ResultBadge } from './ResultBadge';
import { TrendChart } from './TrendChart';

function HistoryRow({ result, style }) {
  const { tw } = useTheme();
  const details = joinDetails(
    formatShortDate(result.collectedOn),
    formatReferenceRange(result),
    ...listOriginLabels(result),
  );
  return (
    <View accessible style={[tw`flex-row items-center gap-3 py-2`, style]}>
      <View style={tw`flex-1`}>
        <Text variant="label">{formatMeasurement(result)}</Text>
        <Text variant="caption" color="muted">
          {details}
        </Text>
      </View>
      <ResultBadge result={result} />
    </View>
  );
}

function RangeLegend({ referenceResult, personalRange }) {
  const { t } = useTranslation('results');
  const { colors } = useTheme();
  const referenceRange =
    referenceResult && formatReferenceRange(referenceResult);
  const items = [
    referenceRange && {
      label: referenceRange,
      color: colors.rangeInside,
      shape: 'band',
    },
    personalRange && {
      label: t('trend.personalRange', { range: personalRange.rangeText }),
      color: colors.clinician,
      shape: 'dashed',
    },
  ];
  return (
    <>
      <ChartLegend items={items.filter(Boolean)} />
      <Text variant="small" weight="regular" color="muted">
        {personalRange
          ? t('trend.personalRangeNote', { count: personalRange.basedOnCount })
          : t('trend.personalRangePending')}
      </Text>
    </>
  );
}

export function TrendCard({ history, initialResultId }) {
  const { t } = useTranslation('results');
  const { tw } = useTheme();
  const latest = history.results.at(-1);
  const [selectedId, setSelectedId] = useState(
    initialResultId === latest.id ? null : initialResultId,
  );
  const [prefersTable, setPrefersTable] = useState(false);
  const plottable = listPlottableResults(history.results);
  const selectedResult = plottable.find(result => result.id === selectedId);
  const showsTable = prefersTable || plottable.length === 0;
  const significance = latest.change?.significance;

  return (
    <Card style={tw`gap-2 pb-1`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
        <Text role="heading" variant="heading">
          {t('trend.title')}
        </Text>
        {significance && (
          <Badge
            tone={isLargeChange(latest.change) ? 'clinician' : 'neutral'}
            label={t(`change.${significance}`)}
          />
        )}
      </View>
      {showsTable ? (
        <View>
          {[...history.results].reverse().map(result => (
            <HistoryRow
              key={result.id}
              result={result}
              style={tw`border-b border-border`}
            />
          ))}
        </View>
      ) : (
        <TrendChart
          history={history}
          results={plottable}
          selectedResult={selectedResult}
          onSelect={result => setSelectedId(result.id)}
        />
      )}
      {!showsTable && selectedResult && (
        <HistoryRow
          result={selectedResult}
          style={tw`rounded-xl border border-border px-3`}
        />
      )}
      <RangeLegend
        referenceResult={plottable.at(-1)}
        personalRange={history.personalRange}
      />
      {plottable.length > 0 ? (
        <Button
          variant="link"
          size="small"
          label={t(showsTable ? 'trend.showChart' : 'trend.showTable')}
          onPress={() => setPrefersTable(!prefersTable)}
          style={tw`-mx-1 -mt-2 self-start`}
        />
      ) : (
        <View style={tw`h-1`} />
      )}
    </Card>
  );
}

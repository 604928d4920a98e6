import ChartLine from 'lucide-react-native/icons/chart-line';
import Table2 from 'lucide-react-native/icons/table-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Card,
  ChartLegend,
  IconButton,
  Text,
} from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatShortDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import {
  formatMeasurement,
  formatReferenceRange,
  isLargeChange,
  listOriginLabels,
} from '../resultText';
import { listPlottableResults } from '../trendLayout';
import { ResultBadge } from './ResultBadge';
import { TrendChart } from './TrendChart';

function HistoryRow({ result, style }) {
  const { tw } = useAppTheme();
  const details = joinDetails(
    formatShortDate(result.collectedOn),
    formatReferenceRange(result),
    ...listOriginLabels(result),
  );
  return (
    <View accessible style={[tw`py-2`, style]}>
      <View style={tw`flex-row items-center gap-3`}>
        <Text variant="label" style={tw`flex-1`}>
          {formatMeasurement(result)}
        </Text>
        <ResultBadge result={result} />
      </View>
      <Text variant="caption" color="muted">
        {details}
      </Text>
    </View>
  );
}

function ChangeBadge({ change }) {
  const { t } = useTranslation('results');
  return change?.significance ? (
    <Badge
      tone={isLargeChange(change) ? 'clinician' : 'neutral'}
      label={t(`change.${change.significance}`)}
    />
  ) : null;
}

function RangeLegend({ referenceResult, personalRange }) {
  const { t } = useTranslation('results');
  const { colors } = useAppTheme();
  const referenceRange =
    referenceResult && formatReferenceRange(referenceResult);
  const items = [
    referenceRange && {
      label: referenceRange,
      color: colors.rangeInside,
      shape: 'band',
    },
    {
      label: personalRange
        ? t('trend.personalRange', { range: personalRange.rangeText })
        : t('trend.personalRangePending'),
      color: personalRange ? colors.clinician : colors.outline,
      shape: 'dashed',
    },
  ];
  return <ChartLegend items={items.filter(Boolean)} />;
}

export function TrendCard({ history, initialResultId }) {
  const { t } = useTranslation('results');
  const { tw } = useAppTheme();
  const latest = history.results.at(-1);
  const [selectedId, setSelectedId] = useState(
    initialResultId === latest.id ? null : initialResultId,
  );
  const [prefersTable, setPrefersTable] = useState(false);
  const plottable = listPlottableResults(history.results);
  const selectedResult = plottable.find(result => result.id === selectedId);
  const showsTable = prefersTable || plottable.length === 0;

  return (
    <Card style={tw`gap-2`}>
      <View style={tw`flex-row items-center gap-1`}>
        <View
          style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-2`}
        >
          <Text role="heading" variant="heading">
            {t('trend.title')}
          </Text>
          <ChangeBadge change={latest.change} />
        </View>
        {plottable.length > 0 && (
          <IconButton
            variant="plain"
            icon={showsTable ? ChartLine : Table2}
            label={t(showsTable ? 'trend.showChart' : 'trend.showTable')}
            onPress={() => setPrefersTable(!prefersTable)}
            style={tw`-my-2.5 -mr-3`}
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
    </Card>
  );
}

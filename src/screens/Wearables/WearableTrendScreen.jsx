import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetWearableTrendsQuery } from '../../api/wearables';
import {
  Card,
  Chip,
  ChipBar,
  EmptyView,
  QueryState,
  Screen,
  Skeleton,
  Text,
} from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { TrendCard } from './components/TrendCard';
import { TrendSummary } from './components/TrendSummary';
import { METRICS } from './metrics';

const DAY_COUNTS = [30, 90];

export function WearableTrendScreen({ navigation, route }) {
  const { t } = useTranslation('wearables');
  const { tw } = useAppTheme();
  const { metric } = route.params;
  const [dayCount, setDayCount] = useState(DAY_COUNTS[0]);
  const query = useGetWearableTrendsQuery(dayCount);
  const findTrend = trends =>
    trends.metrics.find(trend => trend.metric === metric);
  const metricOptions = listMetrics(query.data, metric).map(value => ({
    value,
    label: t(`draws.shortMetrics.${value}`),
  }));

  return (
    <Screen
      title={t(`metrics.${metric}`)}
      onRefresh={query.refetch}
      footer={
        <View role="radiogroup" style={tw`flex-row gap-2`}>
          {DAY_COUNTS.map(count => (
            <Chip
              key={count}
              label={t('trend.days', { count })}
              isSelected={count === dayCount}
              onPress={() => setDayCount(count)}
              style={tw`flex-1`}
            />
          ))}
        </View>
      }
    >
      <ChipBar
        options={metricOptions}
        value={metric}
        onChange={value => navigation.setParams({ metric: value })}
      />
      <QueryState
        query={query}
        skeleton={
          <>
            <Skeleton height={140} radius={20} />
            <Skeleton height={320} radius={16} />
          </>
        }
        isEmpty={trends => findTrend(trends).points.length === 0}
        empty={
          <EmptyView
            icon={METRICS[metric].icon}
            title={t('trend.emptyTitle', { count: dayCount })}
            message={t('trend.emptyMessage')}
            action={{
              label: t('trend.emptyAction'),
              onPress: () =>
                navigation.navigate('Connections', undefined, { pop: true }),
            }}
          />
        }
      >
        {trends => (
          <>
            <TrendSummary trend={findTrend(trends)} dayCount={dayCount} />
            <TrendCard
              key={`${metric}-${dayCount}`}
              trend={findTrend(trends)}
              range={trends}
              dayCount={dayCount}
            />
            <Card style={tw`gap-2`}>
              <Text role="heading" variant="heading">
                {t('trend.aboutTitle')}
              </Text>
              <Text>{t(`trend.about.${metric}`)}</Text>
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

/** Returns the metrics that have data, and always the selected one. */
function listMetrics(trends, selectedMetric) {
  const hasData = metric =>
    trends?.metrics.some(
      trend => trend.metric === metric && trend.points.length > 0,
    );
  return Object.keys(METRICS).filter(
    metric => metric === selectedMetric || hasData(metric),
  );
}

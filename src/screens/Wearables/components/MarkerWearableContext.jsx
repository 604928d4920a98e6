import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetDrawAveragesQuery } from '../../../api/wearables';
import { Card, Divider, Notice, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useIsOnline } from '../../../store/connection';
import { formatLongDate } from '../../../utils/dates';
import { formatCompactValue, formatProviders } from '../metrics';

const MAX_DRAW_COUNT = 24;

/** Wearable averages for the 30 days before each of `drawDates`. Renders nothing without data. */
export function MarkerWearableContext({ drawDates }) {
  const { t } = useTranslation('wearables');
  const { tw } = useAppTheme();
  const isOnline = useIsOnline();
  const dates = [...new Set(drawDates)].sort().slice(-MAX_DRAW_COUNT);
  const { currentData, isError, refetch } = useGetDrawAveragesQuery(dates, {
    skip: dates.length === 0,
  });
  const draws = currentData?.items ?? [];

  if (isError && isOnline && !currentData) {
    return (
      <Notice
        message={t('draws.error')}
        action={{ label: t('actions.retry'), onPress: refetch }}
      />
    );
  }
  if (draws.length === 0) {
    return null;
  }
  const sources = draws
    .flatMap(draw => draw.averages)
    .flatMap(average => average.sources);

  return (
    <Card style={tw`gap-3`}>
      <View>
        <Text role="heading" variant="heading">
          {t('draws.title')}
        </Text>
        <Text variant="caption" color="muted">
          {t('draws.source', { providers: formatProviders(sources) })}
        </Text>
      </View>
      {draws.map(draw => (
        <DrawRow key={draw.drawDate} {...draw} />
      ))}
    </Card>
  );
}

function DrawRow({ drawDate, averages }) {
  const { t } = useTranslation('wearables');
  const { tw } = useAppTheme();

  return (
    <View style={tw`gap-2`}>
      <Divider style={tw`mb-1`} />
      <View
        style={tw`flex-row flex-wrap items-baseline justify-between gap-x-3`}
      >
        <Text variant="label">{formatLongDate(drawDate)}</Text>
        <Text variant="caption" color="muted">
          {t('draws.dayCount', {
            count: Math.max(...averages.map(average => average.dayCount)),
          })}
        </Text>
      </View>
      <View style={tw`flex-row flex-wrap justify-between gap-2`}>
        {averages.map(({ metric, value }) => (
          <View key={metric} accessible>
            <Text variant="heading">{formatCompactValue(metric, value)}</Text>
            <Text variant="small" weight="regular" color="muted">
              {t(`draws.shortMetrics.${metric}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

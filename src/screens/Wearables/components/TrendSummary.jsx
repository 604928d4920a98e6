import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroCard, IconTile, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatMetricValue, METRICS } from '../metrics';

export function TrendSummary({ trend, dayCount }) {
  const { t } = useTranslation('wearables');
  const { tw } = useAppTheme();
  const { metric, average } = trend;

  return (
    <HeroCard
      name={METRICS[metric].gradient}
      style={tw`flex-row items-start gap-3`}
    >
      <View style={tw`flex-1`}>
        <Text color="white">{t('trend.average', { count: dayCount })}</Text>
        <View style={tw`flex-row flex-wrap items-baseline gap-x-2`}>
          <Text variant="hero" color="white" maxFontSizeMultiplier={1.3}>
            {formatMetricValue(metric, average)}
          </Text>
          {metric !== 'sleep' && (
            <Text color="white">{t(`units.${metric}`)}</Text>
          )}
        </View>
        <Text variant="caption" weight="medium" color="white">
          {describeChange(trend, dayCount, t)}
        </Text>
      </View>
      <IconTile icon={METRICS[metric].icon} tone="onHero" size={44} />
    </HeroCard>
  );
}

function describeChange(
  { metric, points, average, previousAverage },
  dayCount,
  t,
) {
  if (previousAverage === null) {
    return t('trend.dayCount', { count: points.length, total: dayCount });
  }
  const change = formatMetricValue(metric, Math.abs(average - previousAverage));
  if (parseFloat(change) === 0) {
    return t('trend.steady', { count: dayCount });
  }
  return t(average > previousAverage ? 'trend.up' : 'trend.down', {
    change,
    count: dayCount,
  });
}

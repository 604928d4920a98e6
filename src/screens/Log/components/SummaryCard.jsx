import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../../api/account';
import { Badge, Card, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { fromKilograms, getWeightUnit } from '../../../utils/bodyUnits';
import { formatDuration } from '../../../utils/dates';
import { formatNumber, formatSignedNumber } from '../../../utils/numbers';
import { CATEGORIES } from '../categories';
import {
  BAR_DAY_COUNT,
  buildWeightSeries,
  computeDailyTotals,
  sumValues,
} from '../summaries';
import { DayBars } from './DayBars';
import { Sparkline } from './Sparkline';

function SummaryLayout({ value, unit, badge, children }) {
  const { tw } = useAppTheme();
  return (
    <Card style={tw`gap-3`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
        <Text variant="display">
          {value}
          <Text color="muted" style={{ letterSpacing: 0 }}>{` ${unit}`}</Text>
        </Text>
        {badge ? <Badge label={badge} /> : null}
      </View>
      {children}
    </Card>
  );
}

function WeightSummary({ points, latestEntry }) {
  const { t } = useTranslation('log');
  const { unitSystem } = useAccount();
  const unit = getWeightUnit(unitSystem);
  const { series, dayCount } = buildWeightSeries(points);
  const latestWeight = fromKilograms(latestEntry.payload.weightKg, unitSystem);
  const change =
    dayCount > 0 &&
    t('summary.weightChange', {
      amount: formatSignedNumber(
        latestWeight - fromKilograms(series[0].value, unitSystem),
        1,
      ),
      unit,
      count: dayCount,
    });

  return (
    <SummaryLayout
      value={formatNumber(latestWeight, 1)}
      unit={unit}
      badge={change}
    >
      {change && <Sparkline series={series} label={change} />}
    </SummaryLayout>
  );
}

function WeekSummary({ category, points }) {
  const { t } = useTranslation('log');
  const days = computeDailyTotals(points);
  const total = sumValues(days.map(day => day.total));
  const loggedDayCount = days.filter(day => day.total > 0).length;
  const isSleep = category === 'sleep';

  return (
    <SummaryLayout
      value={
        isSleep && total > 0
          ? formatDuration(total / loggedDayCount)
          : formatNumber(total)
      }
      unit={t(`summary.${category}`, { count: total })}
      badge={t('summary.days', {
        logged: loggedDayCount,
        total: BAR_DAY_COUNT,
      })}
    >
      <DayBars
        days={days}
        tone={CATEGORIES[category].tone}
        formatTotal={
          isSleep ? minutes => formatNumber(minutes / 60, 1) : formatNumber
        }
      />
    </SummaryLayout>
  );
}

export function SummaryCard(props) {
  return props.category === 'weight' ? (
    <WeightSummary {...props} />
  ) : (
    <WeekSummary {...props} />
  );
}

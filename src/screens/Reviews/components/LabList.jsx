import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ListCard, ListRow, Text } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { formatMonthYear, formatShortDate } from '../../../utils/dates';
import { ResultRow } from '../../Results/components/ResultRow';
import { isOutOfRange } from '../../Results/resultText';

const MIN_COLLAPSED_ROW_COUNT = 5;
const MAX_TREND_VALUE_COUNT = 5;

function LabRow({ results }) {
  const { t } = useTranslation('reviews');
  const { tw } = useAppTheme();
  const trend = results.slice(-MAX_TREND_VALUE_COUNT);
  const latestDate = formatShortDate(results.at(-1).collectedOn);
  return (
    <View>
      <ResultRow result={results.at(-1)} isPressable={false} />
      <Text variant="caption" color="muted" style={tw`-mt-1.5 pb-3`}>
        {trend.length > 1
          ? t('record.trend', {
              values: trend.map(result => result.valueText).join(' → '),
              since: formatMonthYear(trend[0].collectedOn),
              latestDate,
            })
          : latestDate}
      </Text>
    </View>
  );
}

/** `labs` has the cited and flagged markers first. The collapsed list hides no flagged one. */
export function LabList({ labs }) {
  const { t } = useTranslation('reviews');
  const [isExpanded, setIsExpanded] = useState(false);
  const shownLabs = labs.filter(
    (lab, index) =>
      isExpanded ||
      index < MIN_COLLAPSED_ROW_COUNT ||
      isOutOfRange(lab.results.at(-1)),
  );

  return (
    <>
      <ListCard>
        {labs.length === 0 && (
          <ListRow title={t('record.noLabs')} titleColor="muted" />
        )}
        {shownLabs.map(lab => (
          <LabRow key={lab.markerCode} results={lab.results} />
        ))}
      </ListCard>
      {shownLabs.length < labs.length && (
        <Button
          label={t('record.allLabs', { count: labs.length })}
          variant="secondary"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

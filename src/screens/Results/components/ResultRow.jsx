import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RangeBar, Text, Touchable } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useLayoutSize } from '../../../theme/useLayoutSize';
import { formatShortDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import {
  formatMeasurement,
  formatStatus,
  listOriginLabels,
} from '../resultText';
import { ResultBadge } from './ResultBadge';

/**
 * One `ResultItem`. A catalogue marker opens its detail screen, unless `isPressable` is false.
 * Any other analyte has no detail screen, so its range is written out.
 */
export function ResultRow({ result, showsDate = false, isPressable = true }) {
  const { t } = useTranslation('results');
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  const { isNarrow, isStacked } = useLayoutSize();
  const { id, markerCode, name, rangeText } = result;
  const opensDetail = isPressable && markerCode !== null;
  const Container = opensDetail ? Touchable : View;
  const showsRangeBar = result.flag !== null && !isNarrow;
  const details = joinDetails(
    showsDate && formatShortDate(result.collectedOn),
    !opensDetail && rangeText && t('labels.range', { range: rangeText }),
    ...listOriginLabels(result),
  );

  function openDetail() {
    navigation.navigate('BiomarkerDetail', { markerCode, resultId: id });
  }

  return (
    <Container
      accessible
      aria-label={[
        name,
        formatMeasurement(result),
        formatStatus(result),
        details,
      ]
        .filter(Boolean)
        .join(', ')}
      {...(opensDetail && { onPress: openDetail })}
      style={tw.style(
        'min-h-15 gap-2 py-3',
        isStacked ? 'items-start' : 'flex-row items-center',
      )}
    >
      <View style={!isStacked && tw`flex-1`}>
        <Text variant="label">{name}</Text>
        <Text variant="caption" color="muted">
          <Text variant="caption" weight="bold">
            {result.valueText}
          </Text>
          {result.unit ? ` ${result.unit}` : ''}
        </Text>
        {details ? (
          <Text variant="small" weight="regular" color="muted">
            {details}
          </Text>
        ) : null}
      </View>
      {showsRangeBar && (
        <RangeBar
          value={result.value}
          low={result.refLow}
          high={result.refHigh}
          style={tw`w-21`}
        />
      )}
      {formatStatus(result) && (
        <View style={!isStacked && tw`min-w-22 items-end`}>
          <ResultBadge result={result} />
        </View>
      )}
    </Container>
  );
}

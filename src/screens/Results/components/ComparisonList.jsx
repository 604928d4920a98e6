import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Equal from 'lucide-react-native/icons/equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipBar, EmptyView, Text, Touchable } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import {
  formatMeasurement,
  formatStatus,
  isLargeChange,
  isOutOfRange,
} from '../resultText';
import { SectionCardList } from './SectionCardList';

/** Whether the flag changed, or the value moved by more than normal variation. */
function isNotableChange({ earlier, later }) {
  return (
    earlier !== null &&
    later !== null &&
    (isLargeChange(later.change) ||
      (earlier.flag !== later.flag &&
        (isOutOfRange(earlier) || isOutOfRange(later))))
  );
}

function ComparedValue({ result, sharedUnit }) {
  const { t } = useTranslation('results');
  const { tw } = useAppTheme();
  if (result === null) {
    return (
      <Text
        variant="small"
        weight="regular"
        color="muted"
        style={tw`w-16 text-center`}
      >
        {t('compare.notTested')}
      </Text>
    );
  }
  const flagColor = result.isCritical ? 'danger' : 'warning';
  const color = isOutOfRange(result) ? flagColor : 'text';
  return (
    <View style={tw`min-w-16 max-w-24 items-center`}>
      <Text variant="label" color={color} style={tw`text-center`}>
        {sharedUnit === null ? formatMeasurement(result) : result.valueText}
      </Text>
      {isOutOfRange(result) && (
        <Text variant="small" color={color}>
          {formatStatus(result)}
        </Text>
      )}
    </View>
  );
}

function ComparisonRow({ earlier, later }) {
  const { t } = useTranslation('results');
  const { tw, colors } = useAppTheme();
  const navigation = useNavigation();
  const { name, markerCode, unit } = later ?? earlier;
  const sharedUnit = (earlier ?? later).unit === unit ? unit : null;
  const Container = markerCode ? Touchable : View;

  function openDetail() {
    navigation.navigate('BiomarkerDetail', { markerCode });
  }

  return (
    <Container
      accessible
      {...(markerCode && { onPress: openDetail })}
      style={tw`min-h-15 flex-row items-center gap-1 py-3`}
    >
      <View style={tw`flex-1`}>
        <Text variant="label">{name}</Text>
        {sharedUnit ? (
          <Text variant="caption" color="muted">
            {sharedUnit}
          </Text>
        ) : null}
        {isLargeChange(later?.change) && (
          <Text variant="small" color="clinician">
            {t(`change.${later.change.significance}`)}
          </Text>
        )}
      </View>
      <ComparedValue result={earlier} sharedUnit={sharedUnit} />
      <ArrowRight size={14} color={colors.muted} />
      <ComparedValue result={later} sharedUnit={sharedUnit} />
    </Container>
  );
}

function renderComparisonRows({ rows }) {
  return rows.map(row => (
    <ComparisonRow key={(row.later ?? row.earlier).id} {...row} />
  ));
}

export function ComparisonList({ sections, onRefresh }) {
  const { t } = useTranslation('results');
  const [showsAll, setShowsAll] = useState(true);
  const notableSections = sections
    .map(section => ({
      ...section,
      rows: section.rows.filter(isNotableChange),
    }))
    .filter(section => section.rows.length > 0);

  return (
    <SectionCardList
      sections={showsAll ? sections : notableSections}
      renderRows={renderComparisonRows}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <ChipBar
          value={showsAll}
          onChange={setShowsAll}
          options={[
            { value: true, label: t('filter.all') },
            { value: false, label: t('compare.changed') },
          ]}
        />
      }
      ListEmptyComponent={
        <EmptyView icon={Equal} tone="neutral" title={t('compare.noChanges')} />
      }
    />
  );
}

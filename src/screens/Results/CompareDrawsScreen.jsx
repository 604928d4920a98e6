import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPageItems } from '../../api/pagination';
import {
  useCompareDrawsQuery,
  useGetDrawsInfiniteQuery,
} from '../../api/results';
import {
  BottomSheet,
  Card,
  EmptyView,
  QueryState,
  Screen,
  SkeletonList,
  Text,
} from '../../components';
import { useAppTheme } from '../../context/AppThemeContext';
import { formatShortDate } from '../../utils/dates';
import { ComparisonList } from './components/ComparisonList';
import { DrawPicker } from './components/DrawPicker';

function DateSelector({ label, date, onPress }) {
  const { tw, colors } = useAppTheme();
  return (
    <Card
      onPress={onPress}
      style={tw`flex-1 flex-row items-center gap-1 px-3 py-2.5`}
    >
      <View style={tw`flex-1`}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="label">{formatShortDate(date)}</Text>
      </View>
      <ChevronDown size={16} color={colors.muted} />
    </Card>
  );
}

function Comparison({ drawsQuery, initialDate }) {
  const { t } = useTranslation('results');
  const { tw } = useAppTheme();
  const [latest, previous] = getPageItems(drawsQuery.currentData).map(
    draw => draw.collectedOn,
  );
  const [[first, second], setDates] = useState([
    initialDate && initialDate !== latest ? initialDate : previous,
    latest,
  ]);
  // While the picker is open: the date that it does not replace.
  const [keptDate, setKeptDate] = useState(null);
  const comparisonQuery = useCompareDrawsQuery({ first, second });

  function selectDate(date) {
    setDates([date, keptDate].sort());
    setKeptDate(null);
  }

  return (
    <>
      <View style={tw`flex-row gap-3`}>
        <DateSelector
          label={t('compare.earlier')}
          date={first}
          onPress={() => setKeptDate(second)}
        />
        <DateSelector
          label={t('compare.later')}
          date={second}
          onPress={() => setKeptDate(first)}
        />
      </View>
      <QueryState
        query={comparisonQuery}
        skeleton={<SkeletonList rowCount={6} />}
      >
        {comparison => (
          <ComparisonList
            sections={comparison.sections}
            onRefresh={comparisonQuery.refetch}
          />
        )}
      </QueryState>
      <BottomSheet
        isOpen={keptDate !== null}
        title={t('compare.choose')}
        onClose={() => setKeptDate(null)}
      >
        <DrawPicker
          drawsQuery={drawsQuery}
          excludedDate={keptDate}
          onSelect={selectDate}
        />
      </BottomSheet>
    </>
  );
}

/** Compares the latest draw with `route.params.collectedOn`, or with the draw before it. */
export function CompareDrawsScreen({ navigation, route }) {
  const { t } = useTranslation('results');
  const drawsQuery = useGetDrawsInfiniteQuery();

  return (
    <Screen title={t('compare.title')} scrolls={false}>
      <QueryState
        query={drawsQuery}
        isEmpty={draws => getPageItems(draws).length < 2}
        empty={
          <EmptyView
            icon={ArrowLeftRight}
            title={t('compare.emptyTitle')}
            message={t('compare.emptyMessage')}
            action={{
              label: t('add'),
              onPress: () => navigation.navigate('ImportResults'),
            }}
          />
        }
      >
        {() => (
          <Comparison
            drawsQuery={drawsQuery}
            initialDate={route.params?.collectedOn}
          />
        )}
      </QueryState>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyView, SectionHeader } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useDrawFilter } from '../useDrawFilter';
import { DrawFilterBar } from './DrawFilterBar';
import { DrawSummaryCard } from './DrawSummaryCard';
import { ResultRow } from './ResultRow';
import { SectionCardList } from './SectionCardList';

function renderResultRows({ results, showsDates }) {
  return results.map(result => (
    <ResultRow key={result.id} result={result} showsDate={showsDates} />
  ));
}

function NoMatches({ drawFilter: { isSearching, searchText, reset } }) {
  const { t } = useTranslation('results');
  return (
    <EmptyView
      icon={isSearching ? SearchX : CircleCheck}
      tone={isSearching ? 'neutral' : 'success'}
      title={
        isSearching
          ? t('filter.noMatch', { text: searchText.trim() })
          : t('filter.noneOutOfRange')
      }
      action={{ label: t('filter.showAll'), variant: 'tinted', onPress: reset }}
    />
  );
}

function EarlierDraws({ draws }) {
  const { t } = useTranslation('results');
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  return (
    <View style={tw`mt-2 gap-3`}>
      <SectionHeader title={t('draw.earlier')} />
      {draws.map(draw => (
        <DrawSummaryCard
          key={draw.collectedOn}
          draw={draw}
          onPress={() =>
            navigation.navigate('DrawDetail', { collectedOn: draw.collectedOn })
          }
        />
      ))}
    </View>
  );
}

/** One draw by body system, with its summary, filters and search, and then `earlierDraws`. */
export function DrawResultList({
  draw,
  notice,
  earlierDraws = [],
  onRefresh,
  onEndReached,
}) {
  const { tw } = useAppTheme();
  const drawFilter = useDrawFilter(draw);
  // The summary makes room for matches above the keyboard.
  const isSearchOpen = drawFilter.searchText !== null;

  return (
    <SectionCardList
      sections={drawFilter.sections}
      renderRows={renderResultRows}
      onRefresh={onRefresh}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <View style={tw`gap-3`}>
          {notice}
          {!isSearchOpen && <DrawSummaryCard draw={draw} />}
          <DrawFilterBar draw={draw} drawFilter={drawFilter} />
        </View>
      }
      ListEmptyComponent={<NoMatches drawFilter={drawFilter} />}
      ListFooterComponent={
        earlierDraws.length > 0 && !isSearchOpen ? (
          <EarlierDraws draws={earlierDraws} />
        ) : null
      }
    />
  );
}

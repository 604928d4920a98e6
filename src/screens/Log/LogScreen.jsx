import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getLogCategory } from '../../api/logs';
import { loadNextPage } from '../../api/pagination';
import {
  ChipBar,
  EmptyView,
  IconButton,
  QueryState,
  Screen,
  Skeleton,
  SkeletonList,
} from '../../components';
import { selectOutboxItems } from '../../store/outbox';
import { CATEGORIES } from './categories';
import { EntryList } from './components/EntryList';
import { RepeatShortcuts } from './components/RepeatShortcuts';
import { SummaryCard } from './components/SummaryCard';
import { useLogEntries } from './useLogEntries';

function CategoryBar({ value, onChange }) {
  const { t } = useTranslation('log');
  const rejectedCategories = useSelector(selectOutboxItems)
    .filter(item => item.kind === 'log' && item.error)
    .map(item => getLogCategory(item.record));
  const options = Object.keys(CATEGORIES).map(category => ({
    value: category,
    label: t(`categories.${category}.tab`),
    icon: rejectedCategories.includes(category) ? TriangleAlert : undefined,
  }));
  return <ChipBar options={options} value={value} onChange={onChange} />;
}

function CategoryLog({ category, onOpenEntry }) {
  const { t } = useTranslation('log');
  const { entries, points, listQuery, refetch } = useLogEntries(category);
  const { icon, tone, hasShortcuts } = CATEGORIES[category];
  // Unsent entries are shown even if the list has never loaded.
  const hasData = entries.length > 0 || listQuery.currentData !== undefined;
  const currentData = hasData ? entries : undefined;

  return (
    <QueryState
      query={{ ...listQuery, currentData, refetch }}
      skeleton={
        <>
          <Skeleton height={168} radius={16} />
          <SkeletonList />
        </>
      }
      isEmpty={() => entries.length === 0}
      empty={
        <EmptyView
          icon={icon}
          tone={tone}
          title={t(`categories.${category}.emptyTitle`)}
          message={t(`categories.${category}.emptyMessage`)}
          action={{
            label: t(`categories.${category}.add`),
            onPress: () => onOpenEntry(),
          }}
        />
      }
    >
      {() => (
        <EntryList
          entries={entries}
          header={
            <>
              {points && (
                <SummaryCard
                  category={category}
                  points={points}
                  latestEntry={entries[0]}
                />
              )}
              {hasShortcuts && <RepeatShortcuts entries={entries} />}
            </>
          }
          isLoadingMore={listQuery.isFetchingNextPage}
          onEndReached={() => loadNextPage(listQuery)}
          onRefresh={refetch}
          onOpenEntry={onOpenEntry}
        />
      )}
    </QueryState>
  );
}

export function LogScreen({ navigation, route }) {
  const { t } = useTranslation('log');
  const category = route.params?.category ?? 'workout';
  const openEntry = useCallback(
    entry => navigation.navigate('LogEntry', { category, entry }),
    [category, navigation],
  );

  return (
    <Screen
      title={t('title')}
      headerVariant="menu"
      headerRight={
        <IconButton
          icon={Plus}
          label={t('newEntry')}
          onPress={() => openEntry()}
        />
      }
      offlineMessage={t('offline')}
      scrolls={false}
    >
      <CategoryBar
        value={category}
        onChange={value => navigation.setParams({ category: value })}
      />
      <CategoryLog key={category} category={category} onOpenEntry={openEntry} />
    </Screen>
  );
}

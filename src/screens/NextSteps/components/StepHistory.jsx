import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useGetStepHistoryInfiniteQuery } from '../../../api/nextSteps';
import { getPageItems, loadNextPage } from '../../../api/pagination';
import { EmptyState, QueryState, useRefreshControl } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';
import { StepCard } from './StepCard';
import { StepSkeleton } from './StepSkeleton';

/** `state` is `done` or `dismissed`. */
export function StepHistory({ state, onShowOpen }) {
  const { t } = useTranslation('nextSteps');
  const { tw } = useTheme();
  const query = useGetStepHistoryInfiniteQuery(state);
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <QueryState
      query={query}
      skeleton={<StepSkeleton />}
      isEmpty={data => getPageItems(data).length === 0}
      empty={
        <EmptyState
          icon={ListChecks}
          title={t(`history.${state}.title`)}
          message={t(`history.${state}.message`)}
          action={{ label: t('history.action'), onPress: onShowOpen }}
        />
      }
    >
      {data => (
        <FlatList
          data={getPageItems(data)}
          renderItem={({ item }) => <StepCard step={item} />}
          refreshControl={refreshControl}
          onEndReached={() => loadNextPage(query)}
          contentContainerStyle={tw`gap-3 pb-8`}
        />
      )}
    </QueryState>
  );
}

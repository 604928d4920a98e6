import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { useGetStepHistoryInfiniteQuery } from '../../../api/nextSteps';
import { getPageItems, loadNextPage } from '../../../api/pagination';
import { EmptyState, QueryState, ScreenList } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';
import { StepCard } from './StepCard';
import { StepSkeleton } from './StepSkeleton';

/** `state` is `done` or `dismissed`. */
export function StepHistory({ state, onShowOpen }) {
  const { t } = useTranslation('nextSteps');
  const { tw } = useTheme();
  const query = useGetStepHistoryInfiniteQuery(state);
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
        <ScreenList
          data={getPageItems(data)}
          renderItem={({ item }) => <StepCard step={item} />}
          onRefresh={query.refetch}
          onEndReached={() => loadNextPage(query)}
          contentContainerStyle={tw`gap-3`}
        />
      )}
    </QueryState>
  );
}

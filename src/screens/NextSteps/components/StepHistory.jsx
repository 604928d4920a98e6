import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { useGetStepHistoryInfiniteQuery } from '../../../api/nextSteps';
import { EmptyView, PagedList } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { StepCard } from './StepCard';
import { StepSkeleton } from './StepSkeleton';

/** `state` is `done` or `dismissed`. */
export function StepHistory({ state, onShowOpen }) {
  const { t } = useTranslation('nextSteps');
  const { tw } = useAppTheme();
  const query = useGetStepHistoryInfiniteQuery(state);
  return (
    <PagedList
      query={query}
      skeleton={<StepSkeleton />}
      empty={
        <EmptyView
          icon={ListChecks}
          title={t(`history.${state}.title`)}
          message={t(`history.${state}.message`)}
          action={{ label: t('history.action'), onPress: onShowOpen }}
        />
      }
      renderItem={({ item }) => <StepCard step={item} />}
      contentContainerStyle={tw`gap-3`}
    />
  );
}

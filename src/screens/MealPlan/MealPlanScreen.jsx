import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import {
  useCreateMealPlanMutation,
  useGetMealPlanQuery,
} from '../../api/mealPlans';
import { QueryState, Screen, Skeleton, SkeletonList } from '../../components';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { PlanActions } from './components/PlanActions';
import { PlanIntro } from './components/PlanIntro';
import { PlanNotices } from './components/PlanNotices';
import { PlanWeek } from './components/PlanWeek';

export function MealPlanScreen() {
  const { t } = useTranslation('mealPlan');
  const { showError } = useFlashMessage();
  const { hasAccess } = useAccount().membership;
  const planQuery = useGetMealPlanQuery();
  const [requestPlan, creation] = useCreateMealPlanMutation();
  const overview = planQuery.currentData;
  const canRequestPlan =
    hasAccess && overview && overview.latestState !== 'held';

  async function createPlan() {
    const { error } = await requestPlan();
    // `PlanNotices` shows this one, with a link to the profile.
    if (error && error.code !== 'too_few_recipes') {
      showError(error);
    }
  }

  return (
    <Screen
      title={t('title')}
      onRefresh={planQuery.refetch}
      footer={
        (overview?.plan || canRequestPlan) && (
          <PlanActions
            overview={overview}
            hasAccess={hasAccess}
            isCreating={creation.isLoading}
            onCreate={createPlan}
          />
        )
      }
    >
      <QueryState
        query={planQuery}
        skeleton={
          <>
            <Skeleton height={140} radius={20} />
            <Skeleton height={56} radius={16} />
            <SkeletonList rowCount={3} />
          </>
        }
      >
        {({ plan }) => (
          <>
            <PlanNotices
              overview={overview}
              hasAccess={hasAccess}
              creation={creation}
            />
            {plan ? <PlanWeek key={plan.id} plan={plan} /> : <PlanIntro />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

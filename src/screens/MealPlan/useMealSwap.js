import { useTranslation } from 'react-i18next';
import { useSwapMealMutation } from '../../api/mealPlans';
import { useAccount } from '../../api/account';
import { useToast } from '../../context/ToastContext';
import { useIsOnline } from '../../store/connection';

export function useMealSwap({ planId, dayIndex, mealType }) {
  const { t } = useTranslation('mealPlan');
  const { showError, showToast } = useToast();
  const { membership } = useAccount();
  const isOnline = useIsOnline();
  const [requestSwap, { isLoading }] = useSwapMealMutation();

  async function swapMeal() {
    const { data, error } = await requestSwap({ planId, dayIndex, mealType });
    if (error) {
      showError(error);
    } else if (data.plan) {
      const { name } = findMeal(data.plan, dayIndex, mealType);
      showToast(t('meal.swapped', { name }));
    }
  }

  return {
    swapMeal,
    isSwapping: isLoading,
    canSwap: isOnline && membership.hasAccess,
  };
}

export function findMeal(plan, dayIndex, mealType) {
  return plan.days[dayIndex].meals.find(meal => meal.mealType === mealType);
}

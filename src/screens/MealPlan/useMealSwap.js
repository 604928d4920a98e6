import { useTranslation } from 'react-i18next';
import { useSwapMealMutation } from '../../api/mealPlans';
import { useAccount } from '../../api/account';
import { useFlashMessage } from '../../context/FlashMessageContext';
import { useIsOnline } from '../../store/connection';

export function useMealSwap({ planId, dayIndex, mealType }) {
  const { t } = useTranslation('mealPlan');
  const { showError, showMessage } = useFlashMessage();
  const { membership } = useAccount();
  const isOnline = useIsOnline();
  const [requestSwap, { isLoading }] = useSwapMealMutation();

  async function swapMeal() {
    const { data, error } = await requestSwap({ planId, dayIndex, mealType });
    if (error) {
      showError(error);
    } else if (data.plan) {
      const { name } = findMeal(data.plan, dayIndex, mealType);
      showMessage(t('meal.swapped', { name }));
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

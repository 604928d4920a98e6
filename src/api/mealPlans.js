import { baseApi } from './baseApi';
import { storeResponseAs } from './mutationHandlers';

/** Updates the cache before the response. A failed request reverts it, and its caller reports the failure. */
async function checkItemOptimistically(change, { dispatch, queryFulfilled }) {
  function setChecked(isChecked) {
    dispatch(
      baseApi.util.updateQueryData('getMealPlan', undefined, ({ plan }) => {
        if (plan?.id !== change.planId) {
          return;
        }
        const otherIds = plan.checkedIngredientIds.filter(
          id => id !== change.ingredientId,
        );
        plan.checkedIngredientIds = isChecked
          ? [...otherIds, change.ingredientId]
          : otherIds;
      }),
    );
  }

  setChecked(change.isChecked);
  await queryFulfilled.catch(() => setChecked(!change.isChecked));
}

// A refusal can mean that the cached limit, profile answers or membership are out of date.
const overviewMutationOptions = {
  onQueryStarted: storeResponseAs('getMealPlan'),
  invalidatesTags: (_overview, error) =>
    error ? ['Account', 'MealPlans'] : [],
};

const mealPlansApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['PlanOverview']} */
    getMealPlan: build.query({
      query: () => '/mealplans/current',
      providesTags: ['MealPlans'],
    }),
    /** @see {import('./schema').components['schemas']['PlanOverview']} */
    createMealPlan: build.mutation({
      query: () => ({ url: '/mealplans', method: 'POST' }),
      ...overviewMutationOptions,
    }),
    /** @see {import('./schema').components['schemas']['PlanOverview']} */
    swapMeal: build.mutation({
      query: ({ planId, ...body }) => ({
        url: `/mealplans/${planId}/swaps`,
        method: 'POST',
        body,
      }),
      ...overviewMutationOptions,
    }),
    /** @see {import('./schema').components['schemas']['ShoppingItemChange']} */
    checkShoppingItem: build.mutation({
      query: ({ planId, ingredientId, isChecked }) => ({
        url: `/mealplans/${planId}/shopping-list/${ingredientId}`,
        method: 'PUT',
        body: { isChecked },
      }),
      onQueryStarted: checkItemOptimistically,
    }),
  }),
});

export const {
  useCheckShoppingItemMutation,
  useCreateMealPlanMutation,
  useGetMealPlanQuery,
  useSwapMealMutation,
} = mealPlansApi;

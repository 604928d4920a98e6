import { baseApi } from './baseApi';
import { paginateByCursor } from './pagination';

const HISTORY_TAG = { type: 'NextSteps', id: 'history' };

/** A closed step stays in the cached list until its next refetch, so that Undo is in place. */
async function updateCachedStep(_change, { dispatch, queryFulfilled }) {
  // The caller of the mutation reports a failure.
  const { data: step } = await queryFulfilled.catch(() => ({}));
  dispatch(
    baseApi.util.updateQueryData('getNextSteps', undefined, list => {
      list.items = list.items.map(item => (item.id === step?.id ? step : item));
    }),
  );
}

const nextStepsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['NextStepList']} */
    getNextSteps: build.query({
      query: () => '/nextsteps',
      providesTags: ['NextSteps', 'Results'],
    }),
    /** @see {import('./schema').components['schemas']['StepHistoryPage']} */
    getStepHistory: build.infiniteQuery({
      ...paginateByCursor(state => ({
        url: '/nextsteps/history',
        params: { state },
      })),
      providesTags: [HISTORY_TAG],
    }),
    /** @see {import('./schema').components['schemas']['NextStepItem']} */
    setStepState: build.mutation({
      query: ({ stepId, state }) => ({
        url: `/nextsteps/${stepId}`,
        method: 'PATCH',
        body: { state },
      }),
      onQueryStarted: updateCachedStep,
      invalidatesTags: (_step, _error, { state }) =>
        state === 'released' ? ['NextSteps'] : ['Home', HISTORY_TAG],
    }),
    /** @see {import('./schema').components['schemas']['ReadSteps']} */
    markStepsRead: build.mutation({
      query: ids => ({ url: '/nextsteps/read', method: 'POST', body: { ids } }),
      invalidatesTags: ['Home'],
    }),
  }),
});

export const {
  useGetNextStepsQuery,
  useGetStepHistoryInfiniteQuery,
  useMarkStepsReadMutation,
  useSetStepStateMutation,
} = nextStepsApi;

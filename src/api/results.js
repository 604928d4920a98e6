import { baseApi } from './baseApi';
import { invalidateOnSuccess } from './mutationHandlers';
import { paginateByCursor } from './pagination';

const providesTags = ['Results'];

export const resultsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['DrawPage']} */
    getDraws: build.infiniteQuery({
      ...paginateByCursor(() => ({ url: '/results' })),
      providesTags,
    }),
    /** @see {import('./schema').components['schemas']['DrawDetail']} */
    getDraw: build.query({
      query: collectedOn => `/results/draws/${collectedOn}`,
      providesTags,
    }),
    /** @see {import('./schema').components['schemas']['DrawComparison']} */
    compareDraws: build.query({
      query: params => ({ url: '/results/comparison', params }),
      providesTags,
    }),
    /** @see {import('./schema').components['schemas']['MarkerHistory']} */
    getMarkerHistory: build.query({
      query: markerCode => `/results/markers/${encodeURIComponent(markerCode)}`,
      providesTags,
    }),
    /** @see {import('./schema').components['schemas']['MarkerHistoryList']} */
    getMarkerHistories: build.query({
      query: () => '/results/markers',
      providesTags,
    }),
    /** @see {import('./schema').components['schemas']['UrgentResults']} */
    getUrgentResults: build.query({
      query: () => '/results/urgent',
      providesTags,
    }),
    acknowledgeResult: build.mutation({
      query: resultId => ({
        url: `/results/urgent/${resultId}/acknowledge`,
        method: 'POST',
      }),
      invalidatesTags: invalidateOnSuccess(providesTags),
    }),
    /** @see {import('./schema').components['schemas']['BiomarkerList']} */
    getBiomarkers: build.query({
      query: () => '/results/biomarkers',
      providesTags: ['Biomarkers'],
    }),
  }),
});

export const {
  useAcknowledgeResultMutation,
  useCompareDrawsQuery,
  useGetBiomarkersQuery,
  useGetDrawQuery,
  useGetDrawsInfiniteQuery,
  useGetMarkerHistoriesQuery,
  useGetMarkerHistoryQuery,
  useGetUrgentResultsQuery,
} = resultsApi;

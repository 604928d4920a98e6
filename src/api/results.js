import { baseApi } from './baseApi';
import { invalidateOnSuccess } from './mutationHandlers';
import { paginateByCursor } from './pagination';

const providesTags = ['Results'];

export const resultsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getDraws: build.infiniteQuery({
      ...paginateByCursor(() => ({ url: '/results' })),
      providesTags,
    }),
    getDraw: build.query({
      query: collectedOn => `/results/draws/${collectedOn}`,
      providesTags,
    }),
    compareDraws: build.query({
      query: params => ({ url: '/results/comparison', params }),
      providesTags,
    }),
    getMarkerHistory: build.query({
      query: markerCode => `/results/markers/${encodeURIComponent(markerCode)}`,
      providesTags,
    }),
    getMarkerHistories: build.query({
      query: () => '/results/markers',
      providesTags,
    }),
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

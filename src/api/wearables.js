import { baseApi } from './baseApi';

const wearablesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getWearableLinks: build.query({
      query: () => '/wearables',
      providesTags: ['Wearables'],
    }),
    getWearableTrends: build.query({
      query: days => ({ url: '/wearables/trends', params: { days } }),
      providesTags: ['Wearables', 'Results'],
    }),
    getDrawAverages: build.query({
      query: dates => ({
        url: '/wearables/draw-averages',
        params: { dates: dates.join(',') },
      }),
      providesTags: ['Wearables'],
    }),
    startWearableAuthorization: build.mutation({
      query: body => ({
        url: '/wearables/authorizations',
        method: 'POST',
        body,
      }),
    }),
    completeWearableLink: build.mutation({
      query: ticket => ({
        url: '/wearables',
        method: 'POST',
        body: { ticket },
      }),
      invalidatesTags: ['Wearables'],
    }),
    syncWearable: build.mutation({
      query: provider => ({
        url: `/wearables/${provider}/sync`,
        method: 'POST',
      }),
      invalidatesTags: ['Wearables', 'Vitality'],
    }),
    unlinkWearable: build.mutation({
      query: provider => ({ url: `/wearables/${provider}`, method: 'DELETE' }),
      invalidatesTags: ['Wearables', 'Vitality'],
    }),
  }),
});

export const {
  useCompleteWearableLinkMutation,
  useGetDrawAveragesQuery,
  useGetWearableLinksQuery,
  useGetWearableTrendsQuery,
  useStartWearableAuthorizationMutation,
  useSyncWearableMutation,
  useUnlinkWearableMutation,
} = wearablesApi;

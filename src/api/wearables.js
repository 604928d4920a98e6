import { baseApi } from './baseApi';

const wearablesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['LinkList']} */
    getWearableLinks: build.query({
      query: () => '/wearables',
      providesTags: ['Wearables'],
    }),
    /** @see {import('./schema').components['schemas']['Trends']} */
    getWearableTrends: build.query({
      query: days => ({ url: '/wearables/trends', params: { days } }),
      providesTags: ['Wearables', 'Results'],
    }),
    /** @see {import('./schema').components['schemas']['DrawAveragesList']} */
    getDrawAverages: build.query({
      query: dates => ({
        url: '/wearables/draw-averages',
        params: { dates: dates.join(',') },
      }),
      providesTags: ['Wearables'],
    }),
    /** @see {import('./schema').components['schemas']['AuthorizationStart']} */
    startWearableAuthorization: build.mutation({
      query: body => ({
        url: '/wearables/authorizations',
        method: 'POST',
        body,
      }),
    }),
    /** @see {import('./schema').components['schemas']['LinkDetail']} */
    completeWearableLink: build.mutation({
      query: ticket => ({
        url: '/wearables',
        method: 'POST',
        body: { ticket },
      }),
      invalidatesTags: ['Wearables'],
    }),
    /** @see {import('./schema').components['schemas']['LinkDetail']} */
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

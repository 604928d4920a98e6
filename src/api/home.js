import { baseApi } from './baseApi';

export const homeApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['HomeSummary']} */
    getHome: build.query({
      query: () => '/home',
      // Home summarizes these resources, so a change to any of them refetches it.
      providesTags: [
        'Home',
        'CheckIns',
        'NextSteps',
        'Notifications',
        'Orders',
        'Results',
        'Vitality',
        'Wearables',
      ],
    }),
  }),
});

export const { useGetHomeQuery } = homeApi;

import { baseApi } from './baseApi';
import { invalidateOnSuccess, storeResponseAs } from './mutationHandlers';

export const profileApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['ProfileDetail']} */
    getProfile: build.query({
      query: () => '/profile',
      providesTags: ['Profile'],
    }),
    /** @see {import('./schema').components['schemas']['ProfileDetail']} */
    updateProfile: build.mutation({
      query: body => ({ url: '/profile', method: 'PATCH', body }),
      onQueryStarted: storeResponseAs('getProfile'),
      // The server derives ranges, units and estimates from the profile.
      invalidatesTags: invalidateOnSuccess([
        'Account',
        'Biomarkers',
        'CheckIns',
        'MealPlans',
        'NextSteps',
        'Results',
        'Vitality',
      ]),
    }),
    /** @see {import('./schema').components['schemas']['ProfileDetail']} */
    completeOnboarding: build.mutation({
      query: () => ({
        url: '/profile/onboarding/complete',
        method: 'POST',
        body: { disclaimerAccepted: true },
      }),
      onQueryStarted: storeResponseAs('getProfile'),
      invalidatesTags: invalidateOnSuccess(['Account']),
    }),
    /** @see {import('./schema').components['schemas']['FocusAreaList']} */
    getFocusAreas: build.query({
      query: () => '/profile/focus-areas',
      providesTags: ['FocusAreas'],
    }),
    /** @see {import('./schema').components['schemas']['FocusAreaList']} */
    saveFocusAreas: build.mutation({
      query: items => ({
        url: '/profile/focus-areas',
        method: 'PUT',
        body: { items },
      }),
      onQueryStarted: storeResponseAs('getFocusAreas'),
      // Depth decides which add-ons are suggested.
      invalidatesTags: invalidateOnSuccess(['Membership']),
    }),
  }),
});

export const {
  useGetProfileQuery,
  useUpdateProfileMutation,
  useCompleteOnboardingMutation,
  useGetFocusAreasQuery,
  useSaveFocusAreasMutation,
} = profileApi;

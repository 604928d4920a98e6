import { baseApi } from './baseApi';

const vitalityApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['VitalityDetail']} */
    getVitality: build.query({
      query: () => '/vitality',
      providesTags: ['Vitality', 'Profile', 'Results'],
    }),
  }),
});

export const { useGetVitalityQuery } = vitalityApi;

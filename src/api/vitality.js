import { baseApi } from './baseApi';

const vitalityApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getVitality: build.query({
      query: () => '/vitality',
      providesTags: ['Vitality', 'Profile', 'Results'],
    }),
  }),
});

export const { useGetVitalityQuery } = vitalityApi;

import { baseApi } from './baseApi';

const exportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getExportOverview: build.query({
      query: () => '/export',
      providesTags: ['Exports'],
    }),
    requestExport: build.mutation({
      query: () => ({ url: '/export', method: 'POST' }),
      invalidatesTags: ['Exports'],
    }),
  }),
});

export const { useGetExportOverviewQuery, useRequestExportMutation } =
  exportsApi;

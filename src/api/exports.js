import { baseApi } from './baseApi';

const exportsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['ExportOverview']} */
    getExportOverview: build.query({
      query: () => '/export',
      providesTags: ['Exports'],
    }),
    /** @see {import('./schema').components['schemas']['ExportOverview']} */
    requestExport: build.mutation({
      query: () => ({ url: '/export', method: 'POST' }),
      invalidatesTags: ['Exports'],
    }),
  }),
});

export const { useGetExportOverviewQuery, useRequestExportMutation } =
  exportsApi;

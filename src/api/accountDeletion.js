import { baseApi } from './baseApi';

const accountDeletionApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['DeletionRequest']} */
    deleteAccount: build.mutation({
      query: body => ({ url: '/account/deletion', method: 'POST', body }),
      // A failed request may still have deleted the account, which its refetch then reports.
      invalidatesTags: (_result, error) => (error ? ['Account'] : []),
    }),
  }),
});

export const { useDeleteAccountMutation } = accountDeletionApi;

import { baseApi } from './baseApi';

const accountDeletionApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['DeletionRequest']} */
    deleteAccount: build.mutation({
      query: body => ({ url: '/account/deletion', method: 'POST', body }),
    }),
  }),
});

export const { useDeleteAccountMutation } = accountDeletionApi;

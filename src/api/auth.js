import { baseApi } from './baseApi';

const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['CodeRequest']} */
    requestCode: build.mutation({
      query: body => ({ url: '/auth/code/request', method: 'POST', body }),
    }),
    /** @see {import('./schema').components['schemas']['SessionGrant']} */
    verifyCode: build.mutation({
      query: body => ({ url: '/auth/code/verify', method: 'POST', body }),
    }),
    /** @see {import('./schema').components['schemas']['SessionGrant']} */
    verifyIdentity: build.mutation({
      query: body => ({ url: '/auth/oauth', method: 'POST', body }),
    }),
    revokeSession: build.mutation({
      query: () => ({ url: '/auth/logout', method: 'POST', timeout: 3000 }),
    }),
  }),
});

export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useVerifyIdentityMutation,
  useRevokeSessionMutation,
} = authApi;

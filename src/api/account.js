import { baseApi } from './baseApi';

export const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['Account']} */
    getAccount: build.query({
      query: () => '/account',
      providesTags: ['Account'],
    }),
  }),
});

export const { useGetAccountQuery } = accountApi;

/** Returns the signed-in account. The root navigator loads it before any member screen mounts. */
export function useAccount() {
  return useGetAccountQuery(undefined, { refetchOnMountOrArgChange: false })
    .data;
}

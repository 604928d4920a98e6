import { baseApi } from './baseApi';
import { paginateByCursor } from './pagination';

async function cacheKeychainCode(_argument, { dispatch, queryFulfilled }) {
  const result = await queryFulfilled.catch(() => null);
  if (result) {
    const code = result.data?.code ?? null;
    dispatch(
      checkInsApi.util.upsertQueryData('getKeychainCode', undefined, { code }),
    );
  }
}

export const checkInsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** @see {import('./schema').components['schemas']['CheckInPage']} */
    getCheckIns: build.infiniteQuery({
      ...paginateByCursor(() => ({ url: '/checkins' })),
      providesTags: ['CheckIns'],
    }),
    /** @see {import('./schema').components['schemas']['KeychainCodeState']} */
    getKeychainCode: build.query({
      query: () => '/checkins/code',
      providesTags: ['KeychainCode'],
    }),
    /** @see {import('./schema').components['schemas']['KeychainCodeState']} */
    issueKeychainCode: build.mutation({
      query: () => ({ url: '/checkins/code', method: 'POST' }),
      onQueryStarted: cacheKeychainCode,
    }),
    revokeKeychainCode: build.mutation({
      query: () => ({ url: '/checkins/code', method: 'DELETE' }),
      onQueryStarted: cacheKeychainCode,
    }),
  }),
});

export const {
  useGetCheckInsInfiniteQuery,
  useGetKeychainCodeQuery,
  useIssueKeychainCodeMutation,
  useLazyGetKeychainCodeQuery,
  useRevokeKeychainCodeMutation,
} = checkInsApi;

export function sendCheckInChange(item, send) {
  return send({ url: '/checkins', method: 'POST', body: item.record });
}

/** Thunk that writes a sent check-in into the cache, so that it stays visible until the refetch. */
export function cacheCheckInChange(_item, savedCheckIn) {
  return dispatch => {
    const { util } = checkInsApi;
    const isOtherDay = ({ date }) => date !== savedCheckIn.date;
    dispatch(
      util.updateQueryData('getCheckIns', undefined, ({ pages: [page] }) => {
        page.items = [savedCheckIn, ...page.items.filter(isOtherDay)];
      }),
    );
    dispatch(util.invalidateTags(['CheckIns']));
  };
}

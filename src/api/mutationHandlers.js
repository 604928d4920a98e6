import { baseApi } from './baseApi';

/** Returns an `onQueryStarted` handler that stores the response as the data of `endpointName`. */
export function storeResponseAs(endpointName) {
  return async (_body, { dispatch, queryFulfilled }) => {
    // The caller of the mutation handles its error.
    const result = await queryFulfilled.catch(() => null);
    if (result) {
      dispatch(
        baseApi.util.updateQueryData(
          endpointName,
          undefined,
          () => result.data,
        ),
      );
    }
  };
}

/** Returns an `invalidatesTags` callback that invalidates nothing after a failed request. */
export function invalidateOnSuccess(tags) {
  return (_result, error) => (error ? [] : tags);
}

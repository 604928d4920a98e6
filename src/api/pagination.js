/**
 * Returns the `build.infiniteQuery` options for a route that takes `cursor` and
 * returns `{ items, nextCursor }`. `getRequest(queryArg)` returns `{ url, params }`.
 */
export function paginateByCursor(getRequest) {
  return {
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: lastPage => lastPage.nextCursor ?? undefined,
    },
    query: ({ queryArg, pageParam }) => {
      const { url, params } = getRequest(queryArg);
      return { url, params: { ...params, cursor: pageParam || undefined } };
    },
  };
}

export function getPageItems(data) {
  return data.pages.flatMap(page => page.items);
}

/** A list's `onEndReached` handler. */
export function loadNextPage(query) {
  if (query.hasNextPage && !query.isFetching) {
    query.fetchNextPage();
  }
}

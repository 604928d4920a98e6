import { getPageItems, loadNextPage } from '../api/pagination';
import { QueryState } from './QueryState';
import { ScreenList } from './ScreenList';

/** The `ScreenList` of an infinite query, with its states, pull to refresh and paging. */
export function PagedList({ query, skeleton, empty, ...listProps }) {
  return (
    <QueryState
      query={query}
      skeleton={skeleton}
      isEmpty={data => getPageItems(data).length === 0}
      empty={empty}
    >
      {data => (
        <ScreenList
          data={getPageItems(data)}
          onRefresh={query.refetch}
          onEndReached={() => loadNextPage(query)}
          {...listProps}
        />
      )}
    </QueryState>
  );
}

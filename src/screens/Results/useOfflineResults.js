import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { getPageItems } from '../../api/pagination';
import {
  resultsApi,
  useGetDrawsInfiniteQuery,
  useGetMarkerHistoriesQuery,
} from '../../api/results';

const OFFLINE_DRAW_COUNT = 5;
const MAX_AGE_SECONDS = 60 * 60;

/** Loads recent draws and every marker's history, so that they open offline without a prior visit. */
export function useOfflineResults() {
  const dispatch = useDispatch();
  const { data, fulfilledTimeStamp } = useGetDrawsInfiniteQuery();
  const drawDates = (data ? getPageItems(data) : [])
    .slice(0, OFFLINE_DRAW_COUNT)
    .map(draw => draw.collectedOn)
    .join();
  // This response is large, so it is not refetched on each return to the foreground.
  useGetMarkerHistoriesQuery(undefined, {
    skip: !drawDates,
    refetchOnFocus: false,
    refetchOnMountOrArgChange: MAX_AGE_SECONDS,
  });

  // Invalidation drops prefetched draws, so they are fetched again whenever the list is.
  useEffect(() => {
    for (const collectedOn of drawDates.split(',').filter(Boolean)) {
      dispatch(
        resultsApi.util.prefetch('getDraw', collectedOn, {
          ifOlderThan: MAX_AGE_SECONDS,
        }),
      );
    }
  }, [dispatch, drawDates, fulfilledTimeStamp]);
}

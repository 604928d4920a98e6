import { resultsApi, useGetMarkerHistoryQuery } from '../../api/results';

/** The marker's query, with data from the saved list of all markers until its own is newer. */
export function useMarkerHistory(markerCode) {
  const query = useGetMarkerHistoryQuery(markerCode);
  const saved = resultsApi.endpoints.getMarkerHistories.useQueryState();
  const savedHistory = saved.data?.items.find(
    history => history.markerCode === markerCode,
  );
  const isSavedNewer =
    savedHistory && saved.fulfilledTimeStamp > (query.fulfilledTimeStamp ?? 0);
  return isSavedNewer ? { ...query, currentData: savedHistory } : query;
}

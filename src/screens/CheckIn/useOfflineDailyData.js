import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { checkInsApi } from '../../api/checkIns';
import { logsApi } from '../../api/logs';
import { CATEGORIES } from '../Log/categories';

// Without a subscription, a query that is already cached is not sent again.
const PREFETCH_OPTIONS = { subscribe: false };

/** Loads the logs and the keychain code once, so that they work offline without a prior visit. */
export function useOfflineDailyData() {
  const dispatch = useDispatch();
  useEffect(() => {
    const prefetchQuery = (endpoint, argument) =>
      dispatch(endpoint.initiate(argument, PREFETCH_OPTIONS));
    prefetchQuery(checkInsApi.endpoints.getKeychainCode);
    for (const category of Object.keys(CATEGORIES)) {
      prefetchQuery(logsApi.endpoints.getLogEntries, category);
      prefetchQuery(logsApi.endpoints.getLogSummary, category);
    }
  }, [dispatch]);
}

import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { baseApi } from '../../api/baseApi';

const POLL_INTERVAL_MS = 2000;
const MAX_POLL_COUNT = 60;

/** Refetches wearable and vitality data while the server is syncing one of `links`. */
export function useSyncPolling(links = []) {
  const dispatch = useDispatch();
  const isSyncPending = links.some(link => link.isSyncPending);

  useEffect(() => {
    if (!isSyncPending) {
      return undefined;
    }
    let pollCount = 0;
    const timer = setInterval(() => {
      dispatch(baseApi.util.invalidateTags(['Wearables', 'Vitality']));
      pollCount += 1;
      if (pollCount === MAX_POLL_COUNT) {
        clearInterval(timer);
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isSyncPending]);
}

import { baseApi } from '../api/baseApi';
import { sendRequest } from '../api/baseQuery';
import { cacheCheckInChange, sendCheckInChange } from '../api/checkIns';
import { cacheLogChange, sendLogChange } from '../api/logs';
import { itemRejected, itemRemoved } from './outbox';

const HANDLERS = {
  log: { sendChange: sendLogChange, cacheChange: cacheLogChange },
  checkIn: { sendChange: sendCheckInChange, cacheChange: cacheCheckInChange },
};

// `null` is a request without a response, which the server may have applied.
const TRANSIENT_STATUSES = [null, 401, 408, 429, 502, 503, 504];
const MAX_SERVER_ERROR_ATTEMPTS = 3;

/** An item that always causes a 500 is rejected in the end, so that it cannot block the outbox. */
function isTransientError({ status }, attemptCount) {
  return (
    TRANSIENT_STATUSES.includes(status) ||
    (status >= 500 && attemptCount < MAX_SERVER_ERROR_ATTEMPTS)
  );
}

/**
 * Thunk that makes one attempt to send `item`. Resolves to `{ outcome, data, error }`, where
 * `outcome` is `sent`, `rejected`, `deferred` (try again later) or `aborted`.
 */
export function deliverItem(item, { attemptCount, signal }) {
  return async (dispatch, getState, extra) => {
    const { sendChange, cacheChange } = HANDLERS[item.kind];
    const send = request =>
      sendRequest(request, { dispatch, extra, getState, signal });
    const { data, error } = await sendChange(item, send, extra);
    if (signal.aborted) {
      return { outcome: 'aborted' };
    }
    if (!error) {
      dispatch(cacheChange(item, data));
      dispatch(itemRemoved(item.id));
      return { outcome: 'sent', data };
    }
    if (isTransientError(error, attemptCount)) {
      return { outcome: 'deferred' };
    }
    dispatch(itemRejected({ itemId: item.id, error }));
    return { outcome: 'rejected', error };
  };
}

/** Thunk that drops a rejected item. The server may hold part of it, such as a meal without its photo. */
export function discardItem(itemId) {
  return dispatch => {
    dispatch(itemRemoved(itemId));
    dispatch(baseApi.util.invalidateTags(['CheckIns', 'Logs']));
  };
}

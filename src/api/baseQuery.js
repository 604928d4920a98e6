import { getSessionEndAction, selectToken } from '../store/session';
import { toApiError } from './errors';

/**
 * Sends an RTK Query request through axios. `request` is a URL, or
 * `{ url, method, params, body }` with any other axios option.
 */
export async function sendRequest(
  request,
  { dispatch, extra, getState, signal },
) {
  const { body, headers, ...options } =
    typeof request === 'string' ? { url: request } : request;
  const token = selectToken(getState());
  try {
    const response = await extra.httpClient.request({
      ...options,
      data: body,
      headers: {
        ...headers,
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      signal,
    });
    return { data: response.data };
  } catch (axiosError) {
    const error = toApiError(axiosError);
    // A late 401 for a previous token must not end the current session.
    if (error.status === 401 && token && token === selectToken(getState())) {
      dispatch(getSessionEndAction(error.code));
    }
    return { error };
  }
}

import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useIsOnline } from '../store/connection';
import { getSessionEndAction, SESSION_ERROR_CODES } from '../store/session';
import { baseApi } from './baseApi';
import { useIsDisconnected, useSocket, useSocketEvent } from './socket';

const RECONNECT_INTERVAL_MS = 5000;

const MESSAGE_TAGS = ['Conversations', 'Memory', 'Messages'];
const RESULT_TAGS = ['NextSteps', 'Orders', 'Results', 'Vitality'];
const TAGS_BY_NOTIFICATION_KIND = {
  answer_ready: MESSAGE_TAGS,
  clinician_follow_up: [...MESSAGE_TAGS, 'MealPlans', 'NextSteps'],
  critical_result: RESULT_TAGS,
  export_ready: ['Exports'],
  meal_plan_ready: ['MealPlans'],
  next_steps_ready: ['NextSteps'],
  order_updated: ['Orders'],
  results_ready: RESULT_TAGS,
  urgent_alert: ['Reviews'],
  wearable_disconnected: ['Wearables'],
};
const ALL_TAGS = [
  ...new Set([
    'Notifications',
    ...Object.values(TAGS_BY_NOTIFICATION_KIND).flat(),
  ]),
];

/**
 * Thunk that repeats the requests for live data that started since `startTime`. Invalidation
 * would also evict every restored response that no screen shows, which offline use needs.
 */
function refetchQueriesSince(startTime) {
  return async (dispatch, getState) => {
    const { queries } = getState().api;
    // RTK Query does not repeat a request in flight, and learns its tags from the response.
    await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
    baseApi.util
      .selectInvalidatedBy(getState(), ALL_TAGS)
      .filter(
        ({ queryCacheKey }) =>
          queries[queryCacheKey]?.startedTimeStamp >= startTime,
      )
      .forEach(({ endpointName, originalArgs }) =>
        dispatch(
          baseApi.endpoints[endpointName].initiate(originalArgs, {
            subscribe: false,
            forceRefetch: true,
          }),
        ),
      );
  };
}

/** socket.io retries by itself only after transport errors, and with a growing delay. */
function useReconnection(socket) {
  const isOnline = useIsOnline();
  const isDisconnected = useIsDisconnected(socket);

  useEffect(() => {
    if (!socket || !isOnline || !isDisconnected) {
      return undefined;
    }
    const timer = setInterval(() => socket.connect(), RECONNECT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [socket, isOnline, isDisconnected]);
}

/** Keeps the session's socket open, and refetches what the server says has changed. */
export function useLiveUpdates() {
  const dispatch = useDispatch();
  const socket = useSocket();
  const [mountTime] = useState(Date.now);
  const hasMissedEvents = useRef(false);
  const invalidateTags = tags => dispatch(baseApi.util.invalidateTags(tags));
  useReconnection(socket);

  useSocketEvent(socket, 'notification:created', ({ kind }) =>
    invalidateTags([
      'Notifications',
      ...(TAGS_BY_NOTIFICATION_KIND[kind] ?? []),
    ]),
  );
  useSocketEvent(socket, 'message:done', () => invalidateTags(MESSAGE_TAGS));
  useSocketEvent(socket, 'message:held', () => invalidateTags(MESSAGE_TAGS));
  useSocketEvent(socket, 'disconnect', () => {
    hasMissedEvents.current = true;
  });
  useSocketEvent(socket, 'connect', () => {
    if (hasMissedEvents.current) {
      hasMissedEvents.current = false;
      invalidateTags(ALL_TAGS);
    } else {
      // The server sends no event to a socket that is still in its first handshake.
      dispatch(refetchQueriesSince(mountTime));
    }
  });
  useSocketEvent(socket, 'connect_error', error => {
    hasMissedEvents.current = true;
    if (SESSION_ERROR_CODES.includes(error.message)) {
      dispatch(getSessionEndAction(error.message));
    }
  });
}

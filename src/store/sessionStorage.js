import { createListenerMiddleware } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { isSessionEnd, sessionRestored, signedIn } from './session';

/** Thunk that loads the stored session. An unreadable keychain counts as signed out. */
export function restoreSession() {
  return async (dispatch, _getState, { secureStorage }) => {
    const session = await secureStorage.readSession().catch(() => null);
    if (!session) {
      dispatch(baseApi.util.resetApiState());
    }
    dispatch(sessionRestored(session));
  };
}

/** Mirrors the session to secure storage, and erases the account's local data when the session ends. */
export function createSessionMiddleware(
  { files, reminders, secureStorage },
  flushState,
) {
  const listener = createListenerMiddleware();
  listener.startListening({
    actionCreator: signedIn,
    effect: ({ payload: { token, userId, role } }) =>
      secureStorage.writeSession({ token, userId, role }),
  });
  listener.startListening({
    matcher: isSessionEnd,
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.resetApiState());
      return Promise.all([
        flushState(),
        secureStorage.deleteSession(),
        reminders.cancelDrawReminders(),
        files.deleteDownloads(),
      ]);
    },
  });
  return listener.middleware;
}

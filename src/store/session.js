import { createSlice, isAnyOf } from '@reduxjs/toolkit';

const signedOutState = {
  status: 'signedOut',
  token: null,
  userId: null,
  role: null,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...signedOutState, status: 'restoring' },
  reducers: {
    /** The secure storage was read at start-up; the payload is null without a session. */
    sessionRestored: (_state, { payload }) =>
      payload ? { ...payload, status: 'signedIn' } : signedOutState,
    signedIn: (_state, { payload: { token, userId, role } }) => ({
      status: 'signedIn',
      token,
      userId,
      role,
    }),
    signedOut: () => signedOutState,
    /** The account was deleted, on this device or another. */
    accountDeleted: () => ({ ...signedOutState, status: 'deleted' }),
    /** The server refused the token of an account that still exists. */
    sessionExpired: () => ({ ...signedOutState, status: 'expired' }),
  },
  selectors: {
    selectSessionStatus: session => session.status,
    selectToken: session => session.token,
    selectUserId: session => session.userId,
    selectRole: session => session.role,
  },
});

export const sessionReducer = sessionSlice.reducer;
export const {
  sessionRestored,
  signedIn,
  signedOut,
  accountDeleted,
  sessionExpired,
} = sessionSlice.actions;
export const { selectSessionStatus, selectToken, selectUserId, selectRole } =
  sessionSlice.selectors;

/** Unlike an expiry, these leave nothing for the account's next sign-in. */
export const isFinalSessionEnd = isAnyOf(signedOut, accountDeleted);
export const isSessionEnd = isAnyOf(isFinalSessionEnd, sessionExpired);

/** The error codes with which the server refuses a token. */
export const SESSION_ERROR_CODES = ['unauthorized', 'account_deleted'];

export function getSessionEndAction(errorCode) {
  return errorCode === 'account_deleted' ? accountDeleted() : sessionExpired();
}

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
    /** The user signed out or deleted the account. */
    signedOut: () => signedOutState,
    /** The server answered 401. */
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
export const { sessionRestored, signedIn, signedOut, sessionExpired } =
  sessionSlice.actions;
export const { selectSessionStatus, selectToken, selectUserId, selectRole } =
  sessionSlice.selectors;

export const isSessionEnd = isAnyOf(signedOut, sessionExpired);

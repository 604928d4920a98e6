import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './session';

/** A `{ name, params }` route that opens as soon as the signed-in navigator is mounted. */
const pendingRouteSlice = createSlice({
  name: 'pendingRoute',
  initialState: null,
  reducers: {
    routeRequested: (_route, { payload }) => payload,
    routeOpened: () => null,
  },
  extraReducers: builder => builder.addCase(signedOut, () => null),
});

export const pendingRouteReducer = pendingRouteSlice.reducer;
export const { routeRequested, routeOpened } = pendingRouteSlice.actions;

export function selectPendingRoute(state) {
  return state.pendingRoute;
}

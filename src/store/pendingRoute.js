import { createSlice } from '@reduxjs/toolkit';
import { isFinalSessionEnd } from './session';

/** A `{ name, params }` route that opens as soon as the signed-in navigator is mounted. */
const pendingRouteSlice = createSlice({
  name: 'pendingRoute',
  initialState: null,
  reducers: {
    routeRequested: (_route, { payload }) => payload,
    routeOpened: () => null,
  },
  extraReducers: builder => builder.addMatcher(isFinalSessionEnd, () => null),
});

export const pendingRouteReducer = pendingRouteSlice.reducer;
export const { routeRequested, routeOpened } = pendingRouteSlice.actions;

export function selectPendingRoute(state) {
  return state.pendingRoute;
}

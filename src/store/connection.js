import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    connectionChanged(connection, { payload }) {
      connection.isOnline = payload;
    },
  },
  selectors: { selectIsOnline: connection => connection.isOnline },
});

export const connectionReducer = connectionSlice.reducer;
export const { connectionChanged } = connectionSlice.actions;
const { selectIsOnline } = connectionSlice.selectors;

export function useIsOnline() {
  return useSelector(selectIsOnline);
}

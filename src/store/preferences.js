import { createSlice } from '@reduxjs/toolkit';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system' },
  reducers: {
    appearanceChanged(preferences, { payload }) {
      preferences.appearance = payload;
    },
  },
  selectors: { selectAppearance: preferences => preferences.appearance },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { appearanceChanged } = preferencesSlice.actions;
export const { selectAppearance } = preferencesSlice.selectors;

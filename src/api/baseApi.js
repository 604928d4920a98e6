import { createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';
import { sendRequest } from './baseQuery';

export const CACHE_LIFETIME_SECONDS = 14 * 24 * 60 * 60;

export const CACHE_PERSIST_KEY = 'cache';

export const TAG_TYPES = [
  'Account',
  'Biomarkers',
  'CheckIns',
  'Conversations',
  'Exports',
  'FocusAreas',
  'Home',
  'Imports',
  'KeychainCode',
  'Logs',
  'MealPlans',
  'Membership',
  'Memory',
  'Messages',
  'NextSteps',
  'Notifications',
  'NotificationSettings',
  'Orders',
  'Profile',
  'Results',
  'Reviews',
  'Slots',
  'Vitality',
  'Wearables',
];

/** Each file in this directory injects one resource's endpoints. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: action =>
    action.type === REHYDRATE && action.key === CACHE_PERSIST_KEY
      ? action.payload?.api
      : undefined,
  tagTypes: TAG_TYPES,
  endpoints: () => ({}),
});

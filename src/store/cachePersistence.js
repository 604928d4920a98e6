import { createTransform } from 'redux-persist';
import { CACHE_PERSIST_KEY } from '../api/baseApi';
import { selectRole } from './session';

/** Increment when a response's shape changes, so that older cached data is discarded. */
const CACHE_VERSION = 1;

function serializeCache({ queries, provided }, _key, state) {
  // A clinician's responses hold other people's health data and stay in memory.
  if (selectRole(state) !== 'member') {
    return null;
  }
  // An entry keeps its data during and after a failed refetch; store it as fulfilled.
  const entries = Object.entries(queries)
    .filter(([, entry]) => entry.data !== undefined)
    .map(([cacheKey, { error, ...entry }]) => [
      cacheKey,
      { ...entry, status: 'fulfilled' },
    ]);
  return {
    version: CACHE_VERSION,
    queries: Object.fromEntries(entries),
    mutations: {},
    provided,
  };
}

function deserializeCache(cache) {
  return cache?.version === CACHE_VERSION ? cache : undefined;
}

export const cachePersistConfig = {
  key: CACHE_PERSIST_KEY,
  whitelist: ['api'],
  transforms: [
    createTransform(serializeCache, deserializeCache, { whitelist: ['api'] }),
  ],
  // RTK Query merges the payload itself, in `extractRehydrationInfo`.
  stateReconciler: false,
};

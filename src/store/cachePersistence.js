import { createTransform } from 'redux-persist';
import { CACHE_LIFETIME_SECONDS, CACHE_PERSIST_KEY } from '../api/baseApi';
import { selectRole } from './session';

/** Increment when a response's shape changes, so that older cached data is discarded. */
const CACHE_VERSION = 1;
// The cache is one SQLite row on Android, which cannot be read back beyond 2 MB.
// redux-persist encodes the JSON twice, which adds about a fifth.
const MAX_CACHE_CHARACTERS = 1_400_000;
const WRITE_INTERVAL_MS = 500;

function keepFirstPage(data) {
  return data?.pageParams
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

// An entry keeps its data during and after a failed refetch; store it as fulfilled.
function toStoredEntry({ data, error, ...entry }) {
  return { ...entry, data: keepFirstPage(data), status: 'fulfilled' };
}

/**
 * Returns `[cacheKey, entry]` pairs, newest first. RTK Query restarts its expiry timers at each
 * launch, so age is checked here: from the newest response, so that nothing expires offline.
 */
function listRecentEntries(queries) {
  const entries = Object.entries(queries)
    .filter(([, entry]) => entry.data !== undefined)
    .sort(([, a], [, b]) => b.fulfilledTimeStamp - a.fulfilledTimeStamp);
  const newestTimestamp = entries[0]?.[1].fulfilledTimeStamp;
  return entries.filter(
    ([, { fulfilledTimeStamp }]) =>
      newestTimestamp - fulfilledTimeStamp <= CACHE_LIFETIME_SECONDS * 1000,
  );
}

function selectStoredQueries(queries) {
  const storedQueries = {};
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  for (const [cacheKey, entry] of listRecentEntries(queries)) {
    const storedEntry = toStoredEntry(entry);
    const { length } = JSON.stringify(storedEntry);
    if (length <= remainingCharacters) {
      storedQueries[cacheKey] = storedEntry;
      remainingCharacters -= length;
    }
  }
  return storedQueries;
}

function serializeCache({ queries, provided }, _key, state) {
  // A clinician's responses hold other people's health data and stay in memory.
  if (selectRole(state) !== 'member') {
    return null;
  }
  return {
    version: CACHE_VERSION,
    queries: selectStoredQueries(queries),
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
  throttle: WRITE_INTERVAL_MS,
  transforms: [
    createTransform(serializeCache, deserializeCache, { whitelist: ['api'] }),
  ],
  // RTK Query merges the payload itself, in `extractRehydrationInfo`.
  stateReconciler: false,
};

import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { baseApi } from '../api/baseApi';
import { cachePersistConfig } from './cachePersistence';
import { connectionReducer } from './connection';
import { outboxPersistConfig, outboxReducer } from './outbox';
import { createOutboxPhotoMiddleware } from './outboxPhotos';
import { pendingRouteReducer } from './pendingRoute';
import { preferencesReducer } from './preferences';
import { sessionReducer } from './session';
import { createSessionMiddleware, restoreSession } from './sessionStorage';

function createRootReducer(storage) {
  // With a timeout, a slow read would rehydrate empty state and overwrite the outbox.
  const persist = (config, reducer) =>
    persistReducer({ ...config, storage, timeout: 0 }, reducer);

  return persist(
    cachePersistConfig,
    combineReducers({
      api: baseApi.reducer,
      connection: connectionReducer,
      outbox: persist(outboxPersistConfig, outboxReducer),
      pendingRoute: pendingRouteReducer,
      preferences: persist({ key: 'preferences' }, preferencesReducer),
      session: sessionReducer,
    }),
  );
}

/** Thunks receive `services` as their extra argument. */
export function createStore(services) {
  const store = configureStore({
    reducer: createRootReducer(services.storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole response cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        baseApi.middleware,
        createSessionMiddleware(services, () => persistor.flush()),
        createOutboxPhotoMiddleware(services),
      ),
  });
  const persistor = persistStore(store, null, () =>
    store.dispatch(restoreSession()),
  );
  return { store, persistor };
}

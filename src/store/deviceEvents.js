import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { connectionChanged } from './connection';

/** Refetches active queries on reconnect and foreground. Returns the unsubscribe function. */
export function subscribeToDeviceEvents(storeDispatch, network) {
  return setupListeners(storeDispatch, (dispatch, actions) => {
    let wasOnline = true;
    const unsubscribeFromNetwork = network.subscribe(isOnline => {
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        dispatch(connectionChanged(isOnline));
        dispatch(isOnline ? actions.onOnline() : actions.onOffline());
      }
    });
    const appStateSubscription = AppState.addEventListener('change', state =>
      dispatch(state === 'active' ? actions.onFocus() : actions.onFocusLost()),
    );
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  });
}

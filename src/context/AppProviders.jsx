import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import '../i18n';
import { subscribeToDeviceEvents } from '../store/deviceEvents';
import { AppThemeProvider } from './AppThemeContext';
import { FlashMessageProvider } from './FlashMessageContext';
import { ServicesContext } from './ServicesContext';

export function AppProviders({ services, store, persistor, children }) {
  useEffect(
    () => subscribeToDeviceEvents(store.dispatch, services.network),
    [store, services],
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <AppThemeProvider>
                <FlashMessageProvider>{children}</FlashMessageProvider>
              </AppThemeProvider>
            </PersistGate>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import { useState } from 'react';
import { AppProviders } from './context/AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { createStore } from './store';

export function App({ services }) {
  const [{ store, persistor }] = useState(() => createStore(services));

  return (
    <AppProviders services={services} store={store} persistor={persistor}>
      <RootNavigator />
    </AppProviders>
  );
}

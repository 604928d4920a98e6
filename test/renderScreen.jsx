import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { accountApi } from '../src/api/account';
import { AppProviders } from '../src/context/AppProviders';
import { navigationRef } from '../src/navigation/openRoute';
import { selectSessionStatus } from '../src/store/session';
import { createEnvironment } from './environment';

export * from './cannedApi';

const NativeStack = createNativeStackNavigator();

/** Unmounts its children when the session ends, as the root navigator does. */
function SessionBoundary({ children }) {
  const isSignedIn = useSelector(selectSessionStatus) === 'signedIn';
  const [wasSignedIn] = useState(isSignedIn);
  return wasSignedIn && !isSignedIn ? null : children;
}

/**
 * Renders one screen or component with the account loaded. `onNavigate(name, params)`
 * and `onGoBack()` are spies for its navigation. Options are those of `createEnvironment`.
 */
export async function renderScreen(Component, { params, ...options } = {}) {
  const environment = await createEnvironment(options);
  await environment.store.dispatch(accountApi.endpoints.getAccount.initiate());
  const onNavigate = jest.fn();
  const onGoBack = jest.fn();

  function handleAction({ type, payload }) {
    return payload?.name
      ? onNavigate(payload.name, payload.params)
      : onGoBack(type);
  }

  render(
    <AppProviders {...environment}>
      <SessionBoundary>
        <NavigationContainer
          ref={navigationRef}
          onUnhandledAction={handleAction}
        >
          <NativeStack.Navigator screenOptions={{ headerShown: false }}>
            <NativeStack.Screen
              name="ScreenUnderTest"
              component={Component}
              initialParams={params}
            />
          </NativeStack.Navigator>
        </NavigationContainer>
      </SessionBoundary>
    </AppProviders>,
  );
  await act(async () => {});
  return { ...environment, onNavigate, onGoBack };
}

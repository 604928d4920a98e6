import { act, cleanup } from '@testing-library/react-native';
import { account as defaultAccount } from '../dev/api-stub/data/account';
import { createStandInServices } from '../dev/stand-ins';
import { baseApi } from '../src/api/baseApi';
import { createStore } from '../src/store';
import { selectSessionStatus } from '../src/store/session';
import { installCannedApi } from './cannedApi';
import { createFakeSocket } from './fakeSocket';

const environments = [];

afterEach(async () => {
  cleanup();
  for (const { store, persistor, services } of environments.splice(0)) {
    // Resetting cancels RTK Query's cache expiry timers.
    store.dispatch(baseApi.util.resetApiState());
    await persistor.flush();
    persistor.pause();
    await services.storage.clear();
  }
});

function waitForSessionRestore(store) {
  return new Promise(resolve => {
    store.subscribe(
      () => selectSessionStatus(store.getState()) !== 'restoring' && resolve(),
    );
  });
}

/** Builds the stand-in services, the canned API and a store with a restored session. */
export async function createEnvironment({
  account,
  responses,
  services: serviceOverrides,
  isSignedIn = true,
  isOnline = true,
  initialUrl,
} = {}) {
  const socket = createFakeSocket();
  const services = {
    ...createStandInServices({ apiUrl: 'http://api.test', initialUrl }),
    openSocket: () => socket,
    ...serviceOverrides,
  };
  const fullAccount = { ...defaultAccount, ...account };
  const api = installCannedApi(services.httpClient, {
    'GET /account': fullAccount,
    ...responses,
  });
  services.network.setOnline(isOnline);
  if (isSignedIn) {
    await services.secureStorage.writeSession({
      token: 'test-token',
      userId: fullAccount.userId,
      role: fullAccount.role,
    });
  }
  const { store, persistor } = createStore(services);
  await waitForSessionRestore(store);

  const setOnline = value => act(async () => services.network.setOnline(value));
  const environment = { api, persistor, services, setOnline, socket, store };
  environments.push(environment);
  return environment;
}

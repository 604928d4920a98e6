import { replyWithNetworkError } from '../../test/cannedApi';
import { createEnvironment } from '../../test/environment';
import { accountApi } from '../api/account';
import { signedOut } from './session';

const { getAccount } = accountApi.endpoints;

async function loadAccount(options) {
  const environment = await createEnvironment(options);
  await environment.store.dispatch(getAccount.initiate());
  return environment;
}

async function readAccountAfterRestart({ persistor }, options) {
  await persistor.flush();
  const { store } = await createEnvironment(options);
  return getAccount.select()(store.getState()).data;
}

test("a member's cache survives a restart", async () => {
  expect(await readAccountAfterRestart(await loadAccount())).toMatchObject({
    firstName: 'Maya',
  });
});

test('cached data survives a restart after a failed refetch', async () => {
  const environment = await loadAccount();
  environment.api.responses['GET /account'] = replyWithNetworkError();
  await environment.store.dispatch(
    getAccount.initiate(undefined, { forceRefetch: true }),
  );

  expect(await readAccountAfterRestart(environment)).toMatchObject({
    firstName: 'Maya',
  });
});

test("a clinician's cache is not stored", async () => {
  const environment = await loadAccount({ account: { role: 'clinician' } });

  expect(await readAccountAfterRestart(environment)).toBeUndefined();
});

test('signing out erases the stored cache', async () => {
  const environment = await loadAccount();

  environment.store.dispatch(signedOut());

  expect(await readAccountAfterRestart(environment)).toBeUndefined();
});

test('a cache of another version is discarded', async () => {
  const environment = await loadAccount();
  const { storage } = environment.services;
  await environment.persistor.flush();
  const storedState = JSON.parse(await storage.getItem('persist:cache'));
  const api = JSON.stringify({ ...JSON.parse(storedState.api), version: 0 });
  await storage.setItem(
    'persist:cache',
    JSON.stringify({ ...storedState, api }),
  );

  expect(await readAccountAfterRestart(environment)).toBeUndefined();
});

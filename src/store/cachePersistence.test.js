import { replyWithNetworkError } from '../../test/cannedApi';
import { createEnvironment } from '../../test/environment';
import { accountApi } from '../api/account';
import { resultsApi } from '../api/results';
import { signedOut } from './session';

const { getAccount } = accountApi.endpoints;
const { getDraw, getDraws } = resultsApi.endpoints;
const DAY_MS = 24 * 60 * 60 * 1000;

afterEach(() => jest.restoreAllMocks());

async function loadAccount(options) {
  const environment = await createEnvironment(options);
  await environment.store.dispatch(getAccount.initiate());
  return environment;
}

async function readAfterRestart({ persistor }, selectQuery) {
  await persistor.flush();
  const { store } = await createEnvironment();
  return selectQuery(store.getState()).data;
}

function readAccountAfterRestart(environment) {
  return readAfterRestart(environment, getAccount.select());
}

function advanceClock(dayCount) {
  const timestamp = Date.now() + dayCount * DAY_MS;
  jest.spyOn(Date, 'now').mockReturnValue(timestamp);
}

function loadDraw({ api, store }, collectedOn, characterCount = 1) {
  api.responses[`GET /results/draws/${collectedOn}`] = {
    title: 'x'.repeat(characterCount),
  };
  return store.dispatch(getDraw.initiate(collectedOn));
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

test('signing out erases the stored cache without waiting for the write interval', async () => {
  const { persistor, services, store } = await loadAccount();
  await persistor.flush();

  store.dispatch(signedOut());

  expect(await services.storage.getItem('persist:cache')).not.toContain('Maya');
});

test('only the first page of a list is stored', async () => {
  const environment = await createEnvironment({
    responses: {
      'GET /results': ({ params }) => ({
        items: [params.cursor ? 'older' : 'newest'],
        nextCursor: 'next',
      }),
    },
  });
  const { dispatch } = environment.store;
  await dispatch(getDraws.initiate());
  await dispatch(getDraws.initiate(undefined, { direction: 'forward' }));

  const { pages } = await readAfterRestart(environment, getDraws.select());

  expect(pages).toEqual([{ items: ['newest'], nextCursor: 'next' }]);
});

test("a response beyond Android's row limit does not evict the others", async () => {
  const environment = await loadAccount();
  await loadDraw(environment, '2026-01-01', 3_000_000);
  await environment.persistor.flush();

  const row = await environment.services.storage.getItem('persist:cache');

  expect(row.length).toBeLessThan(2_000_000);
  expect(row).toContain('Maya');
});

test('a full cache keeps the newer response', async () => {
  const environment = await createEnvironment();
  await loadDraw(environment, '2026-01-01', 1_000_000);
  advanceClock(1);
  await loadDraw(environment, '2026-06-01', 1_000_000);

  expect(
    await readAfterRestart(environment, getDraw.select('2026-06-01')),
  ).toBeDefined();
});

test('a response over 14 days older than the newest one is not stored', async () => {
  const environment = await loadAccount();
  advanceClock(15);
  await loadDraw(environment, '2026-01-01');

  expect(await readAccountAfterRestart(environment)).toBeUndefined();
});

test('the cache does not expire while no response arrives', async () => {
  const environment = await loadAccount();
  advanceClock(15);

  expect(await readAccountAfterRestart(environment)).toBeDefined();
});

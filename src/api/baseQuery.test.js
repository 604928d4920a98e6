/** @jest-environment node */
import { configureStore } from '@reduxjs/toolkit';
import { startApiStub } from '../../dev/api-stub/server';
import {
  selectSessionStatus,
  sessionReducer,
  signedIn,
} from '../store/session';
import { sendRequest } from './baseQuery';
import { getErrorMessage, isLapsedError } from './errors';
import { createHttpClient } from './httpClient';

let stub;
let store;
let httpClient;

beforeEach(async () => {
  stub = await startApiStub();
  httpClient = createHttpClient(stub.url);
  store = configureStore({ reducer: { session: sessionReducer } });
  store.dispatch(signedIn({ token: 'first-token' }));
});

afterEach(() => stub.stop());

function requestHome(options) {
  return sendRequest(
    { url: '/home', ...options },
    { ...store, extra: { httpClient } },
  );
}

test('the default timeout is 15 seconds', () => {
  expect(httpClient.defaults.timeout).toBe(15000);
});

test('a response later than the timeout gives the timeout message', async () => {
  stub.setFault('GET /home', { delayMs: 60000 });

  const { error } = await requestHome({ timeout: 50 });

  expect(getErrorMessage(error)).toMatch('taking too long');
});

test('an unreachable server gives a connection error', async () => {
  await stub.stop();

  expect((await requestHome()).error).toEqual({
    status: null,
    code: 'network_error',
  });
});

test('a 401 expires the session', async () => {
  stub.setFault('GET /home', { status: 401 });

  await requestHome();

  expect(selectSessionStatus(store.getState())).toBe('expired');
});

test('a 401 for a previous token keeps the current session', async () => {
  stub.setFault('GET /home', { status: 401 });

  const request = requestHome();
  store.dispatch(signedIn({ token: 'second-token' }));
  await request;

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

test('a 403 for a lapsed membership is recognized', async () => {
  stub.setFault('GET /home', { status: 403, code: 'membership_lapsed' });

  expect(isLapsedError((await requestHome()).error)).toBe(true);
});

test('an error code without a translation gives the generic message', async () => {
  stub.setFault('GET /home', { status: 409, code: 'untranslated_code' });

  expect(getErrorMessage((await requestHome()).error)).toMatch(
    'Something went wrong',
  );
});

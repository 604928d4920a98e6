import { act, waitFor } from '@testing-library/react-native';
import { responses } from '../../dev/api-stub/data/advisor';
import { renderScreen } from '../../test/renderScreen';
import { selectSessionStatus, signedOut } from '../store/session';
import { useGetMemoryFactsQuery } from './advisor';
import { baseApi } from './baseApi';
import { useLiveUpdates } from './useLiveUpdates';

function MemorySubscriber() {
  useLiveUpdates();
  useGetMemoryFactsQuery();
  return null;
}

async function receiveEvents(...events) {
  const environment = await renderScreen(MemorySubscriber, { responses });
  for (const [name, payload] of events) {
    await act(async () => environment.socket.receive(name, payload));
  }
  return environment;
}

const countRequests = api => api.getRequests('GET /advisor/memory').length;

test('a notification refetches the data that it concerns', async () => {
  const { api } = await receiveEvents([
    'notification:created',
    { kind: 'answer_ready' },
  ]);

  await waitFor(() => expect(countRequests(api)).toBe(2));
});

test('a notification leaves unrelated data cached', async () => {
  const { api } = await receiveEvents([
    'notification:created',
    { kind: 'export_ready' },
  ]);

  expect(countRequests(api)).toBe(1);
});

test('a reconnection refetches what may have been missed', async () => {
  const { api } = await receiveEvents(['disconnect'], ['connect']);

  await waitFor(() => expect(countRequests(api)).toBe(2));
});

test('a connection after a failed first attempt refetches what may have been missed', async () => {
  const { api } = await receiveEvents(
    ['connect_error', new Error('timeout')],
    ['connect'],
  );

  await waitFor(() => expect(countRequests(api)).toBe(2));
});

test('a first connection refetches what was loaded during the handshake', async () => {
  const { api } = await receiveEvents(['connect']);

  await waitFor(() => expect(countRequests(api)).toBe(2));
});

test('a request in flight at the first connection is repeated after its response', async () => {
  let sendResponse;
  const response = new Promise(resolve => (sendResponse = resolve));
  const { api, socket } = await renderScreen(MemorySubscriber, {
    responses: { 'GET /advisor/memory': () => response },
  });
  await act(async () => socket.receive('connect'));

  await act(async () => sendResponse(responses['GET /advisor/memory']));

  await waitFor(() => expect(countRequests(api)).toBe(2));
});

test('a first connection keeps cached data that no screen shows', async () => {
  const { socket, store } = await renderScreen(MemorySubscriber, { responses });
  const { getConversations } = baseApi.endpoints;
  await store.dispatch(
    getConversations.initiate(undefined, { subscribe: false }),
  );

  await act(async () => socket.receive('connect'));

  expect(getConversations.select()(store.getState()).data).toBeDefined();
});

test.each([
  ['unauthorized', 'expired'],
  ['account_deleted', 'deleted'],
])(
  'a token refused as %s ends the session as %s',
  async (code, expectedStatus) => {
    const { store } = await receiveEvents(['connect_error', new Error(code)]);

    expect(selectSessionStatus(store.getState())).toBe(expectedStatus);
  },
);

test('signing out closes the socket', async () => {
  const { socket, store } = await receiveEvents();

  await act(async () => store.dispatch(signedOut()));

  expect(socket.disconnect).toHaveBeenCalledTimes(1);
});

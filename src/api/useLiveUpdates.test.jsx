import { act, waitFor } from '@testing-library/react-native';
import { responses } from '../../dev/api-stub/data/advisor';
import { renderScreen } from '../../test/renderScreen';
import { selectSessionStatus, signedOut } from '../store/session';
import { useGetMemoryFactsQuery } from './advisor';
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

test('a first connection refetches nothing', async () => {
  const { api } = await receiveEvents(['connect']);

  expect(countRequests(api)).toBe(1);
});

test('a refused token ends the session', async () => {
  const { store } = await receiveEvents([
    'connect_error',
    new Error('unauthorized'),
  ]);

  expect(selectSessionStatus(store.getState())).toBe('expired');
});

test('signing out closes the socket', async () => {
  const { socket, store } = await receiveEvents();

  await act(async () => store.dispatch(signedOut()));

  expect(socket.disconnect).toHaveBeenCalledTimes(1);
});

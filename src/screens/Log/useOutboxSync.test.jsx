import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { account } from '../../../dev/api-stub/data/account';
import { buildLogEntry } from '../../../dev/api-stub/data/daily';
import {
  renderScreen,
  replyNever,
  replyWithError,
  replyWithNetworkError,
} from '../../../test/renderScreen';
import { selectOutboxItems, selectUnsentCount } from '../../store/outbox';
import { signedIn, signedOut } from '../../store/session';
import { deleteEntry, saveEntry } from './entryChanges';
import { useOutboxSync } from './useOutboxSync';

const first = buildLogEntry(1, 'weight', { weightKg: 70 });
const second = buildLogEntry(2, 'weight', { weightKg: 71 });
const meal = {
  ...buildLogEntry(3, 'meal', { mealType: 'lunch', description: 'Soup' }),
  photoId: 'photo-1',
};
const FIRST_ROUTE = `PUT /logs/${first.id}`;
const SECOND_ROUTE = `PUT /logs/${second.id}`;
const OTHER_SESSION = { token: 'other', userId: 'other-user', role: 'member' };
const OWN_SESSION = { token: 'new', userId: account.userId, role: 'member' };

function OutboxSync() {
  useOutboxSync();
  return null;
}

async function renderSync({ responses, ...options } = {}) {
  const environment = await renderScreen(OutboxSync, {
    responses: { [FIRST_ROUTE]: first, [SECOND_ROUTE]: second, ...responses },
    ...options,
  });
  const { store } = environment;
  return {
    ...environment,
    dispatch: action => act(async () => store.dispatch(action)),
    getUnsentCount: () => selectUnsentCount(store.getState()),
  };
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test('an item waits for the one before it', async () => {
  const { api, dispatch } = await renderSync({
    responses: { [FIRST_ROUTE]: replyNever },
  });

  await dispatch(saveEntry(first));
  await dispatch(saveEntry(second));

  expect(api.getRequests(FIRST_ROUTE)).toHaveLength(1);
  expect(api.getRequests(SECOND_ROUTE)).toHaveLength(0);
});

test('a request without a response is repeated unchanged', async () => {
  const reply = jest
    .fn(() => first)
    .mockImplementationOnce(replyWithNetworkError);
  const { api, dispatch, getUnsentCount } = await renderSync({
    responses: { [FIRST_ROUTE]: reply },
  });

  await dispatch(saveEntry(first));
  await advanceTime(1000);

  const [attempt, retry] = api.getRequests(FIRST_ROUTE);
  expect(retry.body).toEqual(attempt.body);
  expect(getUnsentCount()).toBe(0);
});

test('a flapping connection restarts a stalled request until it succeeds', async () => {
  const { api, dispatch, getUnsentCount, setOnline } = await renderSync({
    responses: { [FIRST_ROUTE]: replyNever },
  });
  await dispatch(saveEntry(first));
  await setOnline(false);
  await setOnline(true);
  await setOnline(false);
  expect(getUnsentCount()).toBe(1);

  api.responses[FIRST_ROUTE] = first;
  await setOnline(true);

  expect(getUnsentCount()).toBe(0);
});

test('an edit made while the create is in flight is still sent', async () => {
  let resolveCreate;
  const reply = jest
    .fn(() => first)
    .mockImplementationOnce(
      () => new Promise(resolve => (resolveCreate = resolve)),
    );
  const { api, dispatch } = await renderSync({
    responses: { [FIRST_ROUTE]: reply },
  });
  await dispatch(saveEntry(first));

  await dispatch(saveEntry({ ...first, payload: { weightKg: 75 } }));
  await act(async () => resolveCreate(first));

  expect(api.getRequests(FIRST_ROUTE).at(-1).body.payload.weightKg).toBe(75);
});

test('an edit is stamped later than a version from a device with a fast clock', async () => {
  const { api, dispatch } = await renderSync();
  const editedAt = new Date(Date.now() + 3600000).toISOString();

  await dispatch(saveEntry(first, { previousEntry: { ...first, editedAt } }));

  const [{ body }] = api.getRequests(FIRST_ROUTE);
  expect(Date.parse(body.editedAt)).toBeGreaterThan(Date.parse(editedAt));
});

test('deleting an unsent entry sends only the deletion', async () => {
  const { api, dispatch, setOnline } = await renderSync({
    isOnline: false,
    responses: { [`DELETE /logs/${first.id}`]: '' },
  });
  await dispatch(saveEntry(first));
  await dispatch(deleteEntry(first));

  await setOnline(true);

  expect(api.getRequests(FIRST_ROUTE)).toHaveLength(0);
  expect(api.getRequests(`DELETE /logs/${first.id}`)).toHaveLength(1);
});

test.each([422, 500])(
  'an item that always gets %i is kept and does not block the next',
  async status => {
    const { dispatch, store } = await renderSync({
      responses: { [FIRST_ROUTE]: replyWithError(status) },
    });

    await dispatch(saveEntry(first));
    await dispatch(saveEntry(second));
    await advanceTime(3000);

    expect(selectOutboxItems(store.getState())).toMatchObject([
      { recordId: first.id, error: { status } },
    ]);
  },
);

test('an outage never rejects an item', async () => {
  const { dispatch, store } = await renderSync({
    responses: { [FIRST_ROUTE]: replyWithError(503) },
  });

  await dispatch(saveEntry(first));
  await advanceTime(120000);

  expect(selectOutboxItems(store.getState())).toMatchObject([{ error: null }]);
});

describe('after a 401', () => {
  async function renderExpiredSession() {
    const environment = await renderSync({
      responses: { [FIRST_ROUTE]: replyWithError(401) },
    });
    await environment.dispatch(saveEntry(first));
    environment.api.responses[FIRST_ROUTE] = first;
    return environment;
  }

  test('another account does not send the item', async () => {
    const { api, dispatch } = await renderExpiredSession();

    await dispatch(signedIn(OTHER_SESSION));
    await advanceTime(5000);

    expect(api.getRequests(FIRST_ROUTE)).toHaveLength(1);
  });

  test('the same account sends it, even after another account signed out', async () => {
    const { api, dispatch } = await renderExpiredSession();
    await dispatch(signedIn(OTHER_SESSION));
    await dispatch(signedOut());

    await dispatch(signedIn(OWN_SESSION));

    expect(api.getRequests(FIRST_ROUTE)).toHaveLength(2);
  });
});

describe('a stored photo', () => {
  async function renderQueuedPhoto() {
    const environment = await renderSync({
      isOnline: false,
      responses: { [`PUT /logs/${meal.id}`]: meal },
    });
    await environment.services.photos.storePhoto(meal.photoId, 'file:///a.jpg');
    await environment.dispatch(saveEntry(meal, { isPhotoLocal: true }));
    return environment;
  }

  test('outlives an edit of its entry', async () => {
    const { dispatch, services } = await renderQueuedPhoto();

    await dispatch(saveEntry(meal, { previousEntry: meal }));

    expect(await services.photos.getPhotoUri(meal.photoId)).not.toBeNull();
  });

  test('is erased with its entry on sign-out', async () => {
    const { dispatch, services, store } = await renderQueuedPhoto();

    await dispatch(signedOut());

    expect(store.getState().outbox.items).toEqual([]);
    expect(await services.photos.getPhotoUri(meal.photoId)).toBeNull();
  });

  test('that has vanished rejects the item instead of blocking the outbox', async () => {
    const { services, setOnline, store } = await renderQueuedPhoto();
    await services.photos.deletePhoto(meal.photoId);

    await setOnline(true);

    expect(selectOutboxItems(store.getState())).toMatchObject([
      { error: { code: 'photo_missing' } },
    ]);
  });
});

test('an item stored in format version 1 is sent after a restart', async () => {
  const item = {
    id: 'item-1',
    userId: account.userId,
    kind: 'log',
    recordId: first.id,
    record: first,
    isDeletion: false,
    localPhotoId: null,
    error: null,
  };
  await AsyncStorage.setItem(
    'persist:outbox',
    JSON.stringify({
      items: JSON.stringify([item]),
      _persist: JSON.stringify({ version: 1, rehydrated: true }),
    }),
  );

  const { api } = await renderSync();

  expect(api.getRequests(FIRST_ROUTE)).toHaveLength(1);
});

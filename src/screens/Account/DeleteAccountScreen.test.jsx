import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { account } from '../../../dev/api-stub/data/account';
import { membership } from '../../../dev/api-stub/data/membership';
import {
  renderScreen,
  replyWithError,
  replyWithNetworkError,
} from '../../../test/renderScreen';
import { changeQueued } from '../../store/outbox';
import { selectSessionStatus } from '../../store/session';
import { DeleteAccountScreen } from './DeleteAccountScreen';

function renderDeletion({ responses, ...options } = {}) {
  return renderScreen(DeleteAccountScreen, {
    responses: {
      'GET /membership': membership,
      'POST /account/deletion': '',
      ...responses,
    },
    ...options,
  });
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

async function typeConfirmation(text) {
  await userEvent.press(getButton('Delete my account'));
  await userEvent.type(screen.getByLabelText('Type DELETE to confirm'), text);
}

async function confirmDeletion() {
  await typeConfirmation('DELETE ');
  await userEvent.press(getButton('Delete forever'));
}

function queueCheckIn(store) {
  const change = { kind: 'checkIn', recordId: '2027-01-10', record: {} };
  act(() => {
    store.dispatch(changeQueued(change));
  });
}

test('an export is offered first', async () => {
  const { onNavigate } = await renderDeletion();

  await userEvent.press(screen.getByText('Export your data first'));

  expect(onNavigate).toHaveBeenCalledWith('ExportData', undefined);
});

test("an Apple subscriber is sent to the store's subscriptions", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderDeletion();
  await screen.findByText('Cancel your renewal first');

  await userEvent.press(getButton('Open subscriptions'));

  expect(openUrl).toHaveBeenCalledWith(
    'https://apps.apple.com/account/subscriptions',
  );
});

test('a Google subscriber is told that the renewal will be cancelled', async () => {
  await renderDeletion({
    responses: { 'GET /membership': { ...membership, store: 'google' } },
  });

  expect(await screen.findByText(/your Google Play renewal/)).toBeVisible();
});

test('the Apple warning shows when the store cannot be loaded', async () => {
  await renderDeletion({
    responses: { 'GET /membership': replyWithError(500) },
  });

  expect(screen.getByText('Subscribed through Apple?')).toBeVisible();
});

test.each(['none', 'cancelled'])(
  'membership status %s shows no renewal warning',
  async status => {
    await renderDeletion({
      account: { membership: { ...account.membership, status } },
    });

    expect(screen.queryByText('Open subscriptions')).toBeNull();
  },
);

test('an incomplete word keeps the button disabled', async () => {
  await renderDeletion();

  await typeConfirmation('DELET');

  expect(getButton('Delete forever')).toBeDisabled();
});

test('a lowercase word asks for capitals', async () => {
  await renderDeletion();

  await typeConfirmation('delete');

  expect(screen.getByText('Type DELETE in capital letters.')).toBeOnTheScreen();
});

test('the typed word is sent to the server', async () => {
  const { api } = await renderDeletion();

  await confirmDeletion();

  expect(api.getRequests('POST /account/deletion')[0].body).toEqual({
    confirmation: 'DELETE',
  });
});

test('deletion signs out and erases the cache', async () => {
  const { store } = await renderDeletion();

  await confirmDeletion();

  expect(selectSessionStatus(store.getState())).toBe('deleted');
  expect(JSON.stringify(store.getState())).not.toContain(account.email);
});

test('deletion erases unsent entries', async () => {
  const { store } = await renderDeletion();
  queueCheckIn(store);

  await confirmDeletion();

  expect(store.getState().outbox.items).toEqual([]);
});

test('a deletion whose response is lost erases unsent entries and the cache', async () => {
  const { api, store } = await renderDeletion({
    responses: { 'POST /account/deletion': replyWithNetworkError() },
  });
  queueCheckIn(store);
  api.responses['GET /account'] = replyWithError(401, 'account_deleted');

  await confirmDeletion();

  await waitFor(() => expect(store.getState().outbox.items).toEqual([]));
  expect(JSON.stringify(store.getState())).not.toContain(account.email);
});

test('a failed deletion shows the error and keeps the session', async () => {
  const { store } = await renderDeletion({
    responses: {
      'POST /account/deletion': replyWithError(503, 'service_unavailable'),
    },
  });

  await confirmDeletion();

  expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

test('deletion is disabled offline', async () => {
  await renderDeletion({ isOnline: false });

  expect(getButton('Delete my account')).toBeDisabled();
});

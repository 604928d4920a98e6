import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { links, ouraLink } from '../../../dev/api-stub/data/wearables';
import {
  renderScreen,
  replyNever,
  replyWithError,
} from '../../../test/renderScreen';
import { ConnectionsScreen } from './ConnectionsScreen';

function buildLinks(ouraChanges) {
  return { items: [{ ...ouraLink, ...ouraChanges }, ...links.items.slice(1)] };
}

function renderConnections({ responses, ...options } = {}) {
  return renderScreen(ConnectionsScreen, {
    responses: { 'GET /wearables': links, ...responses },
    ...options,
  });
}

async function confirmWhoopLink(authorizationResponse, openUrl = jest.fn()) {
  await renderConnections({
    responses: { 'POST /wearables/authorizations': authorizationResponse },
    services: {
      browser: { openUrl, createAppUrl: path => `markwell://${path}` },
    },
  });
  await userEvent.press(await screen.findByLabelText('Link WHOOP'));
  await userEvent.press(screen.getByText('Agree and continue'));
}

test('a linked wearable shows its last sync', async () => {
  await renderConnections();

  expect(await screen.findByText(/^Last sync /)).toBeVisible();
});

test('a failed link explains why and offers to reconnect', async () => {
  const failedLinks = buildLinks({
    status: 'error',
    syncError: 'authorization_expired',
  });
  await renderConnections({ responses: { 'GET /wearables': failedLinks } });

  expect(await screen.findByText(/access to Oura has ended/)).toBeVisible();
  expect(screen.getByLabelText('Reconnect Oura')).toBeVisible();
});

test('linking says that a clinician can see the data', async () => {
  await renderConnections();

  await userEvent.press(await screen.findByLabelText('Link WHOOP'));

  expect(screen.getByText(/a Markwell clinician/)).toBeOnTheScreen();
});

test("agreeing opens the provider's page", async () => {
  const openUrl = jest.fn();

  await confirmWhoopLink(
    { authorizationUrl: 'http://localhost/consent' },
    openUrl,
  );

  await waitFor(() =>
    expect(openUrl).toHaveBeenCalledWith('http://localhost/consent'),
  );
});

test('a browser that does not open is reported in the sheet', async () => {
  await confirmWhoopLink(
    { authorizationUrl: 'http://localhost/consent' },
    jest.fn().mockRejectedValue(new Error()),
  );

  expect(
    await screen.findByText(/couldn't open your browser/),
  ).toBeOnTheScreen();
});

test('returning with a ticket completes the link', async () => {
  await renderConnections({
    params: { ticket: 'ticket' },
    responses: { 'POST /wearables': ouraLink },
  });

  expect(await screen.findByText('Oura is linked')).toBeOnTheScreen();
});

test('an expired ticket asks to start again', async () => {
  await renderConnections({
    params: { ticket: 'ticket' },
    responses: {
      'POST /wearables': replyWithError(409, 'authorization_expired'),
    },
  });

  expect(await screen.findByText(/has expired/)).toBeOnTheScreen();
});

test('returning after a denial says that nothing was linked', async () => {
  await renderConnections({ params: { error: 'authorization_denied' } });

  expect(await screen.findByText(/Nothing was linked/)).toBeOnTheScreen();
});

test('unlinking warns that the data is erased', async () => {
  await renderConnections();

  await userEvent.press(await screen.findByLabelText('Unlink Oura'));

  expect(screen.getByText(/erase all Oura data/)).toBeOnTheScreen();
});

test('a pending sync is polled until it finishes', async () => {
  const { api } = await renderConnections({
    responses: { 'GET /wearables': buildLinks({ isSyncPending: true }) },
  });
  await screen.findByText('Syncing now…');

  api.responses['GET /wearables'] = links;

  expect(
    await screen.findByText(/^Last sync /, {}, { timeout: 4000 }),
  ).toBeVisible();
});

test('going offline disables linking', async () => {
  const { setOnline } = await renderConnections();
  await screen.findByLabelText('Link WHOOP');

  await setOnline(false);

  expect(screen.getByLabelText('Link WHOOP')).toBeDisabled();
});

test.each([
  ['loading', replyNever(), 'Loading'],
  ['error', replyWithError(500), 'Try again'],
])('the %s state is shown', async (_state, response, expectedLabel) => {
  await renderConnections({ responses: { 'GET /wearables': response } });

  expect(await screen.findByLabelText(expectedLabel)).toBeVisible();
});

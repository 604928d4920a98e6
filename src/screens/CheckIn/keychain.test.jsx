import { act, fireEvent, screen } from '@testing-library/react-native';
import { keychainCode, responses } from '../../../dev/api-stub/data/daily';
import { pressControl } from '../../../test/interactions';
import {
  renderScreen,
  replyWithError,
  replyWithNetworkError,
} from '../../../test/renderScreen';
import { checkInsApi } from '../../api/checkIns';
import { KeychainCodeScreen } from './KeychainCodeScreen';
import { KeychainLinkScreen } from './KeychainLinkScreen';
import { ScanKeychainScreen } from './ScanKeychainScreen';

const CODE_ROUTE = 'GET /checkins/code';

/** Renders a failed check of the member's own code, then caches that code. */
async function renderWithCachedCode() {
  const environment = await renderScreen(KeychainLinkScreen, {
    params: { codeId: keychainCode.id },
    responses: { [CODE_ROUTE]: replyWithNetworkError },
  });
  await screen.findByText("We couldn't check that code");
  await act(async () =>
    environment.store.dispatch(
      checkInsApi.util.upsertQueryData('getKeychainCode', undefined, {
        code: keychainCode,
      }),
    ),
  );
  return environment;
}

test('without a connection, the cached code opens the check-in', async () => {
  const { onNavigate } = await renderWithCachedCode();

  await pressControl('Try again');

  expect(onNavigate).toHaveBeenCalledWith('CheckIn', undefined);
});

test('a cached code that was revoked elsewhere is not recognised', async () => {
  const { api } = await renderWithCachedCode();
  api.responses[CODE_ROUTE] = { code: null };

  await pressControl('Try again');

  expect(await screen.findByText('Code not recognised')).toBeOnTheScreen();
});

test('a code that stays in view is handled once', async () => {
  const { onNavigate } = await renderScreen(ScanKeychainScreen);
  const scanEvent = { nativeEvent: { text: keychainCode.url } };

  fireEvent(screen.getByLabelText('Scanned text'), 'submitEditing', scanEvent);
  fireEvent(screen.getByLabelText('Scanned text'), 'submitEditing', scanEvent);

  expect(onNavigate.mock.calls).toEqual([
    ['KeychainLink', { codeId: keychainCode.id }],
  ]);
});

test('a denied camera explains why the scanner needs it', async () => {
  await renderScreen(ScanKeychainScreen, {
    services: { permissions: { requestCamera: async () => 'denied' } },
  });

  expect(screen.getByText(/read your keychain code/)).toBeOnTheScreen();
});

test('a failed revocation leaves the code on screen', async () => {
  await renderScreen(KeychainCodeScreen, {
    responses: { ...responses, 'DELETE /checkins/code': replyWithError(500) },
  });
  await screen.findByText('Scan to check in');

  await pressControl('Revoke this code');
  await pressControl('Revoke');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your keychain QR code')).toBeOnTheScreen();
});

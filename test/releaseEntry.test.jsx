/** Runs once for iOS and once for Android; see the projects in jest.config.js. */
import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry, Platform } from 'react-native';
import { io } from 'socket.io-client';
import { account } from '../dev/api-stub/data/account';
import { home } from '../dev/api-stub/data/home';
import { profile } from '../dev/api-stub/data/profile';
import { installCannedApi } from './cannedApi';
import { createFakeSocket } from './fakeSocket';
import { NativeModules } from './nativeModules';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const API_URL = 'https://api.test';
let ReleaseApp;

beforeAll(() => {
  // The entry's store is out of reach, so its cache expiry timers cannot be cancelled.
  jest.useFakeTimers();
  Object.assign(process.env, {
    MARKWELL_API_URL: API_URL,
    GOOGLE_WEB_CLIENT_ID: 'web-client',
    GOOGLE_IOS_CLIENT_ID: '',
  });
  io.mockImplementation(createFakeSocket);
  // The entry's client inherits the default instance's adapter.
  installCannedApi(axios, {
    'GET /account': account,
    'GET /home': home,
    'PATCH /profile': profile,
  });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Markwell',
  );
  ReleaseApp = getComponent();
});

async function launchAsMember() {
  const { userId, role } = account;
  NativeModules.RNKeychainManager.getGenericPasswordForOptions.mockResolvedValueOnce(
    { password: JSON.stringify({ token: 'token', userId, role }) },
  );
  render(<ReleaseApp />);
  return screen.findByText('Book your first draw');
}

test('a first launch opens on Welcome', async () => {
  render(<ReleaseApp />);

  expect(await screen.findByText('Email me a code')).toBeVisible();
});

test('Welcome offers only the provider that is configured for the platform', async () => {
  render(<ReleaseApp />);

  expect(
    await screen.findByRole('button', { name: /Apple|Google/ }),
  ).toHaveTextContent(Platform.select({ ios: /Apple/, android: /Google/ }));
});

test('a session in the keychain opens on Home', async () => {
  expect(await launchAsMember()).toBeVisible();
});

test('the socket connects to MARKWELL_API_URL', async () => {
  await launchAsMember();

  expect(io).toHaveBeenLastCalledWith(API_URL, expect.anything());
});

import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { home } from '../../dev/api-stub/data/home';
import { emptyProfile, profile } from '../../dev/api-stub/data/profile';
import { renderApp, replyWithError } from '../../test/renderApp';
import { getDeviceTimeZone } from '../utils/dates';

const responses = { 'GET /home': home, 'PATCH /profile': profile };

test('without a session the app opens on Welcome', async () => {
  await renderApp({ isSignedIn: false });

  expect(await screen.findByText('Email me a code')).toBeVisible();
});

test('a returning member opens on Home', async () => {
  await renderApp({ responses });

  expect(await screen.findByText('Book your first draw')).toBeVisible();
});

test('a new member opens on onboarding', async () => {
  await renderApp({
    account: { onboardingComplete: false },
    responses: { 'GET /profile': emptyProfile },
  });

  expect(await screen.findByText('First, the basics')).toBeVisible();
});

test('a failed account request can be retried', async () => {
  await renderApp({ responses: { 'GET /account': replyWithError(503) } });

  expect(await screen.findByText('Try again')).toBeVisible();
});

test('a 401 deletes the stored token', async () => {
  const { services } = await renderApp({
    responses: { 'GET /home': replyWithError(401) },
  });
  await screen.findByText(/You were signed out/);

  expect(await services.secureStorage.readSession()).toBeNull();
});

test('a detail screen hides the tab bar', async () => {
  await renderApp({ responses });
  await screen.findByRole('tab', { name: 'Home' });

  await userEvent.press(
    screen.getByText('Settings', { includeHiddenElements: true }),
  );

  await waitFor(() =>
    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull(),
  );
});

test("the device's time zone replaces another one in the profile", async () => {
  const { api } = await renderApp({
    account: { timeZone: 'Antarctica/Troll' },
    responses,
  });

  await waitFor(() =>
    expect(api.getRequests('PATCH /profile')[0].body).toEqual({
      timeZone: getDeviceTimeZone(),
    }),
  );
});

test('reconnecting refetches Home', async () => {
  const { api, setOnline } = await renderApp({
    account: { timeZone: getDeviceTimeZone() },
    responses,
  });
  await screen.findByText('Book your first draw');

  await setOnline(false);
  await setOnline(true);

  expect(api.getRequests('GET /home')).toHaveLength(2);
});

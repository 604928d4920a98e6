import { screen, userEvent } from '@testing-library/react-native';
import { home } from '../../../dev/api-stub/data/home';
import { createEnvironment } from '../../../test/environment';
import {
  renderScreen,
  replyNever,
  replyWithError,
} from '../../../test/renderScreen';
import { homeApi } from '../../api/home';
import { getGreetingKey } from './greeting';
import { HomeScreen } from './HomeScreen';

const responses = { 'GET /home': home };

test('a member without results can book a first draw', async () => {
  const { onNavigate } = await renderScreen(HomeScreen, { responses });

  await userEvent.press(await screen.findByText('Book your first draw'));

  expect(onNavigate).toHaveBeenCalledWith('BookDraw', undefined);
});

test('booking without a membership opens Membership', async () => {
  const account = {
    membership: { status: 'none', periodEnd: null, hasAccess: false },
  };
  const { onNavigate } = await renderScreen(HomeScreen, { account, responses });

  await userEvent.press(await screen.findByText('Book your first draw'));

  expect(onNavigate).toHaveBeenCalledWith('Membership', undefined);
});

test('the bell announces the unread count', async () => {
  await renderScreen(HomeScreen, {
    responses: { 'GET /home': { ...home, unreadNotificationCount: 3 } },
  });

  expect(await screen.findByLabelText('Notifications, 3 unread')).toBeVisible();
});

test('Home sends one request before it paints', async () => {
  const { api } = await renderScreen(HomeScreen, {
    responses: { 'GET /home': replyNever() },
  });

  expect(api.listRequestedRoutes()).toEqual(['GET /account', 'GET /home']);
});

test('after a restart, Home shows its cached data before any response', async () => {
  const { store, persistor } = await createEnvironment({ responses });
  await store.dispatch(homeApi.endpoints.getHome.initiate());
  await persistor.flush();

  await renderScreen(HomeScreen, { responses: { 'GET /home': replyNever() } });

  expect(screen.getByText('Book your first draw')).toBeVisible();
});

test('a skeleton shows while Home loads', async () => {
  await renderScreen(HomeScreen, { responses: { 'GET /home': replyNever() } });

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test('retrying after a server error loads Home', async () => {
  const { api } = await renderScreen(HomeScreen, {
    responses: { 'GET /home': replyWithError(500) },
  });
  const retryButton = await screen.findByText('Try again');
  api.responses['GET /home'] = home;

  await userEvent.press(retryButton);

  expect(await screen.findByText('Book your first draw')).toBeVisible();
});

test.each([
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'evening'],
])('the greeting at %s is for the %s', (time, expectedKey) => {
  expect(getGreetingKey(new Date(`2027-01-10T${time}`))).toBe(expectedKey);
});

test('an ended membership is announced and opens Membership', async () => {
  const account = {
    membership: {
      status: 'expired',
      periodEnd: '2026-11-30',
      hasAccess: false,
    },
  };
  const { onNavigate } = await renderScreen(HomeScreen, { account, responses });

  await userEvent.press(await screen.findByText('Your membership ended'));

  expect(onNavigate).toHaveBeenCalledWith('Membership', undefined);
});

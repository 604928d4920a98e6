import { screen, userEvent } from '@testing-library/react-native';
import { responses } from '../../../dev/api-stub/data/profile';
import {
  renderScreen,
  replyWithNetworkError,
} from '../../../test/renderScreen';
import { selectAppearance } from '../../store/preferences';
import { selectSessionStatus } from '../../store/session';
import { AppearanceScreen } from './AppearanceScreen';
import { SettingsScreen } from './SettingsScreen';
import { UnitsScreen } from './UnitsScreen';

test('choosing SI units saves the preference', async () => {
  const { api } = await renderScreen(UnitsScreen, { responses });

  await userEvent.press(await screen.findByText('International (SI)'));

  expect(api.getRequests('PATCH /profile')[0].body).toEqual({
    labUnitSystem: 'si',
  });
});

test('a failed save restores the previous units', async () => {
  await renderScreen(UnitsScreen, {
    responses: { ...responses, 'PATCH /profile': replyWithNetworkError() },
  });

  await userEvent.press(await screen.findByText('International (SI)'));
  await screen.findByText(/can't reach Markwell/);

  expect(screen.getByRole('radio', { name: /US conventional/ })).toBeChecked();
});

test('choosing Dark overrides the system appearance', async () => {
  const { store } = await renderScreen(AppearanceScreen);

  await userEvent.press(screen.getByText('Dark'));

  expect(selectAppearance(store.getState())).toBe('dark');
});

test('signing out works while the server is unreachable', async () => {
  const { store } = await renderScreen(SettingsScreen, {
    responses: { 'POST /auth/logout': replyWithNetworkError() },
  });

  await userEvent.press(screen.getByText('Sign out'));
  await userEvent.press(screen.getByLabelText('Sign out'));

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
});

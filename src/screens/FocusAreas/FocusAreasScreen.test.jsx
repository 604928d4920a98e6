import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { responses } from '../../../dev/api-stub/data/profile';
import { renderScreen, replyWithError } from '../../../test/renderScreen';
import { FocusAreasScreen } from './FocusAreasScreen';

test('turning an area on saves it at its depth', async () => {
  const { api } = await renderScreen(FocusAreasScreen, { responses });
  fireEvent(await screen.findByLabelText('Energy'), 'valueChange', true);

  await userEvent.press(screen.getByText('Save'));

  expect(api.getRequests('PUT /profile/focus-areas')[0].body.items).toEqual([
    { area: 'energy', enabled: true, depth: 'standard' },
  ]);
});

test('a failed save keeps the chosen depth', async () => {
  await renderScreen(FocusAreasScreen, {
    responses: {
      ...responses,
      'PUT /profile/focus-areas': replyWithError(500),
    },
  });
  await userEvent.press(await screen.findByText('Deep'));

  await userEvent.press(screen.getByText('Save'));
  await screen.findByText(/Something went wrong/);

  expect(screen.getByRole('radio', { name: 'Deep' })).toBeChecked();
});

test('during onboarding, Continue opens Membership', async () => {
  const { onNavigate } = await renderScreen(FocusAreasScreen, {
    responses,
    params: { isOnboarding: true },
  });

  await userEvent.press(screen.getByText('Continue'));

  expect(onNavigate).toHaveBeenCalledWith('Membership', { isOnboarding: true });
});

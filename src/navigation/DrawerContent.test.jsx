import { screen, userEvent } from '@testing-library/react-native';
import { home } from '../../dev/api-stub/data/home';
import { focusAreas } from '../../dev/api-stub/data/profile';
import { renderApp } from '../../test/renderApp';
import { getDeviceTimeZone } from '../utils/dates';

// Reanimated does not run in Jest, so the drawer's content stays hidden.
function findDrawerText(text) {
  return screen.findByText(text, { includeHiddenElements: true });
}

async function renderDrawer(links = []) {
  const environment = await renderApp({
    account: { timeZone: getDeviceTimeZone() },
    responses: {
      'GET /home': { ...home, wearables: { links, latestValues: [] } },
      'GET /profile/focus-areas': focusAreas,
    },
  });
  await screen.findByText('Book your first draw');
  await userEvent.press(screen.getByLabelText('Open menu'));
  return environment;
}

test('the drawer names the enabled focus areas', async () => {
  await renderDrawer();

  expect(await findDrawerText('Longevity')).toBeOnTheScreen();
});

test('the drawer names the wearable that synced last', async () => {
  await renderDrawer([
    { provider: 'oura', status: 'linked', lastSyncAt: '2020-03-04T12:00:00' },
    { provider: 'polar', status: 'linked', lastSyncAt: '2020-03-05T12:00:00' },
  ]);

  expect(await findDrawerText('Polar synced on 5 Mar')).toBeOnTheScreen();
});

test('opening the drawer does not request Home again', async () => {
  const { api } = await renderDrawer();
  await findDrawerText('Longevity');

  expect(api.getRequests('GET /home')).toHaveLength(1);
});

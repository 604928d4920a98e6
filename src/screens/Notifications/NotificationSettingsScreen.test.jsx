import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { responses } from '../../../dev/api-stub/data/notifications';
import { createPushStandIn } from '../../../dev/stand-ins/push';
import { renderScreen, replyWithError } from '../../../test/renderScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const SAVE_ROUTE = 'PUT /notifications/settings';

async function muteOrders() {
  fireEvent(await screen.findByLabelText('Your draws'), 'valueChange', false);
}

test('a switch saves its topic', async () => {
  const { api } = await renderScreen(NotificationSettingsScreen, { responses });

  await muteOrders();

  await waitFor(() =>
    expect(api.getRequests(SAVE_ROUTE)[0].body).toEqual({
      items: [{ topic: 'orders', enabled: false }],
    }),
  );
});

test('a failed save restores the switch', async () => {
  await renderScreen(NotificationSettingsScreen, {
    responses: { ...responses, [SAVE_ROUTE]: replyWithError(500) },
  });

  await muteOrders();

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByLabelText('Your draws')).toBeChecked(),
  );
});

test('granting the permission removes the notice', async () => {
  await renderScreen(NotificationSettingsScreen, { responses });

  await userEvent.press(await screen.findByText('Turn on notifications'));

  expect(screen.queryByText('Notifications are off on this phone')).toBeNull();
});

test("a denied permission links to the phone's settings", async () => {
  const push = {
    ...createPushStandIn({ grantsPermission: false }),
    openSettings: jest.fn(),
  };
  await renderScreen(NotificationSettingsScreen, {
    responses,
    services: { push },
  });
  await userEvent.press(await screen.findByText('Turn on notifications'));

  await userEvent.press(await screen.findByText('Open settings'));

  expect(push.openSettings).toHaveBeenCalled();
});

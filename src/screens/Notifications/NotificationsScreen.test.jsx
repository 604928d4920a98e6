import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  clinicianNote,
  notification,
  responses,
} from '../../../dev/api-stub/data/notifications';
import {
  renderScreen,
  replyWithError,
  replyWithNetworkError,
} from '../../../test/renderScreen';
import { selectPendingRoute } from '../../store/pendingRoute';
import { ClinicianNoteScreen } from './ClinicianNoteScreen';
import { NotificationsScreen } from './NotificationsScreen';
import { usePushRegistration } from './usePushRegistration';

const READ_ROUTE = `POST /notifications/${notification.id}/read`;

function renderInbox(response = responses['GET /notifications']) {
  return renderScreen(NotificationsScreen, {
    responses: { ...responses, 'GET /notifications': response },
  });
}

function PushRegistration() {
  usePushRegistration();
  return null;
}

test('a notification opens its target', async () => {
  const { onNavigate } = await renderInbox();

  await userEvent.press(await screen.findByText('A clinician has responded'));

  expect(onNavigate).toHaveBeenCalledWith('Advisor', {
    conversationId: notification.targetId,
  });
});

test('opening a notification marks it read', async () => {
  const { api } = await renderInbox();

  await userEvent.press(await screen.findByLabelText(/^Unread, /));

  expect(api.getRequests(READ_ROUTE)).toHaveLength(1);
});

test('the whole inbox can be marked read', async () => {
  const { api } = await renderInbox();

  await userEvent.press(await screen.findByLabelText('Mark all as read'));

  expect(api.getRequests('POST /notifications/read')).toHaveLength(1);
});

test('a kind that the app does not know is left out', async () => {
  const items = [
    { ...notification, id: 'other', kind: 'future_kind' },
    notification,
  ];
  await renderInbox({ items, nextCursor: null });

  expect(await screen.findAllByLabelText(/^Unread, /)).toHaveLength(1);
});

test('an empty inbox says what will appear', async () => {
  await renderInbox({ items: [], nextCursor: null });

  expect(await screen.findByText('Nothing yet')).toBeVisible();
});

test('a failed load offers a retry', async () => {
  await renderInbox(replyWithError(500));

  expect(await screen.findByText('Try again')).toBeVisible();
});

test('a clinician note says that a follow-up is coming', async () => {
  await renderScreen(ClinicianNoteScreen, {
    params: { reviewId: clinicianNote.id },
    responses,
  });

  expect(
    await screen.findByText('A clinician will follow up with you'),
  ).toBeVisible();
});

test('the device registers once the phone is online', async () => {
  const { api, setOnline } = await renderScreen(PushRegistration, {
    responses,
    isOnline: false,
  });
  expect(api.getRequests('PUT /notifications/device')).toHaveLength(0);

  await setOnline(true);

  await waitFor(() =>
    expect(api.getRequests('PUT /notifications/device')).toHaveLength(1),
  );
});

test.each([
  ['its target', responses[READ_ROUTE], 'Advisor'],
  [
    'the inbox when the server is unreachable',
    replyWithNetworkError(),
    'Notifications',
  ],
])(
  'a tapped push message opens %s',
  async (_description, response, expectedName) => {
    const { services, store } = await renderScreen(PushRegistration, {
      responses: { ...responses, [READ_ROUTE]: response },
    });

    await act(async () => services.push.tapNotification(notification.id));

    await waitFor(() =>
      expect(selectPendingRoute(store.getState()).name).toBe(expectedName),
    );
  },
);

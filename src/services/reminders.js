import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import i18n from '../i18n';

const CHANNEL_ID = 'draw-reminders';
const NOTIFICATION_ID_PREFIX = 'draw-reminder-';

function isAuthorized({ authorizationStatus }) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function cancelDrawReminders() {
  const ids = await notifee.getTriggerNotificationIds();
  const reminderIds = ids.filter(id => id.startsWith(NOTIFICATION_ID_PREFIX));
  await Promise.all(
    reminderIds.map(id => notifee.cancelTriggerNotification(id)),
  );
}

function scheduleReminder({ orderId, title, body, timestamp }) {
  return notifee.createTriggerNotification(
    {
      id: `${NOTIFICATION_ID_PREFIX}${orderId}`,
      title,
      body,
      android: { channelId: CHANNEL_ID, pressAction: { id: 'default' } },
    },
    { type: TriggerType.TIMESTAMP, timestamp },
  );
}

async function replaceReminders(reminders) {
  await cancelDrawReminders();
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('orders:reminder.channel'),
    importance: AndroidImportance.HIGH,
  });
  await Promise.all(reminders.map(scheduleReminder));
}

export function createReminders() {
  // Updates run one at a time, so that an earlier one cannot finish after a later one.
  let lastUpdate = Promise.resolve();

  function enqueueUpdate(update) {
    lastUpdate = lastUpdate.then(update, update);
    return lastUpdate;
  }

  return {
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),
    openSettings: () => Linking.openSettings(),
    /** Each reminder is `{ orderId, title, body, timestamp }`, with a future `timestamp`. */
    replaceDrawReminders: reminders =>
      enqueueUpdate(() => replaceReminders(reminders)),
    cancelDrawReminders: () => enqueueUpdate(cancelDrawReminders),
  };
}

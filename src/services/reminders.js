import notifee, { AndroidImportance, TriggerType } from '@notifee/react-native';
import i18n from '../i18n';
import { palettes } from '../theme/tokens';
import { notificationPermission } from './notificationPermission';

const CHANNEL_ID = 'draw-reminders';
const NOTIFICATION_ID_PREFIX = 'draw-reminder-';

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
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: palettes.light.brand,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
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
    sound: 'default',
  });
  await Promise.all(reminders.map(scheduleReminder));
}

export function createReminders() {
  // Notifee requires a handler. A tap opens the app without any code of ours.
  notifee.onBackgroundEvent(async () => {});

  // Updates run one at a time, so that an earlier one cannot finish after a later one.
  let lastUpdate = Promise.resolve();

  function enqueueUpdate(update) {
    lastUpdate = lastUpdate.then(update, update);
    return lastUpdate;
  }

  return {
    ...notificationPermission,
    /** Each reminder is `{ orderId, title, body, timestamp }`, with a future `timestamp`. */
    replaceDrawReminders: reminders =>
      enqueueUpdate(() => replaceReminders(reminders)),
    cancelDrawReminders: () => enqueueUpdate(cancelDrawReminders),
  };
}

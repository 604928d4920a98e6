import notifee, { AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import NativePushToken from '../../specs/NativePushToken';
import i18n from '../i18n';
import { notificationPermission } from './notificationPermission';

// The server names this channel in each FCM message.
const CHANNEL_ID = 'updates';

/** Calls `listener({ platform, token })` with the current token and each later one. */
function subscribeToDevice(listener) {
  const subscription = NativePushToken.onToken(token =>
    listener({ platform: Platform.OS, token }),
  );
  notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('notifications:channel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  NativePushToken.requestToken();
  return () => subscription.remove();
}

/** Calls `listener(notificationId)` for each tap, including one that launched the app. */
function subscribeToTaps(listener) {
  async function reportTap() {
    const notificationId = await NativePushToken.takeTappedNotificationId();
    if (notificationId) {
      listener(notificationId);
    }
  }
  const subscription = NativePushToken.onTap(reportTap);
  reportTap();
  return () => subscription.remove();
}

export function createPush() {
  return { ...notificationPermission, subscribeToDevice, subscribeToTaps };
}

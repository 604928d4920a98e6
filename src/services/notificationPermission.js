import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking } from 'react-native';

function isAuthorized({ authorizationStatus }) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** One system permission covers push messages and local reminders. */
export const notificationPermission = {
  hasPermission: async () =>
    isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () =>
    isAuthorized(await notifee.requestPermission()),
  openSettings: () => Linking.openSettings(),
};

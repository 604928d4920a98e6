import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const CAMERA_PERMISSION = Platform.select({
  ios: PERMISSIONS.IOS.CAMERA,
  android: PERMISSIONS.ANDROID.CAMERA,
});

const STATUSES = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.UNAVAILABLE]: 'unavailable',
};

function toStatus(result) {
  return STATUSES[result] ?? 'denied';
}

/** A status is `granted`, `denied` or `unavailable`. Only `requestCamera` can show the system prompt. */
export function createPermissions() {
  return {
    checkCamera: () => check(CAMERA_PERMISSION).then(toStatus),
    requestCamera: () => request(CAMERA_PERMISSION).then(toStatus),
    openSettings: () => openSettings('application'),
  };
}

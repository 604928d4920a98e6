import { Linking } from 'react-native';

/** The system browser, for sign-in pages that must not run inside the app. */
export function createBrowser() {
  return {
    openUrl: url => Linking.openURL(url),
    createAppUrl: path => `markwell://${path}`,
  };
}

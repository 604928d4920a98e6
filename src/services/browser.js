import { Linking } from 'react-native';

/** The system browser, for legal pages and for sign-in pages that must not run inside the app. */
export function createBrowser({ legalUrls }) {
  return {
    openUrl: url => Linking.openURL(url),
    /** `name` is `privacyPolicy` or `terms`. */
    openLegalPage: name => Linking.openURL(legalUrls[name]),
    createAppUrl: path => `markwell://${path}`,
  };
}

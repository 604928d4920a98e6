import { Linking } from 'react-native';

const SUBSCRIPTION_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the store's page for cancelling, resubscribing and changing the payment method. */
export function openSubscriptionSettings(store) {
  return Linking.openURL(SUBSCRIPTION_URLS[store]);
}

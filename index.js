import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services';

// Babel inlines these values, and refuses a release bundle without them.
const services = createNativeServices({
  apiUrl: process.env.MARKWELL_API_URL,
  legalUrls: {
    privacyPolicy: process.env.MARKWELL_PRIVACY_POLICY_URL,
    terms: process.env.MARKWELL_TERMS_URL,
  },
});

AppRegistry.registerComponent(appName, () => () => <App services={services} />);

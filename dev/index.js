/** Debug entry for a phone: the native services, with the billing stand-in. */
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/services';
import { createBillingStandIn } from './stand-ins/billing';
import { EXAMPLE_LEGAL_URLS } from './stand-ins/browser';

// The simulator shares the host's loopback interface, and `npm run android` forwards this port.
const apiUrl = process.env.MARKWELL_API_URL ?? 'http://127.0.0.1:8000';

const services = {
  ...createNativeServices({ apiUrl, legalUrls: EXAMPLE_LEGAL_URLS }),
  billing: createBillingStandIn({ apiUrl }),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);

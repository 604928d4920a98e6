/** Debug entry for a phone: the native services, with the billing stand-in. */
import 'react-native-get-random-values';
import { AppRegistry, Platform } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/services';
import { createBillingStandIn } from './stand-ins/billing';

// The Android emulator reaches the host's loopback interface at 10.0.2.2.
const host = Platform.select({ android: '10.0.2.2', ios: '127.0.0.1' });
const apiUrl = process.env.MARKWELL_API_URL ?? `http://${host}:8000`;

const services = {
  ...createNativeServices({ apiUrl }),
  billing: createBillingStandIn({ apiUrl }),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);

import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services';

const services = createNativeServices({ apiUrl: process.env.MARKWELL_API_URL });

AppRegistry.registerComponent(appName, () => () => <App services={services} />);

import { AppRegistry } from 'react-native';
import { io } from 'socket.io-client';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createStandInServices } from '../stand-ins';
import { simulateFontScale } from './fontScale';

// The page's path is the launch link: /checkin/abc opens markwell://checkin/abc.
const { pathname, search } = location;
const initialUrl = pathname === '/' ? null : `markwell:/${pathname}${search}`;
history.replaceState(null, '', '/');

// Vite proxies /api and /socket.io to the server, so requests are same-origin.
const services = {
  ...createStandInServices({
    apiUrl: `${location.origin}/api`,
    initialUrl,
  }),
  openSocket: options => io(location.origin, options),
};

services.network.setOnline(navigator.onLine);
window.addEventListener('online', () => services.network.setOnline(true));
window.addEventListener('offline', () => services.network.setOnline(false));

// Playwright and the browser console control the stand-ins through this global.
window.standIns = services;

const fontScale = localStorage.getItem('stand-in:fontScale');
if (fontScale) {
  simulateFontScale(Number(fontScale));
}

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
});

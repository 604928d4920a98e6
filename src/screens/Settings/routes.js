import { AppearanceScreen } from './AppearanceScreen';
import { DisclaimerScreen } from './DisclaimerScreen';
import { SettingsScreen } from './SettingsScreen';
import { UnitsScreen } from './UnitsScreen';

export const routes = [
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
  { name: 'Units', component: UnitsScreen },
  { name: 'Appearance', component: AppearanceScreen },
  { name: 'Disclaimer', component: DisclaimerScreen },
];

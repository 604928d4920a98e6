import { HomeScreen } from './HomeScreen';

export const routes = [
  { name: 'Home', component: HomeScreen, isTab: true, path: 'home' },
];

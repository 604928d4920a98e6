import { LogEntryScreen } from './LogEntryScreen';
import { LogScreen } from './LogScreen';

export const routes = [
  { name: 'Log', component: LogScreen, isTab: true },
  { name: 'LogEntry', component: LogEntryScreen },
];

import { ConnectionsScreen } from './ConnectionsScreen';
import { WearableTrendScreen } from './WearableTrendScreen';

export const routes = [
  { name: 'Connections', component: ConnectionsScreen, path: 'connections' },
  { name: 'WearableTrend', component: WearableTrendScreen },
];

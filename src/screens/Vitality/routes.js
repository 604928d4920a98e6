import { VitalityDetailScreen } from './VitalityDetailScreen';

export const routes = [
  { name: 'VitalityDetail', component: VitalityDetailScreen },
];

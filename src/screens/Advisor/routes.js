import { AdvisorScreen } from './AdvisorScreen';
import { ConversationsScreen } from './ConversationsScreen';
import { MemoryScreen } from './MemoryScreen';
import { UrgentHelpScreen } from './UrgentHelpScreen';

export const routes = [
  { name: 'Advisor', component: AdvisorScreen, path: 'advisor' },
  { name: 'Conversations', component: ConversationsScreen },
  { name: 'Memory', component: MemoryScreen, path: 'memory' },
  { name: 'UrgentHelp', component: UrgentHelpScreen, path: 'urgent-help' },
];

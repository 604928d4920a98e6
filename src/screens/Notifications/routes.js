import { ClinicianNoteScreen } from './ClinicianNoteScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';

export const routes = [
  {
    name: 'Notifications',
    component: NotificationsScreen,
    path: 'notifications',
  },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
  { name: 'ClinicianNote', component: ClinicianNoteScreen },
];

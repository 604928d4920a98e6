import { ProfileScreen } from './ProfileScreen';
import { ProfileSectionScreen } from './ProfileSectionScreen';

export const routes = [
  { name: 'Profile', component: ProfileScreen },
  { name: 'ProfileSection', component: ProfileSectionScreen },
];

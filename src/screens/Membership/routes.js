import { MembershipScreen } from './MembershipScreen';

export const routes = [
  { name: 'Membership', component: MembershipScreen, path: 'membership' },
];

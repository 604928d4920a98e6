import { VerifyCodeScreen } from './VerifyCodeScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const routes = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'VerifyCode', component: VerifyCodeScreen },
];

import { CheckInScreen } from './CheckInScreen';
import { KeychainCodeScreen } from './KeychainCodeScreen';
import { KeychainLinkScreen } from './KeychainLinkScreen';
import { ScanKeychainScreen } from './ScanKeychainScreen';

export const routes = [
  { name: 'CheckIn', component: CheckInScreen },
  { name: 'KeychainCode', component: KeychainCodeScreen },
  {
    name: 'KeychainLink',
    component: KeychainLinkScreen,
    path: 'checkin/:codeId',
  },
  { name: 'ScanKeychain', component: ScanKeychainScreen },
];

// @flow strict-local
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  // Starts registration with APNs or FCM. The token arrives in onToken, as does each later one.
  requestToken(): void;
  // The id in the most recently tapped push message, once. Null if there is none.
  takeTappedNotificationId(): Promise<?string>;
  +onToken: CodegenTypes.EventEmitter<string>;
  // takeTappedNotificationId() has a new id.
  +onTap: CodegenTypes.EventEmitter<void>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('PushToken'): Spec);

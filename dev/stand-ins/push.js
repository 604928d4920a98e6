import { v4 as createId } from 'uuid';
import { createEmitter } from './emitter';

/** `tapNotification(id)` simulates a tap. `grantsPermission` is the answer to the system prompt. */
export function createPushStandIn({ grantsPermission = true } = {}) {
  const taps = createEmitter();
  const device = { platform: 'ios', token: createId() };
  let hasPermission = false;
  return {
    hasPermission: async () => hasPermission,
    async requestPermission() {
      hasPermission = grantsPermission;
      return hasPermission;
    },
    openSettings: async () => {},
    subscribeToDevice(listener) {
      listener(device);
      return () => {};
    },
    subscribeToTaps: taps.subscribe,
    tapNotification: taps.emit,
  };
}

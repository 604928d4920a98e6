import { createEmitter } from './emitter';

/** `receiveUrl` simulates a deep link that arrives while the app runs. */
export function createLinksStandIn({ initialUrl }) {
  const emitter = createEmitter();
  return {
    getInitialUrl: async () => initialUrl,
    subscribe: emitter.subscribe,
    receiveUrl: emitter.emit,
  };
}

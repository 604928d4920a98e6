import { createEmitter } from './emitter';

export function createNetworkStandIn() {
  const emitter = createEmitter();
  let isOnline = true;
  return {
    subscribe(listener) {
      listener(isOnline);
      return emitter.subscribe(listener);
    },
    setOnline(value) {
      isOnline = value;
      emitter.emit(value);
    },
  };
}

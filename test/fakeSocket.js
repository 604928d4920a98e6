import { EventEmitter } from 'node:events';

/** A socket.io client double. `receive(event, payload)` plays the server; `emit` is a spy. */
export function createFakeSocket() {
  const events = new EventEmitter();
  const socket = {
    connected: true,
    on: (event, listener) => events.on(event, listener) && socket,
    off: (event, listener) => events.off(event, listener) && socket,
    emit: jest.fn(),
    connect: jest.fn(),
    disconnect: jest.fn(),
    receive(event, payload) {
      if (event === 'connect' || event === 'disconnect') {
        socket.connected = event === 'connect';
      }
      events.emit(event, payload);
    },
  };
  return socket;
}

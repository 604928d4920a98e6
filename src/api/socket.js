import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { selectToken } from '../store/session';

// The server acknowledges after answering, and a language model may take 60 s.
const ACK_TIMEOUT_MS = 75_000;

const connectionsByServices = new WeakMap();

/** Returns the shared socket for `token`, and a function that closes it after its last user. */
function acquireSocket(services, token) {
  let connection = connectionsByServices.get(services);
  if (connection?.token !== token || connection.userCount === 0) {
    const socket = services.openSocket({
      auth: { token },
      transports: ['websocket'],
      ackTimeout: ACK_TIMEOUT_MS,
      forceNew: true,
    });
    connection = { socket, token, userCount: 0 };
    connectionsByServices.set(services, connection);
  }
  connection.userCount += 1;

  function releaseSocket() {
    connection.userCount -= 1;
    if (connection.userCount === 0) {
      connection.socket.disconnect();
    }
  }
  return [connection.socket, releaseSocket];
}

/** Returns the session's socket, or null before the first effect and after sign-out. */
export function useSocket() {
  const services = useServices();
  const token = useSelector(selectToken);
  const [socket, setSocket] = useState(null);

  useEffect(() => {
    if (!token) {
      return undefined;
    }
    const [sharedSocket, releaseSocket] = acquireSocket(services, token);
    setSocket(sharedSocket);
    return () => {
      setSocket(null);
      releaseSocket();
    };
  }, [services, token]);

  return socket;
}

/**
 * `message:done` and `message:held` carry one item of a message page.
 *
 * @see {import('./schema').components['schemas']['MessagePage']}
 */
export function useSocketEvent(socket, event, listener) {
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    const forwardEvent = payload => handleEvent(payload);
    socket?.on(event, forwardEvent);
    return () => {
      socket?.off(event, forwardEvent);
    };
  }, [socket, event]);
}

/** False during the first connection attempt, so that no banner flashes on opening a screen. */
export function useIsDisconnected(socket) {
  const [isDisconnected, setIsDisconnected] = useState(false);
  useSocketEvent(socket, 'connect', () => setIsDisconnected(false));
  useSocketEvent(socket, 'disconnect', () => setIsDisconnected(true));
  useSocketEvent(socket, 'connect_error', () => setIsDisconnected(true));
  return isDisconnected;
}

/** Resolves to the acknowledgement, or to `{ error }` after a timeout or a disconnection. */
export function emitWithAck(socket, event, payload) {
  return new Promise(resolve => {
    socket.emit(event, payload, (error, acknowledgement) =>
      resolve(error ? { error: { code: 'network_error' } } : acknowledgement),
    );
  });
}

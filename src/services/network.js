import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The default reachability probe calls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    /** Calls `listener(isOnline)` with the current state and on each change. */
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

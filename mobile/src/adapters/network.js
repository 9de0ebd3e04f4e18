import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The default reachability check polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener(isOnline)` at once and on each change. An unknown state counts as online. */
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}

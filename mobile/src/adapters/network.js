import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The default reachability check polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener(isConnected)` at once and on each change. `false` can be stale. */
    subscribe: (listener) =>
      // An unknown state is null.
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
